import type { PaymentService } from '@swipe-remote/app/src/domain/entitlement';
import { createHttpPaymentService } from '@swipe-remote/app/src/network/http-payment-service';
import { create as createHttpClient } from 'axios';

import { createFakePaymentService, type PaymentOutcome } from './fakes/fake-payment-service';

export const DEV_FEEDBACK_EMAIL = 'feedback@example.com';

/**
 * Returns the HTTP service when `EXPO_PUBLIC_API_URL` is set. Otherwise returns the fake, whose
 * checkout page is public/checkout.html on `devServerOrigin`.
 */
export function createDevPaymentService(
  devServerOrigin: string,
  outcome: PaymentOutcome = 'confirmed',
): PaymentService {
  const baseURL = process.env.EXPO_PUBLIC_API_URL as string | undefined;
  if (baseURL) return createHttpPaymentService(createHttpClient({ baseURL }));

  const paymentService = createFakePaymentService(`${devServerOrigin}/checkout.html`);
  paymentService.outcome = outcome;
  return paymentService;
}
