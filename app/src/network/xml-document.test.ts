import { err } from 'neverthrow';

import { getAttribute, getChildText, parseXmlDocument } from './xml-document';

const INVALID_RESPONSE = err({ kind: 'invalid-response' });

function parseRoot(xml) {
  return parseXmlDocument(xml, 'root')._unsafeUnwrap();
}

test.each([
  ['named entities', 'A &amp; B &lt;&quot;&apos;&gt;', `A & B <"'>`],
  ['numeric references', 'Caf&#233; &#x1F600;', 'Café 😀'],
  ['an escaped entity', '&amp;lt;', '&lt;'],
  ['no-break spaces', 'Live\u00a0TV&#160;2', 'Live TV 2'],
  ['surrounding whitespace', '\n\t Den \n TV ', 'Den TV'],
  ['leading zeros', '0012', '0012'],
  ['an exponent', '1E10', '1E10'],
  ['a boolean', 'true', 'true'],
])('reads text with %s', (_description, content, expectedText) => {
  expect(getChildText(parseRoot(`<root><name>${content}</name></root>`), 'name')).toBe(
    expectedText,
  );
});

test('keeps a numeric attribute as a string', () => {
  expect(getAttribute(parseRoot('<root id="007"/>'), 'id')).toBe('007');
});

test('reads a missing child as empty text', () => {
  expect(getChildText(parseRoot('<root/>'), 'name')).toBe('');
});

test('reads the first of two children with the same name', () => {
  expect(getChildText(parseRoot('<root><name>A</name><name>B</name></root>'), 'name')).toBe('A');
});

test('accepts a byte order mark and a blank line before the declaration', () => {
  expect(parseXmlDocument('\ufeff\n<?xml version="1.0"?><root/>', 'root').isOk()).toBe(true);
});

test('accepts a document of exactly 1 MB', () => {
  expect(parseXmlDocument('<root/>'.padEnd(1_048_576), 'root').isOk()).toBe(true);
});

test.each([
  ['an empty body', ''],
  ['plain text', 'Not found'],
  ['JSON', '{"root":{}}'],
  ['another root element', '<html><root/></html>'],
  ['a missing end tag', '<root><name>A</name>'],
  ['mismatched tags', '<root><name>A</model></root>'],
  ['a document over 1 MB', '<root/>'.padEnd(1_048_577)],
  ['50,000 nested elements', `<root>${'<a>'.repeat(50_000)}${'</a>'.repeat(50_000)}</root>`],
  [
    'entities that expand to 50 MB',
    `<!DOCTYPE root [<!ENTITY a "${'a'.repeat(5000)}">]><root>${'&a;'.repeat(10_000)}</root>`,
  ],
])('rejects %s', (_description, xml) => {
  expect(parseXmlDocument(xml, 'root')).toEqual(INVALID_RESPONSE);
});
