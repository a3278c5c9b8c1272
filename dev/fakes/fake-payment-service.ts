import type {
  EntitlementResponse,
  PaymentError,
  PaymentService,
} from '@swipe-remote/app/src/domain/entitlement';
import { err, ok, type Result } from 'neverthrow';

export const FAKE_PURCHASE_CODE = 'H7QK-3M9D-XW2F-8TNB';
export const FAKE_PAYMENT_REF = '7K4M-92QD';
export const FAKE_REFUSAL_REASON =
  'The transfer was returned by your bank because the name on the account did not match. ' +
  'No money was taken. Check the details on the checkout page and send it again.';

export type PaymentOutcome = 'confirmed' | 'refused' | 'pending';

export interface FakePaymentService extends PaymentService {
  /** What a purchase becomes after its first check, which is always pending. */
  outcome: PaymentOutcome;
  isReachable: boolean;
  readonly receivedCalls: (keyof PaymentService)[];
}

const LOCKED: EntitlementResponse = {
  status: 'locked',
  purchaseCode: null,
  paymentRef: null,
  refusalReason: null,
  formattedPrice: '€4.99',
};
const PENDING: EntitlementResponse = { ...LOCKED, status: 'pending', paymentRef: FAKE_PAYMENT_REF };

const ENTITLEMENT_BY_OUTCOME: Record<PaymentOutcome, EntitlementResponse> = {
  confirmed: { ...PENDING, status: 'unlocked', purchaseCode: FAKE_PURCHASE_CODE },
  refused: { ...PENDING, status: 'locked', refusalReason: FAKE_REFUSAL_REASON },
  pending: PENDING,
};

/** Holds the purchase of one installation in memory. Only `FAKE_PURCHASE_CODE` restores. */
export function createFakePaymentService(checkoutUrl: string): FakePaymentService {
  let purchaseStage: 'none' | 'started' | 'checked' = 'none';

  function handleCall<T>(
    name: keyof PaymentService,
    createResult: () => Result<T, PaymentError>,
  ): Promise<Result<T, PaymentError>> {
    service.receivedCalls.push(name);
    if (!service.isReachable) return Promise.resolve(err({ kind: 'server-unavailable' }));
    return Promise.resolve(createResult());
  }

  const service: FakePaymentService = {
    outcome: 'confirmed',
    isReachable: true,
    receivedCalls: [],
    startPurchase: () =>
      handleCall('startPurchase', () => {
        purchaseStage = 'started';
        return ok({ checkoutUrl, paymentRef: FAKE_PAYMENT_REF });
      }),
    getEntitlement: () =>
      handleCall('getEntitlement', () => {
        if (purchaseStage === 'none') return ok(LOCKED);
        if (purchaseStage === 'checked') return ok(ENTITLEMENT_BY_OUTCOME[service.outcome]);
        purchaseStage = 'checked';
        return ok(PENDING);
      }),
    restorePurchase: (purchaseCode) =>
      handleCall('restorePurchase', () =>
        purchaseCode.replaceAll('-', '') === FAKE_PURCHASE_CODE.replaceAll('-', '')
          ? ok(ENTITLEMENT_BY_OUTCOME.confirmed)
          : err({ kind: 'request-rejected', reason: 'No purchase has this code.' }),
      ),
  };
  return service;
}
