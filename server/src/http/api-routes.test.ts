import { randomUUID } from 'node:crypto';

import { startServerInstance, startTestServer } from '../../../test/support/server/test-server';

let server;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.close());

describe('POST /purchases', () => {
  test('returns the checkout URL and the payment reference', async () => {
    const { body } = await server.client.postJson('/purchases', { installId: randomUUID() });

    expect(body).toEqual({
      checkoutUrl: expect.stringMatching(`^${server.baseUrl}/checkout/[0-9a-f]{32}$`),
      paymentRef: expect.stringMatching(/^\w{4}-\w{4}$/),
    });
  });

  test('gives one reference to 30 concurrent purchases of one installation', async () => {
    // The requests are split because each instance allows one address 20 an hour.
    const secondInstance = await startServerInstance(server.database.url);
    const clients = [...Array(15).fill(server.client), ...Array(15).fill(secondInstance.client)];
    const installId = randomUUID();

    const purchases = await Promise.all(
      clients.map((client) => client.startPurchase(installId)),
    ).finally(secondInstance.close);

    expect(new Set(purchases.map((purchase) => purchase.paymentRef)).size).toBe(1);
  });

  test('reopens a refused purchase under the same reference', async () => {
    const { installId, paymentRef } = await server.client.startPurchase();
    await server.refusePayment(paymentRef, 'No transfer arrived.');

    await server.client.startPurchase(installId);

    const { body } = await server.client.getEntitlement(installId);
    expect(body).toMatchObject({ status: 'pending', paymentRef, refusalReason: null });
  });
});

describe('GET /entitlement/:installId', () => {
  const LOCKED = {
    status: 'locked',
    purchaseCode: null,
    paymentRef: null,
    refusalReason: null,
    formattedPrice: '€4.99',
  };

  test('is locked for an unknown installation', async () => {
    const { status, body } = await server.client.getEntitlement(randomUUID());

    expect(status).toBe(200);
    expect(body).toEqual(LOCKED);
  });

  test('is pending once a purchase has started', async () => {
    const { installId, paymentRef } = await server.client.startPurchase();

    const { body } = await server.client.getEntitlement(installId);

    expect(body).toEqual({ ...LOCKED, status: 'pending', paymentRef });
  });

  test('is unlocked with the code after confirmation', async () => {
    const { installId, paymentRef } = await server.client.startPurchase();
    const { purchaseCode } = await server.confirmPayment(paymentRef);

    const { body } = await server.client.getEntitlement(installId);

    expect(body).toEqual({ ...LOCKED, status: 'unlocked', paymentRef, purchaseCode });
  });

  test('is locked with the reason after refusal', async () => {
    const { installId, paymentRef } = await server.client.startPurchase();
    await server.refusePayment(paymentRef, 'No transfer arrived.');

    const { body } = await server.client.getEntitlement(installId);

    expect(body).toEqual({ ...LOCKED, paymentRef, refusalReason: 'No transfer arrived.' });
  });

  test('is locked without the code after revocation', async () => {
    const { installId, paymentRef } = await server.createPaidPurchase();
    await server.revokeCode(paymentRef);

    const { body } = await server.client.getEntitlement(installId);

    expect(body).toEqual({
      ...LOCKED,
      paymentRef,
      refusalReason: 'The code for this purchase was cancelled.',
    });
  });
});

describe('POST /restore', () => {
  test('returns the unlocked entitlement for a code typed in lower case with spaces', async () => {
    const { paymentRef, purchaseCode } = await server.createPaidPurchase();
    const typedCode = purchaseCode.toLowerCase().replaceAll('-', ' ');

    const { body } = await server.client.restorePurchase(typedCode);

    expect(body).toEqual({
      status: 'unlocked',
      purchaseCode,
      paymentRef,
      refusalReason: null,
      formattedPrice: '€4.99',
    });
  });

  test('returns 404 with a message for an unknown code', async () => {
    const { status, body } = await server.client.restorePurchase('H7QK-3M9D-XW2F-8TNB');

    expect(status).toBe(404);
    expect(body).toEqual({
      message: "That code doesn't match a purchase. Check it and try again.",
    });
  });

  test('returns 404 for a revoked code', async () => {
    const { paymentRef, purchaseCode } = await server.createPaidPurchase();
    await server.revokeCode(paymentRef);

    expect(await server.client.restorePurchase(purchaseCode)).toMatchObject({ status: 404 });
  });
});
