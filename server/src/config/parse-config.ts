import { code as findCurrency } from 'currency-codes';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';

import type { Price } from '../database/schema';
import { formatPrice } from '../purchases/format-price';

export interface ServerConfig {
  databaseUrl: string;
  publicBaseUrl: string;
  price: Price;
  paymentInstructions: string;
  host: string;
  port: number;
  trustedProxies: string[];
}

interface ConfigError {
  kind: 'invalid-config';
  /** One line for each missing or invalid variable. */
  message: string;
}

const databaseVariablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin with no path or query')
  .transform((url) => url.origin);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be a comma-separated list of IP addresses or CIDR ranges',
});

const serverVariablesSchema = databaseVariablesSchema.extend({
  PUBLIC_BASE_URL: originSchema,
  PRICE_MINOR_UNITS: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a positive integer')
    .transform(Number)
    .pipe(z.int32('must fit a 32-bit integer')),
  CURRENCY_CODE: z
    .string()
    .transform((code) => findCurrency(code))
    .refine((currency) => currency !== undefined, 'must be an ISO 4217 currency code'),
  PAYMENT_INSTRUCTIONS: z.string().trim(),
  HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or IP address').default('127.0.0.1'),
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be from 0 to 65535')
    .transform(Number)
    .default(3000),
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
});

export function parseServerConfig(
  environment: NodeJS.ProcessEnv,
): Result<ServerConfig, ConfigError> {
  return parseVariables(serverVariablesSchema, environment).map((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    publicBaseUrl: variables.PUBLIC_BASE_URL,
    price: {
      priceMinorUnits: variables.PRICE_MINOR_UNITS,
      currencyCode: variables.CURRENCY_CODE.code,
      formattedPrice: formatPrice(variables.PRICE_MINOR_UNITS, variables.CURRENCY_CODE),
    },
    paymentInstructions: variables.PAYMENT_INSTRUCTIONS,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUST_PROXY,
  }));
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): Result<string, ConfigError> {
  return parseVariables(databaseVariablesSchema, environment).map(
    (variables) => variables.DATABASE_URL,
  );
}

/** A blank variable counts as unset. */
function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Result<Variables, ConfigError> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, text]) => text?.trim()));
  const result = schema.safeParse(values);
  if (result.success) return ok(result.data);

  const lines = new Set(result.error.issues.map((issue) => describeIssue(issue, values)));
  return err({ kind: 'invalid-config', message: [...lines].join('\n') });
}

function describeIssue(issue: z.core.$ZodIssue, values: NodeJS.ProcessEnv): string {
  const name = String(issue.path[0]);
  const value = values[name];
  if (value === undefined) return `${name} is required`;
  // The value of DATABASE_URL contains a password.
  if (name === 'DATABASE_URL') return `${name} ${issue.message}`;
  return `${name} ${issue.message}, received ${JSON.stringify(value)}`;
}
