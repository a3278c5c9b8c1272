import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime } from '../../support/app/app-time';
import { openTab, pressButton } from '../../support/app/controls';
import { performTap } from '../../support/app/gestures';
import { listSavedRows, startScan } from '../../support/app/players-screen';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

const NOTHING_FOUND_MESSAGE = 'No players found. Check that phone and TV share Wi-Fi';

async function scanEmptyNetwork(udpFault = null) {
  const app = await renderApp();
  app.lan.removePlayer(app.tv);
  app.lan.removePlayer(app.stick);
  app.lan.udp.fault = udpFault;
  await startScan();
  return app;
}

test('Find players lists each player before the scan ends', async () => {
  await renderApp();

  await pressButton('Find players');

  expect(screen.getAllByRole('button', { name: /Living Room TV|Bedroom/ })).toHaveLength(2);
});

test('lists a player once when it responds at two addresses', async () => {
  const { lan, stick } = await renderApp();
  await lan.addPlayer(stick.profile, '192.0.2.77');

  await startScan();

  expect(screen.getAllByRole('button', { name: /Bedroom/ })).toHaveLength(1);
});

test.each([
  [4999, 'Scanning…'],
  [5000, 'Scan'],
])('after %i ms the button reads "%s"', async (elapsedMs, name) => {
  await renderApp();
  await startScan();

  await advanceTime(elapsedMs);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('updates the address of a saved player without a copy or a new name', async () => {
  const { lan, stick } = await renderApp({
    players: [SAVED_TV, { ...SAVED_STICK, name: 'Attic' }],
  });
  lan.movePlayer(stick, '192.0.2.77');

  await startScan();
  await advanceTime(5000);

  expect(listSavedRows()).toEqual([
    'Living Room TV | TCL Roku TV · 192.0.2.10 | Seen just now',
    'Attic | Roku Stick · 192.0.2.77 | Seen just now',
  ]);
});

test('says so when every discovered player is already saved', async () => {
  await renderApp({ players: [SAVED_TV, SAVED_STICK] });

  await startScan();
  await advanceTime(5000);

  expect(screen.getByText('No new players found')).toBeOnTheScreen();
});

describe('an empty scan', () => {
  test('says so, although a malformed player and a foreign device have responded', async () => {
    const { lan, tv } = await scanEmptyNetwork();
    tv.fault = 'malformed';
    lan.movePlayer(tv, SAVED_TV.ip);

    lan.udp.deliverMessage({
      text: 'HTTP/1.1 200 OK\r\nST: upnp:rootdevice\r\nLOCATION: http://192.0.2.5:80/\r\n\r\n',
      senderIp: '192.0.2.5',
    });
    await advanceTime(5000);

    expect(screen.getByText(NOTHING_FOUND_MESSAGE)).toBeOnTheScreen();
  });

  test('is not repeated on return to the foreground while a player is active', async () => {
    const { lan, phone } = await renderApp({
      players: [{ ...SAVED_TV, ip: '198.51.100.10' }],
      beforeLaunch: ({ lan, tv, stick }) => {
        lan.udp.fault = 'multicast-dropped';
        lan.movePlayer(tv, '198.51.100.10');
        lan.removePlayer(stick);
      },
    });
    await startScan();
    await advanceTime(5000);

    await phone.setLifecycleState('active');

    expect(lan.traffic.pendingCount).toBe(0);
  });

  test('offers Open Settings on iOS only', async () => {
    const expectedCount = { ios: 1, android: 0 }[Platform.OS];
    await scanEmptyNetwork();

    await advanceTime(5000);

    expect(screen.queryAllByRole('button', { name: 'Open Settings' })).toHaveLength(expectedCount);
  });
});

describe('without local network permission', () => {
  test('explains the permission', async () => {
    await scanEmptyNetwork('send-denied');

    await advanceTime(5000);

    expect(screen.getByText('Allow local network access')).toBeOnTheScreen();
  });

  test('opens system settings', async () => {
    const { phone } = await scanEmptyNetwork('send-denied');
    await advanceTime(5000);

    await pressButton('Open Settings');

    expect(phone.systemUi.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the system prompt', 500, 'inactive'],
    ['system settings', 5000, 'background'],
  ])('scans again on return from %s', async (_source, elapsedMs, lifecycleState) => {
    const { lan, tv, phone } = await scanEmptyNetwork('send-denied');
    await advanceTime(elapsedMs);
    await phone.setLifecycleState(lifecycleState);
    lan.udp.fault = null;
    lan.movePlayer(tv, SAVED_TV.ip);

    await phone.setLifecycleState('active');

    expect(screen.getByRole('button', { name: /Living Room TV/ })).toBeOnTheScreen();
  });
});

describe('with multicast dropped', () => {
  test.each(['192.0.2.1', '192.0.2.101', '192.0.2.254'])(
    'finds a player at %s within 5 s',
    async (ip) => {
      const { lan, stick } = await renderApp();
      lan.udp.fault = 'multicast-dropped';
      lan.movePlayer(stick, ip);

      await startScan();
      await advanceTime(5000);

      expect(screen.getByText(`Roku Stick · ${ip}`)).toBeOnTheScreen();
    },
  );

  test('does not delay a key that is pressed during the scan', async () => {
    const { lan, tv } = await renderApp({ players: [SAVED_TV] });
    lan.udp.fault = 'multicast-dropped';
    await startScan();
    await openTab('Remote');

    await performTap();

    expect(lan.traffic.pendingCount).toBe(52);
    expect(tv.receivedKeys).toEqual(['Select']);
  });
});
