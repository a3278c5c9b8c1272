import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 8060, numRuns: 1000 };

export function createDeviceInfoXml(fields: Record<string, string>): string {
  const elements = Object.entries({ 'serial-number': 'SERIAL1', ...fields }).map(
    ([name, value]) => `<${name}>${value}</${name}>`,
  );
  return `<?xml version="1.0" encoding="UTF-8" ?>\n<device-info>${elements.join('\n')}</device-info>`;
}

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
