import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { parseDatabaseUrl, parseServerConfig } from './parse-config';

const EXAMPLE_ENVIRONMENT = parseEnv(
  readFileSync(path.join(__dirname, '../../.env.example'), 'utf8'),
);

function parseWithOverrides(overrides) {
  return parseServerConfig({ ...EXAMPLE_ENVIRONMENT, ...overrides });
}

test('accepts .env.example and applies the defaults', () => {
  expect(parseServerConfig(EXAMPLE_ENVIRONMENT).value).toEqual({
    databaseUrl: 'postgres://postgres:postgres@127.0.0.1:5432/swipe_remote',
    publicBaseUrl: 'http://127.0.0.1:3000',
    price: { priceMinorUnits: 499, currencyCode: 'EUR', formattedPrice: '€4.99' },
    paymentInstructions: 'Send a bank transfer to\nExample Seller\nIBAN XX00 0000 0000 0000',
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
  });
});

test('names every missing or blank variable at once', () => {
  expect(parseServerConfig({ PAYMENT_INSTRUCTIONS: ' ' }).error.message.split('\n')).toEqual([
    'DATABASE_URL is required',
    'PUBLIC_BASE_URL is required',
    'PRICE_MINOR_UNITS is required',
    'CURRENCY_CODE is required',
    'PAYMENT_INSTRUCTIONS is required',
  ]);
});

test.each([
  ['PUBLIC_BASE_URL', 'pay.example.com', 'must be an http:// or https:// URL'],
  ['PUBLIC_BASE_URL', 'https://example.com/pay', 'must be an origin with no path or query'],
  ['PRICE_MINOR_UNITS', 'abc', 'must be a positive integer'],
  ['PRICE_MINOR_UNITS', '4.99', 'must be a positive integer'],
  ['PRICE_MINOR_UNITS', '0', 'must be a positive integer'],
  ['PRICE_MINOR_UNITS', '2147483648', 'must fit a 32-bit integer'],
  ['CURRENCY_CODE', 'EURO', 'must be an ISO 4217 currency code'],
  ['HOST', 'http://localhost', 'must be a host name or IP address'],
  ['PORT', '65536', 'must be from 0 to 65535'],
  ['TRUST_PROXY', 'true', 'must be a comma-separated list of IP addresses or CIDR ranges'],
])('rejects %s=%s', (name, value, requirement) => {
  const result = parseWithOverrides({ [name]: value });

  expect(result.error.message).toBe(`${name} ${requirement}, received "${value}"`);
});

test.each([
  [{ PUBLIC_BASE_URL: 'https://pay.example.com/' }, { publicBaseUrl: 'https://pay.example.com' }],
  [{ CURRENCY_CODE: 'usd' }, { price: { currencyCode: 'USD' } }],
  [
    { HOST: '::1', PORT: '8080' },
    { host: '::1', port: 8080 },
  ],
  [{ PORT: '' }, { port: 3000 }],
  [{ TRUST_PROXY: '127.0.0.0/8, ::1' }, { trustedProxies: ['127.0.0.0/8', '::1'] }],
])('parses %j as %j', (overrides, expectedConfig) => {
  expect(parseWithOverrides(overrides).value).toMatchObject(expectedConfig);
});

test('omits the value of an invalid DATABASE_URL', () => {
  const result = parseDatabaseUrl({ DATABASE_URL: 'mysql://user:secret@127.0.0.1/purchases' });

  expect(result.error.message).toBe('DATABASE_URL must be a postgres:// URL');
});
