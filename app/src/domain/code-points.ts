export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts `text` to `maxLength` code points, so that no surrogate pair is split. */
export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Returns what follows the longest prefix of whole code points that `text` shares with `other`. */
export function removeCommonPrefix(text: string, other: string): string {
  const codePoints = Array.from(text);
  const otherCodePoints = Array.from(other);
  const mismatchIndex = codePoints.findIndex((value, index) => value !== otherCodePoints[index]);
  return mismatchIndex === -1 ? '' : codePoints.slice(mismatchIndex).join('');
}

export function removeLastCodePoint(text: string): string {
  return Array.from(text).slice(0, -1).join('');
}

/** Removes the invisible code points that pasted text can carry, such as directional marks. */
export function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Format}/gu, '');
}
