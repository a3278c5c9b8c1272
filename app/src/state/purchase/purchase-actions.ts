import { err, ok, type Result } from 'neverthrow';

import type { EntitlementResponse } from '../../domain/entitlement';
import type { AppError } from '../../domain/error-messages';
import type { ActionContext } from '../action-context';
import type { Purchase } from '../store-state';
import { saveEntitlement } from './save-entitlement';
import { selectIsUnlocked } from './selectors';

const POLL_INTERVAL_MS = 3000;
const POLL_DURATION_MS = 120_000;

export interface PurchaseActions {
  /** Fetches the status and the price, unless the app is already unlocked. */
  checkEntitlement: () => Promise<Result<void, AppError>>;
  /** Like `checkEntitlement`, and tells the user the outcome. */
  retryEntitlementCheck: () => Promise<void>;
  /** Starts or reopens the purchase, opens its checkout page and polls for the payment. */
  buyFullVersion: () => Promise<void>;
  openCheckout: () => Promise<void>;
  restorePurchase: (purchaseCode: string) => Promise<Result<void, AppError>>;
  stopPolling: () => void;
}

export function createPurchaseActions(context: ActionContext): PurchaseActions {
  const { toaster, getState, setState } = context;
  const { paymentService, systemUi, monitoring } = context.services;
  const { installId } = getState().entitlement;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let lastRequestId = 0;
  /** Responses to requests with a lower id are outdated. */
  let minRequestId = 0;

  function createRequestId(): number {
    lastRequestId += 1;
    return lastRequestId;
  }

  function discardPendingResponses(): void {
    minRequestId = createRequestId();
  }

  function updatePurchase(changes: Partial<Purchase>): void {
    setState({ purchase: { ...getState().purchase, ...changes } });
  }

  function startPolling(): void {
    clearInterval(pollTimer);
    let remainingPollCount = POLL_DURATION_MS / POLL_INTERVAL_MS;
    pollTimer = setInterval(() => {
      remainingPollCount -= 1;
      if (remainingPollCount === 0) stopPolling();
      void checkEntitlement();
    }, POLL_INTERVAL_MS);
    updatePurchase({ isPolling: true, hasCheckFailed: false });
  }

  function stopPolling(): void {
    clearInterval(pollTimer);
    updatePurchase({ isPolling: false });
  }

  function applyResponse(response: EntitlementResponse): Result<void, AppError> {
    const { status, purchaseCode, paymentRef, refusalReason: reason, formattedPrice } = response;
    const result = saveEntitlement(context, { status, purchaseCode, paymentRef });
    updatePurchase({ formattedPrice, error: reason ? { kind: 'request-rejected', reason } : null });
    // Also after a failed write, which each further poll would repeat. Retry check saves again.
    if (status !== 'pending') stopPolling();
    return result;
  }

  async function checkEntitlement(): Promise<Result<void, AppError>> {
    if (selectIsUnlocked(getState())) return ok();

    const requestId = createRequestId();
    const result = await paymentService.getEntitlement(installId);
    if (requestId < minRequestId || selectIsUnlocked(getState())) return ok();
    updatePurchase({ hasCheckFailed: result.isErr() });
    if (result.isErr()) return err(result.error);

    minRequestId = requestId;
    return applyResponse(result.value);
  }

  async function retryEntitlementCheck(): Promise<void> {
    const result = await checkEntitlement();
    if (result.isErr()) toaster.showError(result.error);
    else if (getState().entitlement.status === 'pending') toaster.showInfo('No payment yet');
  }

  /** Only the locked state has a banner for `purchase.error`. */
  function showBuyError(error: AppError): void {
    if (getState().entitlement.status === 'pending') toaster.showError(error);
    else updatePurchase({ error });
  }

  async function buyFullVersion(): Promise<void> {
    discardPendingResponses();
    const result = await paymentService.startPurchase(installId);
    if (selectIsUnlocked(getState())) return;
    // A check that started during this request may have reached the server before the purchase existed.
    discardPendingResponses();

    if (result.isErr()) {
      showBuyError(result.error);
      return;
    }
    updatePurchase({ error: null });
    if (saveEntitlement(context, { status: 'pending', ...result.value }).isErr()) return;
    startPolling();
    await openCheckout();
  }

  async function openCheckout(): Promise<void> {
    const { checkoutUrl } = getState().entitlement;
    if (checkoutUrl === null) return buyFullVersion();

    try {
      await systemUi.openBrowser(checkoutUrl);
    } catch (error) {
      monitoring.reportError(error);
      toaster.showError({ kind: 'browser-failed' });
    }
    await checkEntitlement();
  }

  async function restorePurchase(purchaseCode: string): Promise<Result<void, AppError>> {
    discardPendingResponses();
    const result = await paymentService.restorePurchase(purchaseCode);
    if (selectIsUnlocked(getState())) return ok();
    return result.isErr() ? err(result.error) : applyResponse(result.value);
  }

  return {
    checkEntitlement,
    retryEntitlementCheck,
    buyFullVersion,
    openCheckout,
    restorePurchase,
    stopPolling,
  };
}
