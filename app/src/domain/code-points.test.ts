import { removeCommonPrefix, truncateCodePoints } from './code-points';

test('truncates without splitting a surrogate pair', () => {
  expect(truncateCodePoints('a😀b', 2)).toBe('a😀');
});

test.each([
  ['abc', 'a', 'bc'],
  ['a', 'abc', ''],
  ['abc', 'xbc', 'abc'],
  ['a😀', 'a😁', '😀'],
])('removes from %j the prefix that it shares with %j', (text, other, expected) => {
  expect(removeCommonPrefix(text, other)).toBe(expected);
});
