import { err, ok } from 'neverthrow';

import { parsePlayerName } from './player-name';

test.each([
  ['one character', 'A', 'A'],
  ['surrounding and repeated whitespace', ' Living \u00a0\troom\n', 'Living room'],
  ['an emoji with a zero-width joiner', 'Kids’ TV 👩\u200d🚀', 'Kids’ TV 👩\u200d🚀'],
  ['40 code points between spaces', ` ${'📺'.repeat(40)} `, '📺'.repeat(40)],
])('accepts %s', (_name, input, expectedName) => {
  expect(parsePlayerName(input)).toEqual(ok(expectedName));
});

test.each([
  ['no characters', ''],
  ['only whitespace', ' \u00a0\n'],
  ['only invisible characters', '\u200b \u200e'],
])('rejects a name with %s as empty', (_name, input) => {
  expect(parsePlayerName(input)).toEqual(err({ kind: 'empty-name' }));
});

test('rejects a name of 41 characters', () => {
  expect(parsePlayerName('a'.repeat(41))).toEqual(err({ kind: 'name-too-long' }));
});
