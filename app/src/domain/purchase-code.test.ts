import { err, ok } from 'neverthrow';

import { parsePurchaseCode } from './purchase-code';

test.each([
  ['hyphens', '7K2M-9QXT-A0VZ-4HBC'],
  ['lower case and no separators', '7k2m9qxta0vz4hbc'],
  ['spaces and a line break', ' 7K2M 9QXT\u00a0A0VZ - 4HBC\n'],
  ['typographic dashes', '7K2M\u20119QXT\u2014A0VZ\u22124HBC'],
  ['full-width characters', '７Ｋ２Ｍ－9QXT-A0VZ-4HBC'],
  ['pasted directional marks', '\u20667K2M-9QXT-A0VZ-4HBC\u2069'],
  ['pasted line-break hints', '7K2M-\u200b9QXT\u00ad-A0VZ-\u20604HBC'],
])('accepts a code with %s', (_name, input) => {
  expect(parsePurchaseCode(input)).toEqual(ok('7K2M9QXTA0VZ4HBC'));
});

test('accepts O, I and L, which the server reads as digits', () => {
  expect(parsePurchaseCode('oil0-9QXT-A0VZ-4HBC')).toEqual(ok('OIL09QXTA0VZ4HBC'));
});

test.each([
  ['no characters', ''],
  ['15 characters', '7K2M-9QXT-A0VZ-4HB'],
  ['17 characters', '7K2M-9QXT-A0VZ-4HBCD'],
  ['the letter U', '7K2M-9QXT-A0UZ-4HBC'],
  ['a symbol', '7K2M-9QXT-A0VZ-4HB?'],
])('rejects a code with %s', (_name, input) => {
  expect(parsePurchaseCode(input)).toEqual(err({ kind: 'invalid-purchase-code' }));
});
