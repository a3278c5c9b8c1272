import { randomUUID } from 'node:crypto';

/** Calls the purchase server over HTTP. A response of any status resolves, with its body parsed. */
export function createServerClient(baseUrl: string) {
  async function sendRequest(url: string, options?: RequestInit) {
    const response = await fetch(new URL(url, baseUrl), options);
    const headers = Object.fromEntries(response.headers);
    const isJson = headers['content-type']?.startsWith('application/json');
    const body = isJson ? await response.json() : await response.text();
    return { status: response.status, headers, body };
  }

  function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
    return sendRequest(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  }

  return {
    sendRequest,
    postJson,
    getEntitlement: (installId: string) => sendRequest(`/entitlement/${installId}`),
    restorePurchase: (purchaseCode: string) => postJson('/restore', { purchaseCode }),
    /** Returns `{ installId, checkoutUrl, paymentRef }`, and throws unless the status is 200. */
    startPurchase: async (installId: string = randomUUID()) => {
      const { status, body } = await postJson('/purchases', { installId });
      if (status !== 200) throw new Error(`POST /purchases returned status ${status}`);
      return { installId, ...body };
    },
  };
}
