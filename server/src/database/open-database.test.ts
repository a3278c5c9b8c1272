import { startPostgresProxy } from '../../../test/support/server/postgres-proxy';
import { createTestDatabase } from '../../../test/support/server/test-database';
import { startServerInstance } from '../../../test/support/server/test-server';

let database, proxy, server, purchase;

beforeEach(async () => {
  database = await createTestDatabase();
  proxy = await startPostgresProxy(database.url);
  server = await startServerInstance(proxy.url);
  purchase = await server.client.startPurchase();
});

afterEach(async () => {
  await server.close();
  await proxy.close();
  await database.drop();
});

test.each([
  ['GET /health', (client) => client.sendRequest('/health')],
  ['GET /entitlement', (client) => client.getEntitlement(purchase.installId)],
  ['POST /purchases', (client) => client.postJson('/purchases', { installId: purchase.installId })],
  ['POST /restore', (client) => client.restorePurchase('H7QK-3M9D-XW2F-8TNB')],
])('%s returns 503 while the database is down', async (_route, sendRequest) => {
  proxy.dropConnections();

  const { status, body } = await sendRequest(server.client);

  expect(status).toBe(503);
  expect(body).toEqual({
    message: 'Purchases are unavailable right now. Try again in a few minutes.',
  });
});

test('checkout is a 503 page while the database is down', async () => {
  proxy.dropConnections();

  const { status, body } = await server.client.sendRequest(purchase.checkoutUrl);

  expect(status).toBe(503);
  expect(body).toContain('<h1>Checkout is unavailable</h1>');
});

test('a query that gets no response times out with 503', async () => {
  proxy.stallResponses();

  expect(await server.client.sendRequest('/health')).toMatchObject({ status: 503 });
});

test('the server recovers when the database returns', async () => {
  proxy.dropConnections();
  await server.client.getEntitlement(purchase.installId);

  proxy.resumeForwarding();

  const response = await server.client.getEntitlement(purchase.installId);
  expect(response).toMatchObject({ status: 200, body: { status: 'pending' } });
});
