import * as fc from 'fast-check';

import { generateCorruptedText } from '../../../test/support/network/corrupted-text';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { parseSsdpResponse } from './ssdp-parser';

const SENDER_IP = '192.0.2.10';
const STATUS = 'HTTP/1.1 200 OK';
const TARGET = 'ST: roku:ecp';
const LOCATION = 'LOCATION: http://192.0.2.10:8060/';

function parseLines(lines) {
  return parseSsdpResponse({ text: lines.join('\r\n'), senderIp: SENDER_IP });
}

test.each([
  ["Roku's ST", [STATUS, TARGET, LOCATION]],
  ["Roku's USN", [STATUS, 'USN: uuid:roku:ecp:SERIAL1', LOCATION]],
  ['header names in any case', [STATUS, 'st:roku:ecp', 'Location:  http://192.0.2.10:8060']],
  ['LF line ends', [[STATUS, TARGET, LOCATION].join('\n')]],
])('accepts a response with %s', (_description, lines) => {
  expect(parseLines(lines)).toEqual({ ip: '192.0.2.10', port: 8060 });
});

test.each([
  ['another kind of device', [STATUS, 'ST: upnp:rootdevice', 'USN: uuid:bridge', LOCATION]],
  ['a search request', ['M-SEARCH * HTTP/1.1', TARGET, LOCATION]],
  ['a response without LOCATION', [STATUS, TARGET]],
  ['an empty datagram', []],
])('ignores %s', (_description, lines) => {
  expect(parseLines(lines)).toBeNull();
});

test.each([
  'http://192.0.2.11:8060/',
  'http://192.0.2.10.example.com:8060/',
  'http://192.0.2.10:8060@example.com/',
  'https://192.0.2.10:8060/',
  'http://192.0.2.10:0/',
  'http://192.0.2.10:65536/',
])('ignores the LOCATION %s from 192.0.2.10', (location) => {
  expect(parseLines([STATUS, TARGET, `LOCATION: ${location}`])).toBeNull();
});

test('returns no host other than the sender for any input', () => {
  const validText = [STATUS, TARGET, LOCATION].join('\r\n');
  const property = fc.property(generateCorruptedText(validText), (text) => {
    expect([undefined, SENDER_IP]).toContain(parseLines([text])?.ip);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
