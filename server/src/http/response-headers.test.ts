import { startTestServer } from '../../../test/support/server/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

test.each([
  '/entitlement/6f1c2d9e-8a34-4b57-9c10-2e7d5a4b3c21',
  '/entitlement/%E0%A4',
  '/checkout/0123456789abcdef0123456789abcdef',
  '/unknown',
])('GET %s is no-store and no-referrer', async (url) => {
  const { headers } = await server.client.sendRequest(url);

  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
});

test('the checkout page may load only its own assets and submit no form', async () => {
  const { checkoutUrl } = await server.client.startPurchase();

  const { headers } = await server.client.sendRequest(checkoutUrl);

  expect(headers['content-security-policy']).toBe(
    "default-src 'self';base-uri 'none';form-action 'none';frame-ancestors 'none'",
  );
});

test('a page on another origin may post JSON', async () => {
  const { status, headers } = await server.client.sendRequest('/purchases', {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'content-type',
    },
  });

  expect(status).toBe(204);
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'content-type',
  });
});
