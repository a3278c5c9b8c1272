import crypto from 'node:crypto';

import { createTestDatabase } from '../../../test/support/server/test-database';
import { applyMigrations } from '../database/apply-migrations';
import { openDatabase } from '../database/open-database';
import { createBuyerRepository } from './buyer-repository';
import { createOperatorRepository } from './operator-repository';

const PRICE = { priceMinorUnits: 499, currencyCode: 'EUR', formattedPrice: '€4.99' };

let testDatabase, database, buyer, operator, installId, paymentRef;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  await applyMigrations(testDatabase.url);
  database = openDatabase(testDatabase.url, console.error);
  buyer = createBuyerRepository(database);
  operator = createOperatorRepository(database);
  ({ installId, paymentRef } = await buyer.startPurchase(crypto.randomUUID(), PRICE));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await database.$client.end();
  await testDatabase.drop();
});

describe('startPurchase', () => {
  test('keeps the quoted price after the configured price changes', async () => {
    const newPrice = { priceMinorUnits: 800, currencyCode: 'JPY', formattedPrice: '¥800' };

    expect(await buyer.startPurchase(installId, newPrice)).toMatchObject(PRICE);
  });

  test('generates another reference when the first one is taken', async () => {
    await testDatabase.runQuery(`update purchases set payment_ref = '0000-0000'`);
    const randomIndexes = [...Array(8).fill(0), ...Array(8).fill(1)];
    jest.spyOn(crypto, 'randomInt').mockImplementation(() => randomIndexes.shift());

    const purchase = await buyer.startPurchase(crypto.randomUUID(), PRICE);

    expect(purchase.paymentRef).toBe('1111-1111');
  });

  test('leaves a paid purchase unchanged', async () => {
    const confirmation = await operator.confirmPayment(paymentRef);

    expect(await buyer.startPurchase(installId, PRICE)).toEqual(confirmation.value);
  });

  test('does not reopen a revoked purchase', async () => {
    await operator.confirmPayment(paymentRef);
    await operator.revokeCode(paymentRef);

    expect(await buyer.startPurchase(installId, PRICE)).toMatchObject({ status: 'revoked' });
  });
});

describe('confirmPayment', () => {
  test('issues one code for 30 concurrent confirmations', async () => {
    const results = await Promise.all(
      Array.from({ length: 30 }, () => operator.confirmPayment(paymentRef)),
    );

    const purchaseCodes = new Set(results.map((result) => result.value.purchaseCode));
    expect([...purchaseCodes]).toEqual([expect.any(String)]);
  });

  test('confirms a refused purchase', async () => {
    await operator.refusePayment(paymentRef, 'No transfer arrived.');

    const result = await operator.confirmPayment(paymentRef);

    expect(result.value).toMatchObject({ status: 'paid', refusalReason: null });
  });

  test('issues a different code for a revoked purchase', async () => {
    const firstResult = await operator.confirmPayment(paymentRef);
    await operator.revokeCode(paymentRef);

    const secondResult = await operator.confirmPayment(paymentRef);

    expect(secondResult.value.status).toBe('paid');
    expect(secondResult.value.purchaseCode).not.toBe(firstResult.value.purchaseCode);
  });
});

describe('refusePayment', () => {
  test('rejects a paid purchase', async () => {
    await operator.confirmPayment(paymentRef);

    const result = await operator.refusePayment(paymentRef, 'No transfer arrived.');

    expect(result.error).toMatchObject({ kind: 'invalid-transition', from: 'paid' });
  });

  test('never overrides a concurrent confirmation', async () => {
    await Promise.all([
      operator.refusePayment(paymentRef, 'No transfer arrived.'),
      operator.confirmPayment(paymentRef),
      operator.refusePayment(paymentRef, 'No transfer arrived.'),
    ]);

    expect(await buyer.findByInstallId(installId)).toMatchObject({ status: 'paid' });
  });
});

describe('revokeCode', () => {
  test('rejects a purchase that was never paid', async () => {
    const result = await operator.revokeCode(paymentRef);

    expect(result.error).toMatchObject({ kind: 'invalid-transition', from: 'pending' });
  });
});

describe('listPurchases', () => {
  test('returns the newest purchases up to the limit', async () => {
    const newestPurchase = await buyer.startPurchase(crypto.randomUUID(), PRICE);

    expect(await operator.listPurchases({ limit: 1 })).toEqual([newestPurchase]);
  });

  test('filters by reference', async () => {
    await buyer.startPurchase(crypto.randomUUID(), PRICE);

    expect(await operator.listPurchases({ paymentRef, limit: 50 })).toMatchObject([{ installId }]);
  });
});
