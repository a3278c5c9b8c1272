import { screen } from '@testing-library/react-native';

import { openTab } from '../../support/app/controls';
import { performTap } from '../../support/app/gestures';
import { renderApp, SAVED_TV } from '../../support/app/render-app';

const HINT = 'Swipe to move · tap for OK · hold for more';

describe('first-use hint', () => {
  test.each([
    ['stays after a failed command', 'refusing', 1],
    ['disappears after a successful command', null, 0],
  ])('%s', async (_behavior, fault, expectedCount) => {
    const { tv } = await renderApp({ players: [SAVED_TV] });
    tv.fault = fault;

    await performTap();

    expect(screen.queryAllByText(HINT)).toHaveLength(expectedCount);
  });

  test('does not return after a restart', async () => {
    const { restartApp } = await renderApp({ players: [SAVED_TV] });
    await performTap();

    await restartApp();

    expect(screen.queryByText(HINT)).not.toBeOnTheScreen();
  });
});

test.each([
  [true, 1],
  [false, 0],
])('with showArrows %s, draws %i set of guides', async (showArrows, expectedCount) => {
  await renderApp({ players: [SAVED_TV], appState: { showArrows } });

  expect(screen.queryAllByTestId('guide-arrows')).toHaveLength(expectedCount);
});

describe('keep screen on', () => {
  test.each([true, false])('follows a setting of %s on Remote', async (keepScreenOn) => {
    const { phone } = await renderApp({ players: [SAVED_TV], appState: { keepScreenOn } });

    expect(phone.isScreenKeptOn()).toBe(keepScreenOn);
  });

  test.each([
    ['on another tab', () => openTab('Players')],
    ['in the background', (phone) => phone.setLifecycleState('background')],
  ])('ends %s', async (_case, leaveRemote) => {
    const { phone } = await renderApp({ players: [SAVED_TV] });

    await leaveRemote(phone);

    expect(phone.isScreenKeptOn()).toBe(false);
  });
});
