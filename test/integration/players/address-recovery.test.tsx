import { listPlayers } from '@swipe-remote/app/src/database/player-repository';
import { NO_WIFI_STATUS } from '@swipe-remote/dev/fakes/fake-system-status';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { openTab, pressButton } from '../../support/app/controls';
import { WIFI_STATUS } from '../../support/app/fake-phone';
import { performSwipe, performTap } from '../../support/app/gestures';
import { listSavedRows, startScan } from '../../support/app/players-screen';
import { getHeaderLabel, switchPlayer } from '../../support/app/remote-screen';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

const NEW_IP = '192.0.2.77';

function isSearchRunning(lan) {
  return lan.udp.openSocketCount > 0;
}

/** Launches with a TV that fails at once, so that a recovery starts at 0 ms and finds nothing. */
function renderRecoveringApp() {
  return renderApp({ players: [SAVED_TV], beforeLaunch: ({ tv }) => (tv.fault = 'resetting') });
}

describe('a player that has moved', () => {
  test.each([
    ['a poll', () => advanceTime(15_000)],
    ['a failed key', () => performSwipe('Up')],
    ['a return to the foreground', (phone) => phone.setLifecycleState('active')],
  ])('is controlled again after %s', async (_trigger, triggerRecovery) => {
    const { lan, tv, phone } = await renderApp({ players: [SAVED_TV] });
    lan.movePlayer(tv, NEW_IP);

    await triggerRecovery(phone);
    await advanceTime(1500);
    await performTap();

    expect(tv.receivedKeys).toEqual(['Select']);
  });

  test('is found by the subnet scan and saved when multicast is dropped', async () => {
    const { lan, tv, sqlite } = await renderApp({ players: [SAVED_TV] });
    lan.udp.fault = 'multicast-dropped';
    lan.movePlayer(tv, NEW_IP);

    await advanceTime(16_500);

    expect(listPlayers(sqlite.database)).toMatchObject([{ id: SAVED_TV.id, ip: NEW_IP }]);
  });

  test('is found when another serial appears at its unreachable address', async () => {
    const { lan, tv, stick } = await renderRecoveringApp();
    await advanceTime(10_000);
    tv.fault = null;
    lan.swapPlayers(tv, stick);

    await advanceTime(5000);

    expect(getHeaderLabel()).toBe('Living Room TV, Connected');
  });

  test('is found when a network change interrupts the search', async () => {
    const { lan, tv, phone } = await renderRecoveringApp();
    await phone.setNetworkStatus(NO_WIFI_STATUS);
    tv.fault = null;
    lan.movePlayer(tv, NEW_IP);

    await phone.setNetworkStatus(WIFI_STATUS);
    await advanceTime(1500);

    expect(getHeaderLabel()).toBe('Living Room TV, Connected');
  });
});

test('corrects both records when two saved players swap addresses', async () => {
  const { lan, tv, stick } = await renderApp({ players: [SAVED_TV, SAVED_STICK] });
  lan.swapPlayers(tv, stick);

  await advanceTime(15_000);
  await openTab('Players');

  expect(listSavedRows()).toEqual([
    'Living Room TV | TCL Roku TV · 192.0.2.11 | Seen just now',
    'Bedroom | Roku Stick · 192.0.2.10 | Seen just now',
  ]);
});

test('sends no key to an address that holds another serial', async () => {
  const { stick } = await renderApp({
    players: [SAVED_TV],
    beforeLaunch: ({ lan, stick }) => lan.movePlayer(stick, SAVED_TV.ip),
  });

  await performTap();
  await pressButton('Power');

  expect(stick.receivedKeys).toEqual([]);
});

describe('the recovery search', () => {
  test.each([
    [14_999, false],
    [15_000, true],
  ])('runs for a key that fails %i ms after the last search: %s', async (elapsedMs, isExpected) => {
    const { lan } = await renderRecoveringApp();
    await advanceTime(elapsedMs);

    await performTap();

    expect(isSearchRunning(lan)).toBe(isExpected);
  });

  test.each([
    ['stays unreachable', ({ tv }) => (tv.fault = 'resetting')],
    ['keeps another serial', ({ lan, stick }) => lan.movePlayer(stick, SAVED_TV.ip)],
  ])('is not repeated by a poll while the address %s', async (_case, beforeLaunch) => {
    const { lan } = await renderApp({ players: [SAVED_TV], beforeLaunch });

    await advanceTime(30_000);

    expect(isSearchRunning(lan)).toBe(false);
  });

  test('does not run for a player that is no longer active', async () => {
    const { lan } = await renderApp({
      players: [SAVED_TV, SAVED_STICK],
      beforeLaunch: ({ tv }) => (tv.fault = 'silent'),
    });
    await switchPlayer(/Bedroom/);

    await advanceTime(1500);

    expect(isSearchRunning(lan)).toBe(false);
  });

  test('ends as soon as the player is found', async () => {
    const { lan, tv } = await renderRecoveringApp();
    tv.fault = null;

    await advanceTime(1000);

    expect(isSearchRunning(lan)).toBe(false);
  });

  test('does not scan a subnet that excludes the saved address', async () => {
    const { lan } = await renderApp({ players: [{ ...SAVED_TV, ip: '198.51.100.10' }] });
    lan.udp.fault = 'multicast-dropped';

    await advanceTime(1500);

    expect(isSearchRunning(lan)).toBe(true);
    expect(lan.traffic.requestUrls).toEqual(['http://198.51.100.10:8060/query/device-info']);
  });

  test("stays within Android's 64 requests when a scan starts", async () => {
    const { lan } = await renderRecoveringApp();

    await startScan();

    expect(lan.traffic.pendingCount).toBe(52);
  });

  test('does not interrupt a running scan', async () => {
    const { tv, phone } = await renderApp({ players: [SAVED_TV] });
    await startScan();
    tv.fault = 'resetting';

    await phone.setLifecycleState('active');
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Scan' })).toBeEnabled();
  });
});
