import { startTestServer } from '../../../test/support/server/test-server';

let server, checkoutUrl, paymentRef;

beforeEach(async () => {
  server = await startTestServer({ PAYMENT_INSTRUCTIONS: 'Pay <b>Example & Co</b>' });
  ({ checkoutUrl, paymentRef } = await server.client.startPurchase());
});

afterEach(() => server.close());

async function fetchCheckoutHtml() {
  return (await server.client.sendRequest(checkoutUrl)).body;
}

test('shows the amount and reference of a pending purchase', async () => {
  const html = await fetchCheckoutHtml();

  expect(html).toContain('Waiting for payment');
  expect(html).toContain('€4.99');
  expect(html).toContain(paymentRef);
});

test('shows the payment instructions as text', async () => {
  expect(await fetchCheckoutHtml()).toContain('Pay &lt;b&gt;Example &amp; Co&lt;/b&gt;');
});

test('has no field that could collect card details', async () => {
  expect(await fetchCheckoutHtml()).not.toMatch(/<(form|input|textarea|iframe)\b/);
});

test('shows the code in place of the instructions once paid', async () => {
  const { purchaseCode } = await server.confirmPayment(paymentRef);

  const html = await fetchCheckoutHtml();

  expect(html).toContain(purchaseCode);
  expect(html).not.toContain('How to pay');
});

test('shows the refusal reason as text', async () => {
  await server.refusePayment(paymentRef, '<i>Amount</i> too low');

  expect(await fetchCheckoutHtml()).toContain('&lt;i&gt;Amount&lt;/i&gt; too low');
});

test('shows a revoked purchase without its code', async () => {
  const { purchaseCode } = await server.confirmPayment(paymentRef);
  await server.revokeCode(paymentRef);

  const html = await fetchCheckoutHtml();

  expect(html).toContain('Code cancelled');
  expect(html).not.toContain(purchaseCode);
});

test.each([
  '/checkout/0123456789abcdef0123456789abcdef',
  '/checkout/%00',
  '/checkout/a/b',
  '/checkout',
])('responds to %s with a 404 page', async (url) => {
  expect(await server.client.sendRequest(url)).toMatchObject({
    status: 404,
    headers: { 'content-type': 'text/html; charset=utf-8' },
    body: expect.stringContaining("It doesn't match a purchase."),
  });
});

test('responds with a 429 page over the rate limit', async () => {
  await Promise.all(Array.from({ length: 30 }, fetchCheckoutHtml));

  const { status, body } = await server.client.sendRequest(checkoutUrl);

  expect(status).toBe(429);
  expect(body).toContain('<h1>One moment</h1>');
});
