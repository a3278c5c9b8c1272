import { openPreparedSqlite } from '../../../test/support/database/prepared-sqlite';
import { getOrCreateEntitlement, updateEntitlement } from './entitlement-repository';

test('creates a locked entitlement on a new installation', async () => {
  const database = await openPreparedSqlite();

  expect(getOrCreateEntitlement(database, () => 'install-1')).toEqual({
    installId: 'install-1',
    status: 'locked',
    purchaseCode: null,
    paymentRef: null,
    checkoutUrl: null,
    updatedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
  });
});

test('keeps the first installId', async () => {
  const database = await openPreparedSqlite();
  getOrCreateEntitlement(database, () => 'install-1');

  expect(getOrCreateEntitlement(database, () => 'install-2').installId).toBe('install-1');
});

test('stores every field of an unlocked entitlement', async () => {
  const database = await openPreparedSqlite();
  getOrCreateEntitlement(database, () => 'install-1');
  const entitlement = {
    installId: 'install-1',
    status: 'unlocked',
    purchaseCode: '7K2M-9QXT-A0VZ-4HBC',
    paymentRef: '3F8N5RWD',
    checkoutUrl: 'http://127.0.0.1/checkout/token',
    updatedAt: '2026-01-15T12:00:00.000Z',
  } as const;

  updateEntitlement(database, entitlement);

  expect(getOrCreateEntitlement(database, () => 'install-2')).toEqual(entitlement);
});
