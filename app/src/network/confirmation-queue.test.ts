import { advanceClock, installFakeClock } from '../../../test/support/network/fake-clock';
import { createConfirmationQueue } from './confirmation-queue';

const ADDRESS = { ip: '192.0.2.10', port: 8060 };
const FOREIGN_ADDRESSES = Array.from({ length: 20 }, (_, index) => ({
  ip: `198.51.100.${index}`,
  port: 8060,
}));

beforeEach(installFakeClock);

/** Each confirmation takes 100 ms. */
function createTestQueue(addresses) {
  const startedAddresses = [];
  const subnet = { phoneIp: '192.0.2.100', prefixLength: 24 };
  const queue = createConfirmationQueue(subnet, (address) => {
    startedAddresses.push(address);
    return new Promise((resolve) => setTimeout(resolve, 100));
  });
  addresses.forEach(queue.enqueueAddress);
  return { queue, startedAddresses };
}

test('runs six confirmations at once', () => {
  expect(createTestQueue(FOREIGN_ADDRESSES).startedAddresses).toHaveLength(6);
});

test('confirms every queued address in order', async () => {
  const { startedAddresses } = createTestQueue(FOREIGN_ADDRESSES);

  await advanceClock(300);

  expect(startedAddresses).toEqual(FOREIGN_ADDRESSES);
});

test('confirms an address in the subnet before queued foreign addresses', async () => {
  const { startedAddresses } = createTestQueue([...FOREIGN_ADDRESSES, ADDRESS]);

  await advanceClock(100);

  expect(startedAddresses[6]).toEqual(ADDRESS);
});

test('accepts two pending ports of one host', () => {
  const { startedAddresses } = createTestQueue([1, 2, 3].map((port) => ({ ...ADDRESS, port })));

  expect(startedAddresses).toMatchObject([{ port: 1 }, { port: 2 }]);
});

test('ignores an address whose confirmation is pending', () => {
  expect(createTestQueue([ADDRESS, ADDRESS]).startedAddresses).toEqual([ADDRESS]);
});

test('accepts an address again after its confirmation ends', async () => {
  const { queue, startedAddresses } = createTestQueue([ADDRESS]);

  await advanceClock(100);
  queue.enqueueAddress(ADDRESS);

  expect(startedAddresses).toEqual([ADDRESS, ADDRESS]);
});
