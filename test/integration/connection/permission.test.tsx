import { colors } from '@swipe-remote/app/src/components/theme';
import { listPlayers } from '@swipe-remote/app/src/database/player-repository';
import { NO_WIFI_STATUS } from '@swipe-remote/dev/fakes/fake-system-status';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { changeText, pressButton } from '../../support/app/controls';
import { openFeature, openKeyboard, pullToRefresh } from '../../support/app/feature-screens';
import { performTap } from '../../support/app/gestures';
import { getHeaderLabel, listToasts } from '../../support/app/remote-screen';
import { renderApp, SAVED_TV } from '../../support/app/render-app';

const REFUSAL_MESSAGE = "Enable control by mobile apps in the player's network settings";

function renderAppWithMode(controlMode, players = [SAVED_TV]) {
  return renderApp({ players, beforeLaunch: ({ tv }) => (tv.controlMode = controlMode) });
}

async function recheckPermission() {
  await pressButton(REFUSAL_MESSAGE);
  await pressButton('Check again');
}

describe.each(['limited', 'disabled'])('a player whose control is %s', (controlMode) => {
  test('is never shown as connected, from the scan to a later poll', async () => {
    const { phone } = await renderAppWithMode(controlMode, []);

    await pressButton('Find players');
    await pressButton(/Living Room TV/);
    await performTap();
    await advanceTime(15_000);

    expect(phone.announcements).toEqual(['Living Room TV: Needs permission', REFUSAL_MESSAGE]);
    expect(screen.getByTestId('connection-dot')).toHaveStyle({ backgroundColor: colors.warning });
  });

  test('turns green with Check again once control is enabled', async () => {
    const { tv } = await renderAppWithMode(controlMode);
    tv.controlMode = 'enabled';

    await recheckPermission();

    expect(screen.getByTestId('connection-dot')).toHaveStyle({ backgroundColor: colors.success });
  });
});

test.each([
  ['is still limited', jest.fn(), "Network access isn't set to Enabled yet"],
  [
    'refuses every request',
    ({ tv }) => jest.spyOn(tv, 'routeRequest').mockReturnValue({ status: 403 }),
    "Network access isn't set to Enabled yet",
  ],
  ['does not respond', ({ tv }) => (tv.fault = 'resetting'), 'Player not responding'],
  [
    'cannot be reached without Wi-Fi',
    ({ phone }) => phone.setNetworkStatus(NO_WIFI_STATUS),
    'Connect to Wi-Fi to control your player',
  ],
])('Check again keeps the steps open when the player %s', async (_case, applyFault, message) => {
  const app = await renderAppWithMode('limited');
  await pressButton(REFUSAL_MESSAGE);
  await applyFault(app);

  await pressButton('Check again');

  expect(screen.getByText('Advanced system settings')).toBeOnTheScreen();
  expect(listToasts()).toEqual([message]);
});

describe('after a refused key', () => {
  async function sendRefusedKey(controlMode) {
    const { tv } = await renderAppWithMode(controlMode);
    tv.fault = 'refusing';
    await performTap();
    tv.fault = null;
  }

  test.each([
    ['unreported', 'Living Room TV, Needs permission'],
    ['enabled', 'Living Room TV, Connected'],
  ])('a poll that reads the mode as %s shows "%s"', async (controlMode, expectedLabel) => {
    await sendRefusedKey(controlMode);

    await advanceTime(15_000);

    expect(getHeaderLabel()).toBe(expectedLabel);
  });

  test.each([
    ['a successful key', () => performTap()],
    ['Check again', recheckPermission],
  ])('%s resets a player that reports no mode', async (_action, resetPermission) => {
    await sendRefusedKey('unreported');

    await resetPermission();

    expect(getHeaderLabel()).toBe('Living Room TV, Connected');
  });
});

describe('a player that refused a key and reports no mode', () => {
  const options = { beforeLaunch: ({ tv }) => (tv.controlMode = 'unreported') };

  test('still needs permission after it accepts a character', async () => {
    const { tv, field } = await openKeyboard(options);
    tv.fault = 'refusing';
    await pressButton('Enter');
    tv.fault = null;

    await changeText(field, 'a');
    await pressButton('Close');

    expect(getHeaderLabel()).toBe('Living Room TV, Needs permission');
  });

  test('still needs permission after it accepts a launch', async () => {
    const { tv } = await openFeature('Channels', options);
    await pressButton('Close');
    tv.fault = 'refusing';
    await performTap();
    tv.fault = null;

    await pressButton('Channels');
    await pressButton('Cinema');

    expect(getHeaderLabel()).toBe('Living Room TV, Needs permission');
  });
});

test('keeps the saved MAC address while control is disabled', async () => {
  const { sqlite } = await renderAppWithMode('disabled');

  expect(listPlayers(sqlite.database)).toMatchObject([{ macAddress: '02:00:00:00:00:01' }]);
});

test('shows the banner after a refused channel refresh', async () => {
  const { tv } = await openFeature('Channels');
  tv.controlMode = 'limited';

  await pullToRefresh();

  expect(screen.getByRole('button', { name: REFUSAL_MESSAGE })).toBeOnTheScreen();
});
