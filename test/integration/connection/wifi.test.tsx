import { NO_WIFI_STATUS } from '@swipe-remote/dev/fakes/fake-system-status';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { changeText, openTab, pressButton } from '../../support/app/controls';
import { WIFI_STATUS } from '../../support/app/fake-phone';
import { performSwipe, performTap } from '../../support/app/gestures';
import { startScan } from '../../support/app/players-screen';
import { getHeaderLabel, listToasts } from '../../support/app/remote-screen';
import { renderApp, SAVED_TV } from '../../support/app/render-app';

const NO_WIFI_MESSAGE = 'Connect to Wi-Fi to control your player';

describe('without Wi-Fi', () => {
  function renderOfflineApp() {
    return renderApp({
      players: [SAVED_TV],
      beforeLaunch: ({ phone }) => phone.setNetworkStatus(NO_WIFI_STATUS),
    });
  }

  test('shows the banner on Remote', async () => {
    await renderOfflineApp();

    expect(screen.getByText(NO_WIFI_MESSAGE)).toBeOnTheScreen();
  });

  test('sends no request for a gesture, a button or a poll', async () => {
    const { lan } = await renderOfflineApp();

    await performSwipe('Up');
    await pressButton('Play or pause');
    await pressButton('Power');
    await advanceTime(15_000);

    expect(lan.traffic.requestUrls).toEqual([]);
  });

  test('shows the banner on Players', async () => {
    await renderOfflineApp();

    await openTab('Players');

    expect(screen.getByText(NO_WIFI_MESSAGE)).toBeOnTheScreen();
  });

  test('disables Scan', async () => {
    await renderOfflineApp();

    await openTab('Players');

    expect(screen.getByRole('button', { name: 'Scan' })).toBeDisabled();
  });

  test('starts no scan from Find players', async () => {
    const { lan, phone } = await renderApp();
    await phone.setNetworkStatus(NO_WIFI_STATUS);

    await pressButton('Find players');

    expect(lan.udp.sentPackets).toEqual([]);
  });

  test('sends no request from an open Add by IP form', async () => {
    const { lan, phone } = await renderApp();
    await openTab('Players');
    await pressButton('Add by IP');
    await changeText(screen.getByLabelText('IP address'), SAVED_TV.ip);
    await phone.setNetworkStatus(NO_WIFI_STATUS);

    await pressButton('Add player');

    expect(lan.traffic.requestUrls).toEqual([]);
  });

  test('connects as soon as Wi-Fi is available', async () => {
    const { phone } = await renderOfflineApp();

    await phone.setNetworkStatus(WIFI_STATUS);

    expect(getHeaderLabel()).toBe('Living Room TV, Connected');
    expect(screen.queryByText(NO_WIFI_MESSAGE)).not.toBeOnTheScreen();
  });
});

test('does not show the status from before Wi-Fi was lost', async () => {
  const { tv, phone } = await renderApp({ players: [SAVED_TV] });
  await phone.setNetworkStatus(NO_WIFI_STATUS);
  tv.fault = 'silent';

  await phone.setNetworkStatus(WIFI_STATUS);

  expect(getHeaderLabel()).toBe('Living Room TV, Connecting…');
});

test('names Wi-Fi as the cause when it is lost during a request', async () => {
  const { tv, phone } = await renderApp({ players: [SAVED_TV] });
  tv.fault = 'silent';
  await performTap();

  await phone.setNetworkStatus(NO_WIFI_STATUS);
  await advanceTime(1500);

  expect(listToasts()).toEqual([NO_WIFI_MESSAGE]);
});

test('aborts a scan when Wi-Fi is lost', async () => {
  const { lan, phone } = await renderApp();
  await startScan();

  await phone.setNetworkStatus(NO_WIFI_STATUS);

  expect(lan.traffic.pendingCount).toBe(0);
  expect(screen.getByText('Find your player')).toBeOnTheScreen();
});

test('keeps the scan results when the same network is reported again', async () => {
  const { phone } = await renderApp();
  await startScan();
  await advanceTime(5000);

  await phone.setNetworkStatus({ ...WIFI_STATUS, subnet: { ...WIFI_STATUS.subnet } });

  expect(screen.getByRole('button', { name: /Bedroom/ })).toBeOnTheScreen();
});

describe('a change to another Wi-Fi network', () => {
  const otherNetwork = { ...WIFI_STATUS, subnet: { phoneIp: '198.51.100.100', prefixLength: 24 } };

  test('refreshes the status', async () => {
    const { tv, phone } = await renderApp({ players: [SAVED_TV] });
    tv.isPoweredOn = false;

    await phone.setNetworkStatus(otherNetwork);

    expect(getHeaderLabel()).toBe('Living Room TV, Standby');
  });

  test('is noticed on return from the background, where it raises no event', async () => {
    const { lan, stick, phone } = await renderApp();
    lan.udp.fault = 'multicast-dropped';
    lan.movePlayer(stick, '198.51.100.101');
    await phone.setLifecycleState('background');
    jest.spyOn(phone.services.networkMonitor, 'getStatus').mockResolvedValue(otherNetwork);

    await phone.setLifecycleState('active');
    await startScan();

    expect(screen.getByRole('button', { name: /Bedroom/ })).toBeOnTheScreen();
  });

  test('restarts a running scan in the new subnet', async () => {
    const { lan, stick, phone } = await renderApp();
    lan.udp.fault = 'multicast-dropped';
    lan.movePlayer(stick, '198.51.100.101');
    await startScan();

    await phone.setNetworkStatus(otherNetwork);

    expect(screen.getByRole('button', { name: /Bedroom/ })).toBeOnTheScreen();
  });
});
