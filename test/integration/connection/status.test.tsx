import { colors } from '@swipe-remote/app/src/components/theme';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { openTab } from '../../support/app/controls';
import { getHeaderLabel, listToasts, switchPlayer } from '../../support/app/remote-screen';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

test('shows a grey dot until the player has responded', async () => {
  await renderApp({ players: [SAVED_TV], beforeLaunch: ({ tv }) => (tv.delayMs = 1000) });

  expect(getHeaderLabel()).toBe('Living Room TV, Connecting…');
  expect(screen.getByTestId('connection-dot')).toHaveStyle({ backgroundColor: colors.guide });
});

test('refreshes the status on return to the foreground', async () => {
  const { tv, phone } = await renderApp({ players: [SAVED_TV] });
  await phone.setLifecycleState('background');
  tv.isPoweredOn = false;

  await phone.setLifecycleState('active');

  expect(getHeaderLabel()).toBe('Living Room TV, Standby');
});

test('refreshes the status on a change of player', async () => {
  const { tv } = await renderApp({ players: [SAVED_STICK, SAVED_TV] });
  tv.isPoweredOn = false;

  await switchPlayer(/Living Room TV/);

  expect(getHeaderLabel()).toBe('Living Room TV, Standby');
});

describe('polling', () => {
  test.each([
    [14_999, 1],
    [30_000, 3],
  ])('after %i ms on Remote, has queried the player %i times', async (elapsedMs, expectedCount) => {
    const { tv } = await renderApp({ players: [SAVED_TV] });

    await advanceTime(elapsedMs);

    expect(tv.receivedRequests).toEqual(Array(expectedCount).fill('GET /query/device-info'));
  });

  test.each([
    ['on another tab', () => openTab('Players')],
    ['in the background', (phone) => phone.setLifecycleState('background')],
  ])('stops %s', async (_case, leaveRemote) => {
    const { tv, phone } = await renderApp({ players: [SAVED_TV] });

    await leaveRemote(phone);
    await advanceTime(15_000);

    expect(tv.receivedRequests).toEqual(['GET /query/device-info']);
  });

  test.each(['silent', 'resetting', 'truncating', 'malformed', 'oversized', 'unavailable'])(
    'shows a %s player as not responding, without a toast',
    async (fault) => {
      const { tv } = await renderApp({ players: [SAVED_TV] });
      tv.fault = fault;

      await advanceTime(16_500);

      expect(getHeaderLabel()).toBe('Living Room TV, Not responding');
      expect(listToasts()).toEqual([]);
    },
  );

  test('shows a player as connected once it responds again', async () => {
    const { tv } = await renderApp({
      players: [SAVED_TV],
      beforeLaunch: ({ tv }) => (tv.fault = 'resetting'),
    });
    await advanceTime(10_000);
    tv.fault = null;

    await advanceTime(5000);

    expect(getHeaderLabel()).toBe('Living Room TV, Connected');
  });
});
