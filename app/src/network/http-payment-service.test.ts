import { err, ok } from 'neverthrow';

import { installFakeClock } from '../../../test/support/network/fake-clock';
import { startHttpStub } from '../../../test/support/network/http-stub';
import { createHttpPaymentService } from './http-payment-service';

const CHECKOUT = { checkoutUrl: 'https://pay.example.com/checkout/token', paymentRef: 'REF' };
const ENTITLEMENT = {
  status: 'unlocked',
  purchaseCode: 'CODE',
  paymentRef: 'REF',
  refusalReason: null,
  formattedPrice: '€4.99',
};
const UNAVAILABLE = err({ kind: 'server-unavailable' });

async function createTestService(status, body) {
  const { httpClient, receivedRequests } = await startHttpStub(status, body);
  return { service: createHttpPaymentService(httpClient), receivedRequests };
}

test.each([
  ['startPurchase', 'ID', 'POST /purchases {"installId":"ID"}'],
  ['getEntitlement', 'a/b', 'GET /entitlement/a%2Fb'],
  ['restorePurchase', 'CODE', 'POST /restore {"purchaseCode":"CODE"}'],
])('%s(%j) sends %s', async (methodName, argument, expectedRequest) => {
  const { service, receivedRequests } = await createTestService(200, {});

  await service[methodName](argument);

  expect(receivedRequests).toEqual([expectedRequest]);
});

test.each([
  ['startPurchase', CHECKOUT],
  ['getEntitlement', ENTITLEMENT],
  ['restorePurchase', ENTITLEMENT],
])('%s returns the known fields of the response', async (methodName, body) => {
  const { service } = await createTestService(200, { ...body, futureField: 1 });

  expect(await service[methodName]('ID')).toEqual(ok(body));
});

test.each([400, 404, 429])("returns the server's message for status %i", async (status) => {
  const { service } = await createTestService(status, { message: 'Reason' });

  const result = await service.restorePurchase('CODE');

  expect(result).toEqual(err({ kind: 'request-rejected', reason: 'Reason' }));
});

test.each([
  ['a 503', 503, { message: 'Database unavailable' }],
  ["a proxy's 404", 404, '<html>Not found</html>'],
  ["a captive portal's 200", 200, '<html>Sign in</html>'],
  ['an unknown status value', 200, { ...ENTITLEMENT, status: 'paid' }],
])('reports %s as an unavailable server', async (_description, status, body) => {
  const { service } = await createTestService(status, body);

  expect(await service.getEntitlement('ID')).toEqual(UNAVAILABLE);
});

test('rejects a checkout URL that is not HTTP', async () => {
  const { service } = await createTestService(200, { ...CHECKOUT, checkoutUrl: 'tel:5550100' });

  expect(await service.startPurchase('ID')).toEqual(UNAVAILABLE);
});

test.each([
  [1499, ok(ENTITLEMENT)],
  [1500, UNAVAILABLE],
])('applies the 1.5 s timeout to a response after %i ms', async (elapsedMs, expectedResult) => {
  const { service } = await createTestService(200, ENTITLEMENT);
  installFakeClock();

  const request = service.getEntitlement('ID');
  jest.advanceTimersByTime(elapsedMs);

  expect(await request).toEqual(expectedResult);
});
