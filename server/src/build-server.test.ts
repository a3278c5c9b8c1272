import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/property-options';
import { startTestServer } from '../../test/support/server/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY: '127.0.0.1' });
});

afterAll(() => server.close());

/** Creates a pending, a refused and a revoked purchase, and returns what their buyers know. */
async function createUnpaidPurchases() {
  const purchases = await Promise.all(
    Array.from({ length: 3 }, () => server.client.startPurchase()),
  );
  await server.refusePayment(purchases[1].paymentRef, 'No transfer arrived.');
  const { purchaseCode } = await server.confirmPayment(purchases[2].paymentRef);
  await server.revokeCode(purchases[2].paymentRef);
  return { purchases, revokedCode: purchaseCode };
}

function createRequestArbitrary({ purchases, revokedCode }) {
  const purchase = fc.constantFrom(...purchases);
  const installId = fc.oneof(
    fc.uuid(),
    purchase.map((value) => value.installId),
  );
  const paymentRef = purchase.map((value) => value.paymentRef);
  const readUrl = fc.oneof(
    installId.map((value) => `/entitlement/${value}`),
    purchase.map((value) => `${value.checkoutUrl}?status=paid`),
  );
  const writeUrl = fc.constantFrom('/purchases', '/restore');
  const body = fc
    .record({
      installId,
      paymentRef,
      status: fc.constantFrom('paid', 'unlocked'),
      purchaseCode: fc.oneof(
        fc.constant(revokedCode),
        fc.stringMatching(/^[0-9A-H]{16}$/),
        paymentRef,
        fc.jsonValue(),
      ),
    })
    .map((value) => JSON.stringify(value));
  // Varied client addresses keep the requests from stopping at the rate limits.
  const headers = fc.record({
    'content-type': fc.constant('application/json'),
    'x-forwarded-for': fc.nat(255).map((octet) => `127.0.1.${octet}`),
  });

  return fc.oneof(
    fc.record({ method: fc.constant('GET'), url: readUrl, headers }),
    fc.record({ method: fc.constant('POST'), url: writeUrl, headers, body }),
    fc.record({
      method: fc.constantFrom('POST', 'PUT', 'PATCH', 'DELETE'),
      url: fc.oneof(readUrl, writeUrl),
      headers,
      body,
    }),
  );
}

async function sendSequentially(requests) {
  const responses = [];
  for (const { url, ...options } of requests) {
    responses.push(await server.client.sendRequest(url, options));
  }
  return responses;
}

test('no sequence of HTTP requests unlocks a purchase', async () => {
  const request = createRequestArbitrary(await createUnpaidPurchases());

  await fc.assert(
    fc.asyncProperty(fc.array(request, { minLength: 1, maxLength: 20 }), async (requests) => {
      const responses = await sendSequentially(requests);

      const rows = await server.database.runQuery('select distinct status from purchases');
      expect(rows).not.toContainEqual({ status: 'paid' });
      expect(responses.map((response) => response.body.status)).not.toContain('unlocked');
      expect(responses.filter((response) => response.status >= 500)).toEqual([]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});
