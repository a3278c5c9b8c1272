import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../database/open-database';
import { purchases, type Price, type Purchase } from '../database/schema';
import { generateCheckoutToken, generatePaymentRef } from './identifiers';

const MAX_INSERT_ATTEMPTS = 3;

type FindPurchase = (value: string) => Promise<Purchase | undefined>;

/** All that the HTTP routes can do with purchases. Nothing here marks one paid. */
export interface BuyerRepository {
  /** Returns the one purchase of `installId`, creating it or reopening a refused one. */
  startPurchase: (installId: string, price: Price) => Promise<Purchase>;
  findByInstallId: FindPurchase;
  findByCheckoutToken: FindPurchase;
  findByPurchaseCode: FindPurchase;
}

export function createBuyerRepository(database: Database): BuyerRepository {
  const findByInstallId = prepareLookup(database, 'installId');

  async function startPurchase(installId: string, price: Price): Promise<Purchase> {
    await database
      .update(purchases)
      .set({ status: 'pending', refusalReason: null })
      .where(and(eq(purchases.installId, installId), eq(purchases.status, 'refused')));

    // No row after the insert means that the random paymentRef belongs to another installation.
    for (let attempt = 0; attempt < MAX_INSERT_ATTEMPTS; attempt += 1) {
      await database
        .insert(purchases)
        .values({
          installId,
          paymentRef: generatePaymentRef(),
          checkoutToken: generateCheckoutToken(),
          ...price,
        })
        .onConflictDoNothing();
      const purchase = await findByInstallId(installId);
      if (purchase) return purchase;
    }
    throw new Error(`No unique paymentRef was generated in ${MAX_INSERT_ATTEMPTS} attempts`);
  }

  return {
    startPurchase,
    findByInstallId,
    findByCheckoutToken: prepareLookup(database, 'checkoutToken'),
    findByPurchaseCode: prepareLookup(database, 'purchaseCode'),
  };
}

function prepareLookup(
  database: Database,
  columnName: 'installId' | 'checkoutToken' | 'purchaseCode',
): FindPurchase {
  const column = purchases[columnName];
  const statement = database
    .select()
    .from(purchases)
    .where(eq(column, sql.placeholder('value')))
    .prepare(`find_purchase_by_${column.name}`);

  return async (value) => {
    const [purchase] = await statement.execute({ value });
    return purchase;
  };
}
