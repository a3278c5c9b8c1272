import { REQUEST_TIMEOUT_MS } from './ecp-client';

const MAX_QUEUE_DELAY_MS = 150;

export interface RequestQueue {
  /**
   * Calls `sendRequest` once the previous request has settled, or after `MAX_QUEUE_DELAY_MS`, and
   * synchronously if none is pending. `timeoutMs` is what remains of `REQUEST_TIMEOUT_MS`.
   */
  enqueueRequest: <T>(sendRequest: (timeoutMs: number) => Promise<T>) => Promise<T>;
  /** Counts queued and in-flight requests. */
  getPendingCount: () => number;
}

/** Keeps requests in order without letting a stalled one block those after it. */
export function createRequestQueue(): RequestQueue {
  let pendingCount = 0;
  let lastRequest: Promise<unknown> | null = null;

  async function enqueueRequest<T>(sendRequest: (timeoutMs: number) => Promise<T>): Promise<T> {
    const deadline = performance.now() + REQUEST_TIMEOUT_MS;
    const request = lastRequest
      ? waitForSettlement(lastRequest).then(() => sendRequest(deadline - performance.now()))
      : sendRequest(REQUEST_TIMEOUT_MS);

    lastRequest = request;
    pendingCount += 1;
    try {
      return await request;
    } finally {
      pendingCount -= 1;
      if (lastRequest === request) lastRequest = null;
    }
  }

  return { enqueueRequest, getPendingCount: () => pendingCount };
}

function waitForSettlement(request: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_QUEUE_DELAY_MS);
    function handleSettlement(): void {
      clearTimeout(timer);
      resolve();
    }
    // A rejection belongs to the caller of `request`; `finally` would raise it a second time.
    request.then(handleSettlement, handleSettlement);
  });
}
