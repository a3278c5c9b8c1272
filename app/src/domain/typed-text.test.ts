import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { sanitizeTypedText } from './typed-text';

test.each(['', ' a&b/c?d%#+~ ', 'é\u00a0日本語', '👩\u200d🚀'])('keeps %j unchanged', (input) => {
  expect(sanitizeTypedText(input, '')).toEqual({ text: input, error: null });
});

test('replaces curly quotes with straight ones', () => {
  expect(sanitizeTypedText('‘a’ “b”', '')).toEqual({ text: `'a' "b"`, error: null });
});

test.each([
  ['line breaks and tabs', 'a\tb\r\n'],
  ['U+0000 and U+001F', 'a\u0000\u001fb'],
  ['U+007F and U+009F', 'a\u007f\u009fb'],
  ['a lone high surrogate', 'a\ud800b'],
  ['a lone low surrogate', 'a\udfffb'],
])('skips %s with an error', (_name, input) => {
  expect(sanitizeTypedText(input, '')).toEqual({
    text: 'ab',
    error: { kind: 'unsupported-characters' },
  });
});

test('accepts 100 code points of two code units each', () => {
  expect(sanitizeTypedText('😀'.repeat(100), '')).toEqual({ text: '😀'.repeat(100), error: null });
});

test('does not count skipped characters towards the limit', () => {
  const { error } = sanitizeTypedText(`${'x'.repeat(100)}\n`, '');

  expect(error).toEqual({ kind: 'unsupported-characters' });
});

test.each([
  ['into an empty field', '', '😀'.repeat(101), '😀'.repeat(100)],
  ['at the end', 'ab', `ab${'x'.repeat(99)}`, `ab${'x'.repeat(98)}`],
  ['in the middle', 'a😀', `a${'x'.repeat(99)}😀`, `a${'x'.repeat(98)}😀`],
  ['at the start', 'ab', `${'x'.repeat(99)}ab`, `${'x'.repeat(98)}ab`],
  ['over a selection', 'abc', `a${'x'.repeat(99)}c`, `a${'x'.repeat(98)}c`],
  ['into a full field', 'a'.repeat(100), `ax${'a'.repeat(99)}`, 'a'.repeat(100)],
])('cuts only the inserted text of a long paste %s', (_name, previousText, input, text) => {
  expect(sanitizeTypedText(input, previousText)).toEqual({
    text,
    error: { kind: 'text-too-long' },
  });
});

test('returns at most 100 encodable code points for any input', () => {
  const previousTexts = fc.string({ unit: fc.constantFrom('a', '😀'), maxLength: 100 });
  const unit = fc.constantFrom('a', 'b', '😀', '\n', '\ud83d', '\ude00');
  const inputs = fc.string({ unit, maxLength: 300, size: 'max' });

  const property = fc.property(inputs, previousTexts, (input, previousText) => {
    expect(sanitizeTypedText(input, previousText).text).toMatch(/^[ab😀]{0,100}$/u);
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
});
