import { err, ok } from 'neverthrow';

import { isInSubnet, parseIpAddress } from './ip-address';

test.each(['0.0.0.0', '255.255.255.255'])('accepts the bound %s', (input) => {
  expect(parseIpAddress(input)).toEqual(ok(input));
});

test.each([
  ['surrounding whitespace', '\u00a0 192.0.2.10\n'],
  ['a space after each dot', '192. 0. 2. 10'],
  ['leading zeros, read as decimal', '192.000.002.010'],
  ['commas', '192,0,2.10'],
  ['full-width characters', '１９２．０．２．１０'],
  ['pasted directional marks', '\u202a192.0.2.10\u202c\u200e'],
  ['pasted zero-width spaces', '192.\u200b0.\u200b2.\u200b10'],
])('normalizes an address with %s', (_name, input) => {
  expect(parseIpAddress(input)).toEqual(ok('192.0.2.10'));
});

test.each([
  '',
  '192.0.2',
  '192.0.2.',
  '192..2.10',
  '192.0.2.10.1',
  '192.0.2.256',
  '192.0.2.-1',
  '192.0.2.1 0',
  '192.0.2.0x1',
  '192.0.2.1e1',
  '192.0.2.10:8060',
  '::1',
])('rejects %j', (input) => {
  expect(parseIpAddress(input)).toEqual(err({ kind: 'invalid-ip' }));
});

test.each([
  ['192.0.2.255', 24, true],
  ['192.0.3.0', 24, false],
  ['192.0.2.127', 25, true],
  ['192.0.2.128', 25, false],
  ['192.0.2.10', 32, true],
  ['192.0.2.11', 32, false],
])('reports the membership of %s in 192.0.2.10/%i as %s', (ip, prefixLength, expected) => {
  expect(isInSubnet(ip, { phoneIp: '192.0.2.10', prefixLength })).toBe(expected);
});
