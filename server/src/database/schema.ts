import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const purchaseStatus = pgEnum('purchase_status', ['pending', 'paid', 'refused', 'revoked']);

export const purchases = pgTable(
  'purchases',
  {
    installId: uuid('install_id').primaryKey(),
    paymentRef: text('payment_ref').notNull().unique(),
    checkoutToken: text('checkout_token').notNull().unique(),
    status: purchaseStatus('status').notNull().default('pending'),
    purchaseCode: text('purchase_code').unique(),
    refusalReason: text('refusal_reason'),
    // The price as quoted to the buyer: a later price change must not alter a transfer in progress.
    priceMinorUnits: integer('price_minor_units').notNull(),
    currencyCode: text('currency_code').notNull(),
    formattedPrice: text('formatted_price').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index('purchases_status_created_at_index').on(table.status, table.createdAt),
    check(
      'purchases_code_matches_status',
      sql`(${table.status} = 'paid') = (${table.purchaseCode} is not null)`,
    ),
    check(
      'purchases_reason_matches_status',
      sql`(${table.status} = 'refused') = (${table.refusalReason} is not null)`,
    ),
  ],
);

export type Purchase = typeof purchases.$inferSelect;
export type PurchaseStatus = Purchase['status'];
export type Price = Pick<Purchase, 'priceMinorUnits' | 'currencyCode' | 'formattedPrice'>;
