import { startTestServer } from '../../../test/support/server/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

function postRawBody(body, contentType = 'application/json') {
  const headers = { 'content-type': contentType };
  return server.client.sendRequest('/purchases', { method: 'POST', headers, body });
}

test.each([
  ['/purchases', {}, 'installId', 'installId must be a UUID'],
  ['/purchases', { installId: 'abc' }, 'installId', 'installId must be a UUID'],
  ['/purchases', null, 'body', 'body must be a JSON object'],
  ['/restore', [], 'body', 'body must be a JSON object'],
  [
    '/restore',
    { purchaseCode: 7 },
    'purchaseCode',
    'purchaseCode must be 16 Crockford base32 characters',
  ],
  [
    '/restore',
    { purchaseCode: 'H7QK' },
    'purchaseCode',
    'purchaseCode must be 16 Crockford base32 characters',
  ],
])('POST %s with %j returns 400 naming %s', async (url, requestBody, field, message) => {
  const { status, body } = await server.client.postJson(url, requestBody);

  expect(status).toBe(400);
  expect(body).toEqual({ field, message });
});

test.each([
  ['a malformed id', 'abc', 'installId'],
  ['an overlong id', 'a'.repeat(1000), 'installId'],
  ['an undecodable id', '%E0%A4', 'url'],
])('GET /entitlement with %s returns 400 naming the field', async (_name, installId, field) => {
  const response = await server.client.getEntitlement(installId);

  expect(response).toMatchObject({ status: 400, body: { field } });
});

test.each(['', '{"installId":'])('the body %j returns 400 naming the body', async (requestBody) => {
  expect(await postRawBody(requestBody)).toMatchObject({
    status: 400,
    body: { field: 'body', message: 'body must be valid JSON' },
  });
});

test.each([
  [4096, 200],
  [4097, 413],
])('a body of %i bytes returns %i', async (byteCount, status) => {
  const requestBody = '{"installId":"6f1c2d9e-8a34-4b57-9c10-2e7d5a4b3c21"}'.padEnd(byteCount);

  expect(await postRawBody(requestBody)).toMatchObject({ status });
});

test('a form-encoded body returns 415', async () => {
  const { status } = await postRawBody('installId=abc', 'application/x-www-form-urlencoded');

  expect(status).toBe(415);
});

test('an unknown route returns 404 without echoing the URL', async () => {
  const { status, body } = await server.client.sendRequest('/unknown');

  expect(status).toBe(404);
  expect(body).toEqual({ message: 'Not found' });
});
