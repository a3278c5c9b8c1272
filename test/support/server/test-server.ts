import { buildServer } from '@swipe-remote/server/src/build-server';
import { parseServerConfig } from '@swipe-remote/server/src/config/parse-config';
import { applyMigrations } from '@swipe-remote/server/src/database/apply-migrations';
import { openDatabase } from '@swipe-remote/server/src/database/open-database';
import { createOperatorRepository } from '@swipe-remote/server/src/purchases/operator-repository';

import { createServerClient } from './server-client';
import { createTestDatabase } from './test-database';

/** Every required variable except `DATABASE_URL`. */
export const SERVER_ENVIRONMENT = {
  PUBLIC_BASE_URL: 'http://127.0.0.1:3000',
  PRICE_MINOR_UNITS: '499',
  CURRENCY_CODE: 'EUR',
  PAYMENT_INSTRUCTIONS: 'Send a bank transfer to\nExample Seller\nIBAN XX00 0000 0000 0000',
};

/**
 * Starts the real server on a loopback port with a new database, which `close` drops. The operator
 * functions take a displayed `paymentRef` and return the changed purchase.
 */
export async function startTestServer(environment: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const instance = await startServerInstance(database.url, environment);
  const operatorDatabase = openDatabase(database.url, console.error);
  const operator = createOperatorRepository(operatorDatabase);

  async function confirmPayment(paymentRef: string) {
    return (await operator.confirmPayment(paymentRef))._unsafeUnwrap();
  }

  return {
    ...instance,
    database,
    confirmPayment,
    createPaidPurchase: async () =>
      confirmPayment((await instance.client.startPurchase()).paymentRef),
    refusePayment: async (paymentRef: string, reason: string) =>
      (await operator.refusePayment(paymentRef, reason))._unsafeUnwrap(),
    revokeCode: async (paymentRef: string) =>
      (await operator.revokeCode(paymentRef))._unsafeUnwrap(),
    close: async () => {
      await operatorDatabase.$client.end();
      await instance.close();
      await database.drop();
    },
  };
}

/** Starts the real server in this process, on a loopback port and an existing database. */
export async function startServerInstance(
  databaseUrl: string,
  environment: Record<string, string> = {},
) {
  const variables = { ...SERVER_ENVIRONMENT, ...environment, DATABASE_URL: databaseUrl };
  const config = parseServerConfig(variables)._unsafeUnwrap();
  await applyMigrations(databaseUrl);

  const logLines: string[] = [];
  const server = await buildServer(config, { write: (line) => logLines.push(line) });
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  // The port is known only after listening.
  config.publicBaseUrl = environment.PUBLIC_BASE_URL ?? baseUrl;

  return { baseUrl, client: createServerClient(baseUrl), logLines, close: () => server.close() };
}
