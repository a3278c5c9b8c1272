import { z } from 'zod';

import type { Price, Purchase, PurchaseStatus } from '../database/schema';

export const entitlementSchema = z.object({
  status: z.enum(['locked', 'pending', 'unlocked']),
  purchaseCode: z.string().nullable(),
  paymentRef: z.string().nullable(),
  refusalReason: z.string().nullable(),
  formattedPrice: z.string(),
});

type Entitlement = z.infer<typeof entitlementSchema>;

const ENTITLEMENT_STATUSES: Record<PurchaseStatus, Entitlement['status']> = {
  pending: 'pending',
  paid: 'unlocked',
  refused: 'locked',
  revoked: 'locked',
};

const REVOCATION_REASON = 'The code for this purchase was cancelled.';

export function deriveEntitlement(purchase: Purchase): Entitlement {
  return {
    status: ENTITLEMENT_STATUSES[purchase.status],
    purchaseCode: purchase.purchaseCode,
    paymentRef: purchase.paymentRef,
    refusalReason: purchase.status === 'revoked' ? REVOCATION_REASON : purchase.refusalReason,
    formattedPrice: purchase.formattedPrice,
  };
}

/** Returns the entitlement of an installation that has no purchase. */
export function createLockedEntitlement({ formattedPrice }: Price): Entitlement {
  return {
    status: 'locked',
    purchaseCode: null,
    paymentRef: null,
    refusalReason: null,
    formattedPrice,
  };
}
