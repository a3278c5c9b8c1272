import { NO_WIFI_STATUS } from '@swipe-remote/dev/fakes/fake-system-status';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { pressButton } from '../../support/app/controls';
import { performTap } from '../../support/app/gestures';
import { getHeaderLabel, listToasts, switchPlayer } from '../../support/app/remote-screen';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

const WAKE_ON_LAN_PORT = 9;

/** Returns the broadcast magic packets, in hexadecimal. */
function listMagicPackets(lan) {
  return lan.udp.sentPackets
    .filter(({ destination: { ip, port } }) => ip === '192.0.2.255' && port === WAKE_ON_LAN_PORT)
    .map(({ payload }) => Buffer.from(payload).toString('hex'));
}

test('shows no Power button for a stick', async () => {
  await renderApp({ players: [SAVED_STICK] });

  expect(screen.queryByRole('button', { name: 'Power' })).not.toBeOnTheScreen();
});

describe('a TV that responds', () => {
  test.each([
    [true, 'PowerOff', 'Living Room TV, Standby'],
    [false, 'PowerOn', 'Living Room TV, Connected'],
  ])('with isPoweredOn %s receives %s', async (isPoweredOn, expectedKey, expectedLabel) => {
    const { tv } = await renderApp({ players: [SAVED_TV] });
    tv.isPoweredOn = isPoweredOn;

    await pressButton('Power');

    expect(tv.receivedKeys).toEqual([expectedKey]);
    expect(getHeaderLabel()).toBe(expectedLabel);
  });

  test('leaves Standby when another key turns it on', async () => {
    const { tv } = await renderApp({ players: [SAVED_TV] });
    await pressButton('Power');
    tv.isPoweredOn = true;

    await performTap();

    expect(getHeaderLabel()).toBe('Living Room TV, Connected');
  });

  test('with a refusal needs permission instead of a wake', async () => {
    const { tv } = await renderApp({ players: [SAVED_TV] });
    jest.spyOn(tv, 'routeRequest').mockReturnValue({ status: 403 });

    await pressButton('Power');

    expect(getHeaderLabel()).toBe('Living Room TV, Needs permission');
  });
});

describe('a sleeping TV', () => {
  async function pressPowerOnSleepingTv() {
    const app = await renderApp({ players: [SAVED_TV, SAVED_STICK] });
    app.tv.isPoweredOn = false;
    app.lan.removePlayer(app.tv);
    await pressButton('Power');
    return app;
  }

  async function startWake() {
    const app = await pressPowerOnSleepingTv();
    await advanceTime(1500);
    return app;
  }

  test('gets a magic packet with its MAC address', async () => {
    const { lan } = await startWake();

    expect(listMagicPackets(lan)).toEqual([`ffffffffffff${'020000000001'.repeat(16)}`]);
  });

  test('gets another magic packet each second', async () => {
    const { lan } = await startWake();

    await advanceTime(3000);

    expect(listMagicPackets(lan)).toHaveLength(4);
  });

  test.each([
    ['its saved address', '192.0.2.10'],
    ['a new address', '192.0.2.77'],
  ])('gets one PowerOn once it responds at %s', async (_case, ip) => {
    const { lan, tv } = await startWake();
    await advanceTime(1500);

    lan.movePlayer(tv, ip);
    await advanceTime(3000);

    expect(tv.receivedKeys).toEqual(['PowerOn']);
    expect(getHeaderLabel()).toBe('Living Room TV, Connected');
  });

  test.each([
    [19_999, 'Living Room TV, Waking…', []],
    [
      20_000,
      'Living Room TV, Not responding',
      ["Couldn't wake the TV. Turn on Fast TV Start in its power settings"],
    ],
  ])('that stays silent for %i ms shows "%s"', async (elapsedMs, expectedLabel, expectedToasts) => {
    await startWake();

    await advanceTime(elapsedMs);

    expect(getHeaderLabel()).toBe(expectedLabel);
    expect(listToasts()).toEqual(expectedToasts);
  });

  test('without a saved MAC address gets PowerOn once it responds', async () => {
    const { lan, tv } = await renderApp({
      players: [{ ...SAVED_TV, macAddress: null }],
      beforeLaunch: (app) => app.lan.removePlayer(app.tv),
    });
    await pressButton('Power');
    await advanceTime(1500);

    lan.movePlayer(tv, SAVED_TV.ip);
    await advanceTime(1000);

    expect(tv.receivedKeys).toEqual(['PowerOn']);
  });

  test('is woken once when Power is pressed twice', async () => {
    const { lan, tv } = await pressPowerOnSleepingTv();
    await advanceTime(500);

    await pressButton('Power');
    await advanceTime(1500);
    lan.movePlayer(tv, SAVED_TV.ip);
    await advanceTime(1500);

    expect(tv.receivedKeys).toEqual(['PowerOn']);
  });

  test.each([
    ['another player is selected', () => switchPlayer(/Bedroom/)],
    ['Wi-Fi is lost', (phone) => phone.setNetworkStatus(NO_WIFI_STATUS)],
    ['the app was suspended for an hour', () => jest.setSystemTime(Date.now() + 3_600_000)],
  ])('gets nothing more after %s', async (_event, interruptWake) => {
    const { lan, tv, phone } = await startWake();

    await interruptWake(phone);
    lan.movePlayer(tv, SAVED_TV.ip);
    await advanceTime(2000);

    expect(listMagicPackets(lan)).toHaveLength(1);
    expect(tv.receivedKeys).toEqual([]);
  });
});
