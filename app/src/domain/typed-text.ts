import { removeCommonPrefix } from './code-points';

export const MAX_TEXT_LENGTH = 100;

export type TypedTextError = { kind: 'text-too-long' } | { kind: 'unsupported-characters' };

export interface SanitizedText {
  text: string;
  error: TypedTextError | null;
}

/** Reduces the edited field to what a player can receive. `previousText` is within the limit. */
export function sanitizeTypedText(input: string, previousText: string): SanitizedText {
  const codePoints = Array.from(input.replace(/[‘’]/g, "'").replace(/[“”]/g, '"'));
  const supportedCodePoints = codePoints.filter(isSupportedCharacter);
  const text = supportedCodePoints.join('');

  if (supportedCodePoints.length > MAX_TEXT_LENGTH) {
    return { text: truncateInsertion(text, previousText), error: { kind: 'text-too-long' } };
  }
  const hasSkipped = supportedCodePoints.length < codePoints.length;
  return { text, error: hasSkipped ? { kind: 'unsupported-characters' } : null };
}

function isSupportedCharacter(character: string): boolean {
  const value = character.codePointAt(0) ?? 0;
  const isControlCharacter = value <= 0x1f || (value >= 0x7f && value <= 0x9f);
  const isLoneSurrogate = value >= 0xd800 && value <= 0xdfff;
  return !isControlCharacter && !isLoneSurrogate;
}

/** Cuts the end of the inserted text, so that a paste in the middle keeps what follows it. */
function truncateInsertion(text: string, previousText: string): string {
  const suffix = Array.from(removeCommonPrefix(previousText, text));
  while (!text.endsWith(suffix.join(''))) suffix.shift();

  const prefix = Array.from(text).slice(0, MAX_TEXT_LENGTH - suffix.length);
  return [...prefix, ...suffix].join('');
}
