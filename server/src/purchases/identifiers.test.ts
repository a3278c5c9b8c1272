import {
  generateCheckoutToken,
  generatePaymentRef,
  generatePurchaseCode,
  paymentRefSchema,
} from './identifiers';

test.each([
  ['payment reference', generatePaymentRef, /^\w{4}-\w{4}$/],
  ['purchase code', generatePurchaseCode, /^\w{4}-\w{4}-\w{4}-\w{4}$/],
  ['checkout token', generateCheckoutToken, /^[0-9a-f]{32}$/],
])('generates a %s in its format', (_name, generateIdentifier, expectedPattern) => {
  expect(generateIdentifier()).toMatch(expectedPattern);
});

test('generates purchase codes from exactly the Crockford alphabet', () => {
  const characters = new Set(Array.from({ length: 200 }, generatePurchaseCode).join(''));

  expect([...characters].sort().join('')).toBe('-0123456789ABCDEFGHJKMNPQRSTVWXYZ');
});

test.each([
  ['7k4m92qd', '7K4M-92QD'],
  [' 7K 4M-92-QD\n', '7K4M-92QD'],
  ['7K4M\u201392QD', '7K4M-92QD'],
  ['OoIi-Ll01', '0011-1101'],
])('reads %j as %s', (typedText, expectedReference) => {
  expect(paymentRefSchema.parse(typedText)).toBe(expectedReference);
});

test.each(['', '7K4M-92Q', '7K4M-92QD7', '7K4M-92QU', '7K4M_92QD'])('rejects %j', (typedText) => {
  expect(paymentRefSchema.safeParse(typedText).success).toBe(false);
});
