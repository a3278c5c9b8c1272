import type { Result } from 'neverthrow';

export type EntitlementStatus = 'locked' | 'pending' | 'unlocked';

export interface Entitlement {
  installId: string;
  status: EntitlementStatus;
  purchaseCode: string | null;
  paymentRef: string | null;
  checkoutUrl: string | null;
  updatedAt: string;
}

export interface EntitlementResponse {
  status: EntitlementStatus;
  purchaseCode: string | null;
  paymentRef: string | null;
  refusalReason: string | null;
  formattedPrice: string;
}

export interface Checkout {
  checkoutUrl: string;
  paymentRef: string;
}

export type PaymentError =
  /** No response in time, a 5xx, or a body that is not the server's. */
  | { kind: 'server-unavailable' }
  /** A 4xx. `reason` is the server's message. */
  | { kind: 'request-rejected'; reason: string };

export interface PaymentService {
  startPurchase: (installId: string) => Promise<Result<Checkout, PaymentError>>;
  getEntitlement: (installId: string) => Promise<Result<EntitlementResponse, PaymentError>>;
  restorePurchase: (purchaseCode: string) => Promise<Result<EntitlementResponse, PaymentError>>;
}
