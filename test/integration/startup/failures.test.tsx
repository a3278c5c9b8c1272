import { UNLOCKED_ENTITLEMENT } from '@swipe-remote/dev/fakes/database-seed';
import { NO_WIFI_STATUS } from '@swipe-remote/dev/fakes/fake-system-status';
import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../support/app/controls';
import { performTap } from '../../support/app/gestures';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

describe('a failed startup', () => {
  const openError = new Error('database is locked');

  function renderFailedStartup() {
    return renderApp({
      players: [SAVED_TV],
      entitlement: UNLOCKED_ENTITLEMENT,
      beforeLaunch: ({ openDatabase }) => openDatabase.mockRejectedValueOnce(openError),
    });
  }

  test('replaces the splash screen with the failure screen', async () => {
    const { phone } = await renderFailedStartup();

    expect(screen.getByText("Couldn't start the remote")).toBeOnTheScreen();
    expect(phone.systemUi.hideSplashScreen).toHaveBeenCalled();
  });

  test('is reported to monitoring', async () => {
    const { phone } = await renderFailedStartup();

    expect(phone.monitoring.reportError.mock.calls).toEqual([[openError]]);
  });

  test('keeps the player and the purchase through a second failure', async () => {
    const { openDatabase } = await renderFailedStartup();
    openDatabase.mockRejectedValueOnce(openError);
    await pressButton('Retry');

    await pressButton('Retry');
    await pressButton('Keyboard');

    expect(screen.getByText('Typing on Living Room TV')).toBeOnTheScreen();
  });

  test("follows the phone's events after Retry", async () => {
    const { phone } = await renderFailedStartup();
    await pressButton('Retry');

    await phone.setNetworkStatus(NO_WIFI_STATUS);

    expect(screen.getByText('Connect to Wi-Fi to control your player')).toBeOnTheScreen();
  });
});

test('starts and sends keys on a database that accepts no writes', async () => {
  const { tv } = await renderApp({
    players: [SAVED_TV],
    beforeLaunch: ({ sqlite }) => sqlite.setReadOnly(true),
  });

  await performTap();

  expect(tv.receivedKeys).toEqual(['Select']);
});

describe('a render error', () => {
  /** Formatting the invalid `lastSeenAt` throws while Players renders. */
  async function renderCorruptPlayer() {
    const app = await renderApp({ players: [SAVED_TV, { ...SAVED_STICK, lastSeenAt: 'invalid' }] });
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    await openTab('Players');
    return app;
  }

  test('shows the failure screen', async () => {
    await renderCorruptPlayer();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is reported to monitoring', async () => {
    const { phone } = await renderCorruptPlayer();

    expect(phone.monitoring.reportError.mock.calls).toEqual([[expect.any(RangeError)]]);
  });

  test('returns to a working Remote on Retry', async () => {
    const { tv } = await renderCorruptPlayer();

    await pressButton('Retry');
    await performTap();

    expect(tv.receivedKeys).toEqual(['Select']);
  });
});
