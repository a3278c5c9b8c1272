import type { AxiosError, AxiosInstance, AxiosRequestConfig } from 'axios';
import { err, ok, type Result } from 'neverthrow';
import * as v from 'valibot';

import type { PaymentError, PaymentService } from '../domain/entitlement';
import { sendRequest } from './http-request';

const checkoutSchema = v.object({
  // The app opens this URL, so no other scheme is accepted.
  checkoutUrl: v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/)),
  paymentRef: v.string(),
});

const entitlementSchema = v.object({
  status: v.picklist(['locked', 'pending', 'unlocked']),
  purchaseCode: v.nullable(v.string()),
  paymentRef: v.nullable(v.string()),
  refusalReason: v.nullable(v.string()),
  formattedPrice: v.string(),
});

const errorBodySchema = v.object({ message: v.pipe(v.string(), v.nonEmpty()) });

/** `httpClient` has the purchase server's address as its `baseURL`. */
export function createHttpPaymentService(httpClient: AxiosInstance): PaymentService {
  async function requestJson<Body>(
    schema: v.GenericSchema<Body>,
    config: AxiosRequestConfig,
  ): Promise<Result<Body, PaymentError>> {
    const result = await sendRequest<unknown>(httpClient, config);
    if (result.isErr()) return err(toPaymentError(result.error));

    const body = v.safeParse(schema, result.value);
    return body.success ? ok(body.output) : err({ kind: 'server-unavailable' });
  }

  return {
    startPurchase: (installId) =>
      requestJson(checkoutSchema, { method: 'POST', url: '/purchases', data: { installId } }),
    getEntitlement: (installId) =>
      requestJson(entitlementSchema, { url: `/entitlement/${encodeURIComponent(installId)}` }),
    restorePurchase: (purchaseCode) =>
      requestJson(entitlementSchema, { method: 'POST', url: '/restore', data: { purchaseCode } }),
  };
}

function toPaymentError({ response }: AxiosError): PaymentError {
  const isClientError = response !== undefined && response.status >= 400 && response.status < 500;
  return isClientError && v.is(errorBodySchema, response.data)
    ? { kind: 'request-rejected', reason: response.data.message }
    : { kind: 'server-unavailable' };
}
