import { err, ok, type Result } from 'neverthrow';

import { removeFormatCharacters } from './code-points';

export interface PurchaseCodeError {
  kind: 'invalid-purchase-code';
}

/**
 * Reduces a typed code to its 16 characters, so that a mistyped one costs no rate-limited request.
 * Crockford base32 has no U. The server maps O, I and L to digits.
 */
export function parsePurchaseCode(input: string): Result<string, PurchaseCodeError> {
  const code = removeFormatCharacters(input)
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
  return /^[0-9A-TV-Z]{16}$/.test(code) ? ok(code) : err({ kind: 'invalid-purchase-code' });
}
