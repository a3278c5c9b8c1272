import { XMLParser } from 'fast-xml-parser';
import { err, fromThrowable, ok } from 'neverthrow';

import type { EcpResult } from '../domain/ecp-client';

// XMLHttpRequest ignores axios's maxContentLength, so the limit is applied before parsing.
const MAX_DOCUMENT_LENGTH = 1024 * 1024;
const TEXT_KEY = '#text';
const ATTRIBUTE_PREFIX = '@';

export type XmlElement = Readonly<Record<string, unknown>>;

// Every element becomes an array of objects, and every value stays a string.
const PARSER_OPTIONS = {
  alwaysCreateTextNode: true,
  attributeNamePrefix: ATTRIBUTE_PREFIX,
  // Without this option, numeric references such as "&#160;" are not decoded.
  htmlEntities: true,
  ignoreAttributes: false,
  isArray: (name: string): boolean => !name.startsWith(ATTRIBUTE_PREFIX),
  parseTagValue: false,
  textNodeName: TEXT_KEY,
};

const parseWellFormedXml = fromThrowable(
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- The successor of this validation argument, fast-xml-validator, needs Node's Buffer.
  (xml: string) => new XMLParser(PARSER_OPTIONS).parse(xml, true) as XmlElement,
);

/** Returns the root element of a well-formed document of at most 1 MB whose root is `rootName`. */
export function parseXmlDocument(xml: string, rootName: string): EcpResult<XmlElement> {
  if (xml.length > MAX_DOCUMENT_LENGTH) return err({ kind: 'invalid-response' });
  const parseResult = parseWellFormedXml(xml.trimStart());
  const [root] = parseResult.isOk() ? getChildren(parseResult.value, rootName) : [];
  return root ? ok(root) : err({ kind: 'invalid-response' });
}

export function getChildren(element: XmlElement, name: string): XmlElement[] {
  const children = element[name];
  return Array.isArray(children) ? (children as XmlElement[]) : [];
}

export function getText(element: XmlElement): string {
  return normalizeText(element[TEXT_KEY]);
}

/** Returns the text of the first child called `name`, or "" if there is none. */
export function getChildText(element: XmlElement, name: string): string {
  const [child = {}] = getChildren(element, name);
  return getText(child);
}

/** Returns "" for a missing attribute. */
export function getAttribute(element: XmlElement, name: string): string {
  return normalizeText(element[ATTRIBUTE_PREFIX + name]);
}

/** Collapses whitespace, including the U+00A0 that would prevent a name from wrapping. */
function normalizeText(value: unknown): string {
  return typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : '';
}
