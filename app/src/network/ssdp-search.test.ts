import { FakeUdpNetwork } from '@swipe-remote/dev/fakes/fake-udp-network';

import { advanceClock, installFakeClock } from '../../../test/support/network/fake-clock';
import { isUnicastBlocked, searchSsdp } from './ssdp-search';

beforeEach(installFakeClock);

function startSearch() {
  const udp = new FakeUdpNetwork(() => []);
  const controller = new AbortController();
  const search = searchSsdp(udp.openSocket, controller.signal, jest.fn());
  return { udp, controller, search };
}

test('sends the search to the SSDP multicast group', async () => {
  const { udp } = startSearch();

  await advanceClock(0);

  expect(udp.sentPackets).toMatchObject([{ destination: { ip: '239.255.255.250', port: 1900 } }]);
});

test('repeats the search each second', async () => {
  const { udp } = startSearch();

  await advanceClock(3000);

  expect(udp.sentPackets).toHaveLength(4);
});

test('sends nothing when the signal aborts during the bind', async () => {
  const { udp, controller, search } = startSearch();

  controller.abort();
  await search;

  expect(udp.sentPackets).toEqual([]);
});

test('closes the socket when the signal aborts during the bind', async () => {
  const { udp, controller, search } = startSearch();

  controller.abort();
  await search;

  expect(udp.openSocketCount).toBe(0);
});

test.each([
  ['send-denied', true],
  ['bind-failed', false],
  ['multicast-dropped', false],
])('isUnicastBlocked with the fault "%s" is %s', async (fault, expectedValue) => {
  const udp = new FakeUdpNetwork(() => []);
  udp.fault = fault;
  const subnet = { phoneIp: '192.0.2.100', prefixLength: 24 };

  expect(await isUnicastBlocked(udp.openSocket, subnet)).toBe(expectedValue);
});
