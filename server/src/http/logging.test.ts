import { startTestServer } from '../../../test/support/server/test-server';

let server;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.close());

function getLogEntries() {
  return server.logLines.map((line) => JSON.parse(line));
}

function findLoggedCredentials({ installId, checkoutToken, purchaseCode }) {
  const logText = server.logLines.join('');
  return [installId, checkoutToken, purchaseCode].filter((value) => logText.includes(value));
}

async function sendCredentials({ installId, checkoutToken, purchaseCode }) {
  await server.client.postJson('/purchases', { installId });
  await server.client.getEntitlement(installId);
  await server.client.restorePurchase(purchaseCode);
  await server.client.restorePurchase(`${purchaseCode}!`);
  await server.client.sendRequest(`/checkout/${checkoutToken}`);
  await server.client.sendRequest(`/checkout/${checkoutToken}/unknown`);
  await server.client.sendRequest(`/checkout/${checkoutToken}%E0`);
  await server.client.sendRequest(`/unknown/${installId}?code=${purchaseCode}`);
}

test('logs a request as JSON with its route pattern', async () => {
  await server.client.getEntitlement('6f1c2d9e-8a34-4b57-9c10-2e7d5a4b3c21');

  expect(getLogEntries().at(-1)).toMatchObject({
    method: 'GET',
    route: '/entitlement/:installId',
    statusCode: 200,
  });
});

test('logs no credential from valid, invalid or unrouted requests', async () => {
  const purchase = await server.createPaidPurchase();

  await sendCredentials(purchase);

  expect(findLoggedCredentials(purchase)).toEqual([]);
});

test('logs no credential from query errors that quote their parameters', async () => {
  const purchase = await server.createPaidPurchase();
  await server.database.runQuery(`
    alter table purchases
      alter install_id type integer using 1,
      alter checkout_token type integer using 1,
      alter purchase_code type integer using 1`);

  await sendCredentials(purchase);

  expect(server.logLines.filter((line) => line.includes('SQLSTATE 22P02'))).toHaveLength(4);
  expect(findLoggedCredentials(purchase)).toEqual([]);
});
