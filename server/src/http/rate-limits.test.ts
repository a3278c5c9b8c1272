import { startTestServer } from '../../../test/support/server/test-server';

let server;

afterEach(() => server.close());

function sendRequests(requestCount, method, url, headers = {}) {
  return Promise.all(
    Array.from({ length: requestCount }, () => server.client.sendRequest(url, { method, headers })),
  );
}

test.each([
  ['POST', '/purchases', 20, 3600],
  ['GET', '/checkout/abc', 30, 60],
  ['GET', '/entitlement/abc', 120, 60],
  ['POST', '/restore', 10, 900],
])('%s %s allows %i requests in %i seconds', async (method, url, limit, windowSeconds) => {
  server = await startTestServer();

  const firstResponse = await server.client.sendRequest(url, { method });
  const laterResponses = await sendRequests(limit, method, url);

  expect(Number(firstResponse.headers['x-ratelimit-reset'])).toBe(windowSeconds);
  expect(laterResponses.filter((response) => response.status === 429)).toHaveLength(1);
});

test('GET /health has no limit', async () => {
  server = await startTestServer();

  const { headers } = await server.client.sendRequest('/health');

  expect(headers).not.toHaveProperty('x-ratelimit-limit');
});

test('a 429 tells the viewer how long to wait', async () => {
  server = await startTestServer();
  await sendRequests(10, 'POST', '/restore');

  const { body } = await server.client.restorePurchase('H7QK-3M9D-XW2F-8TNB');

  expect(body).toEqual({ message: 'Too many tries. Wait 15 minutes and try again.' });
});

test.each([
  ['is ignored by default', {}, '8'],
  ['identifies the client behind a trusted proxy', { TRUST_PROXY: '127.0.0.1' }, '9'],
])('X-Forwarded-For %s', async (_behaviour, environment, expectedRemainingCount) => {
  server = await startTestServer(environment);
  await server.client.postJson('/restore', {}, { 'x-forwarded-for': '127.0.0.2' });

  const response = await server.client.postJson('/restore', {}, { 'x-forwarded-for': '127.0.0.3' });

  expect(response.headers['x-ratelimit-remaining']).toBe(expectedRemainingCount);
});
