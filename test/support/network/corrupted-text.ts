import * as fc from 'fast-check';

const SYNTAX_FRAGMENTS = [
  ...['<', '>', '</', '/>', '"', '&', ':', '.', '\0', '\r\n', '\ud800', '<![CDATA[', '<!--', '<?'],
  ...['&#xD800;', '&#x110000;', '&#0;', '&unknown;', '<!DOCTYPE a [<!ENTITY a "&a;">]>'],
  ...['<__proto__/>', '<constructor>a</constructor>', '<app/>', '<app id=".."/>', '<a><b/></a>'],
];

/** Generates arbitrary text, and copies of `validText` in which one range is replaced. */
export function generateCorruptedText(validText: string): fc.Arbitrary<string> {
  const anyText = fc.string({ unit: 'binary' });
  const editedText = fc
    .tuple(
      fc.nat(validText.length),
      fc.nat(8),
      fc.oneof(anyText, fc.constantFrom(...SYNTAX_FRAGMENTS)),
    )
    .map(
      ([index, length, text]) => validText.slice(0, index) + text + validText.slice(index + length),
    );
  return fc.oneof(anyText, { arbitrary: editedText, weight: 9 });
}
