import { getBroadcastIp, getFirstHostIp, listNeighborIps } from './subnet-addresses';

test('lists the other hosts of the subnet, nearest first', () => {
  const ips = listNeighborIps({ phoneIp: '192.0.2.13', prefixLength: 29 });

  expect(ips).toEqual(['192.0.2.12', '192.0.2.14', '192.0.2.11', '192.0.2.10', '192.0.2.9']);
});

test.each([
  [32, 0],
  [30, 1],
  [25, 125],
  [24, 253],
  [16, 255],
])('a /%i has %i neighbors to scan', (prefixLength, expectedCount) => {
  expect(listNeighborIps({ phoneIp: '192.0.2.101', prefixLength })).toHaveLength(expectedCount);
});

test.each([
  [24, '192.0.2.255'],
  [26, '192.0.2.127'],
  [22, '192.0.3.255'],
])('the broadcast address of 192.0.2.100/%i is %s', (prefixLength, expectedIp) => {
  expect(getBroadcastIp({ phoneIp: '192.0.2.100', prefixLength })).toBe(expectedIp);
});

test.each([
  ['192.0.2.100', 24, '192.0.2.1'],
  ['192.0.2.1', 24, '192.0.2.2'],
  ['192.0.3.100', 23, '192.0.2.1'],
  ['192.0.2.100', 32, null],
])('the first other host of %s/%i is %s', (phoneIp, prefixLength, expectedIp) => {
  expect(getFirstHostIp({ phoneIp, prefixLength })).toBe(expectedIp);
});
