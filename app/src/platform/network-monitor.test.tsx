import { fakeNetInfoModule } from '../../../test/support/native-modules/fake-netinfo-module';

import { DeviceEventEmitter } from 'react-native';

import { createNetworkMonitor } from './network-monitor';

function createTestMonitor(type, details = {}) {
  fakeNetInfoModule.getCurrentState.mockResolvedValue({ type, isConnected: true, details });
  return createNetworkMonitor();
}

test.each([
  ['wifi', true],
  ['ethernet', true],
  ['vpn', true],
  ['unknown', true],
  ['cellular', false],
  ['none', false],
])('a %s connection gives hasLocalNetwork %s', async (type, expected) => {
  const status = await createTestMonitor(type).getStatus();

  expect(status.hasLocalNetwork).toBe(expected);
});

test('derives the subnet from the address and mask', async () => {
  const monitor = createTestMonitor('wifi', { ipAddress: '127.0.4.20', subnet: '255.255.252.0' });

  const status = await monitor.getStatus();

  expect(status.subnet).toEqual({ phoneIp: '127.0.4.20', prefixLength: 22 });
});

test.each([{}, { ipAddress: '127.0.0.1' }, { ipAddress: '0.0.0.0', subnet: '0.0.0.0' }])(
  'has no subnet for the Wi-Fi details %j',
  async (details) => {
    const status = await createTestMonitor('wifi', details).getStatus();

    expect(status.subnet).toBeNull();
  },
);

test('reads a change that produced no native event', async () => {
  const monitor = createTestMonitor('wifi');
  await monitor.getStatus();
  fakeNetInfoModule.getCurrentState.mockResolvedValue({ type: 'none', details: null });

  const status = await monitor.getStatus();

  expect(status.hasLocalNetwork).toBe(false);
});

test('notifies a subscriber of a native event', () => {
  const listener = jest.fn();
  createTestMonitor('wifi').subscribe(listener);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'cellular', details: {} });

  expect(listener).toHaveBeenLastCalledWith({ hasLocalNetwork: false, subnet: null });
});

test('sends no internet reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  await createTestMonitor('wifi').getStatus();

  expect(fetchSpy).not.toHaveBeenCalled();
});
