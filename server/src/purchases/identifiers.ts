import { randomBytes, randomInt } from 'node:crypto';
import { z } from 'zod';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const PAYMENT_REF_LENGTH = 8;
const PURCHASE_CODE_LENGTH = 16;
const CHECKOUT_TOKEN_BYTES = 16;

/** Parses a typed payment reference into its stored and displayed form, `7K4M-92QD`. */
export const paymentRefSchema = createBase32Schema(PAYMENT_REF_LENGTH);

/** Parses a typed purchase code into its stored and displayed form, `H7QK-3M9D-XW2F-8TNB`. */
export const purchaseCodeSchema = createBase32Schema(PURCHASE_CODE_LENGTH);

export const checkoutTokenSchema = z.hex().length(CHECKOUT_TOKEN_BYTES * 2);

export function generatePaymentRef(): string {
  return generateBase32(PAYMENT_REF_LENGTH);
}

export function generatePurchaseCode(): string {
  return generateBase32(PURCHASE_CODE_LENGTH);
}

export function generateCheckoutToken(): string {
  return randomBytes(CHECKOUT_TOKEN_BYTES).toString('hex');
}

function generateBase32(length: number): string {
  const characters = Array.from({ length }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  );
  return insertGroupSeparators(characters.join(''));
}

function createBase32Schema(length: number): z.ZodType<string, string> {
  const message = `must be ${length} Crockford base32 characters`;
  const pattern = new RegExp(`^[${CROCKFORD_ALPHABET}]{${length}}$`);
  return z
    .string(message)
    .overwrite(normalizeBase32)
    .regex(pattern, message)
    .transform(insertGroupSeparators);
}

function normalizeBase32(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\p{Dash}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

function insertGroupSeparators(characters: string): string {
  return characters.replace(/.{4}(?!$)/g, '$&-');
}
