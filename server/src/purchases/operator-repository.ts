import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { err, ok, type Result } from 'neverthrow';

import type { Database } from '../database/open-database';
import { purchases, purchaseStatus, type Purchase, type PurchaseStatus } from '../database/schema';
import { generatePurchaseCode } from './identifiers';

export type TransitionError =
  | { kind: 'unknown-reference'; paymentRef: string }
  | { kind: 'invalid-transition'; paymentRef: string; from: PurchaseStatus; to: PurchaseStatus };

export type TransitionResult = Result<Purchase, TransitionError>;

export interface PurchaseFilter {
  status?: PurchaseStatus;
  paymentRef?: string;
  limit: number;
}

/** The operations of the operator CLI. Each status change is one conditional UPDATE. */
export interface OperatorRepository {
  /** Returns the matching purchases, newest first. */
  listPurchases: (filter: PurchaseFilter) => Promise<Purchase[]>;
  /** Issues a purchase code. A purchase that is already paid keeps its code. */
  confirmPayment: (paymentRef: string) => Promise<TransitionResult>;
  refusePayment: (paymentRef: string, refusalReason: string) => Promise<TransitionResult>;
  /** Deletes the code of a paid purchase, so that it never restores again. */
  revokeCode: (paymentRef: string) => Promise<TransitionResult>;
}

export function createOperatorRepository(database: Database): OperatorRepository {
  async function listPurchases({ status, paymentRef, limit }: PurchaseFilter): Promise<Purchase[]> {
    return database
      .select()
      .from(purchases)
      .where(
        and(
          status ? eq(purchases.status, status) : undefined,
          paymentRef ? eq(purchases.paymentRef, paymentRef) : undefined,
        ),
      )
      .orderBy(desc(purchases.createdAt))
      .limit(limit);
  }

  async function applyTransition(
    paymentRef: string,
    sourceStatuses: PurchaseStatus[],
    changes: PgUpdateSetSource<typeof purchases> & { status: PurchaseStatus },
  ): Promise<TransitionResult> {
    const [updatedPurchase] = await database
      .update(purchases)
      .set(changes)
      .where(and(eq(purchases.paymentRef, paymentRef), inArray(purchases.status, sourceStatuses)))
      .returning();
    if (updatedPurchase) return ok(updatedPurchase);

    const [purchase] = await listPurchases({ paymentRef, limit: 1 });
    if (!purchase) return err({ kind: 'unknown-reference', paymentRef });
    return err({
      kind: 'invalid-transition',
      paymentRef,
      from: purchase.status,
      to: changes.status,
    });
  }

  return {
    listPurchases,
    confirmPayment: (paymentRef) =>
      applyTransition(paymentRef, purchaseStatus.enumValues, {
        status: 'paid',
        purchaseCode: sql`coalesce(${purchases.purchaseCode}, ${generatePurchaseCode()})`,
        refusalReason: null,
      }),
    refusePayment: (paymentRef, refusalReason) =>
      applyTransition(paymentRef, ['pending', 'refused'], { status: 'refused', refusalReason }),
    revokeCode: (paymentRef) =>
      applyTransition(paymentRef, ['paid', 'revoked'], { status: 'revoked', purchaseCode: null }),
  };
}
