import { type AxiosError, type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';
import { err, ok, type Result } from 'neverthrow';

import { REQUEST_TIMEOUT_MS, type RequestOptions } from '../domain/ecp-client';
import { runWithDeadline } from './deadline';

/** Starts one request synchronously and returns the body of a 2xx response. */
export async function sendRequest<Body>(
  httpClient: AxiosInstance,
  config: AxiosRequestConfig,
  { timeoutMs = REQUEST_TIMEOUT_MS, signal }: RequestOptions = {},
): Promise<Result<Body, AxiosError>> {
  try {
    // OkHttp excludes queue time from its timeout, so the AbortSignal enforces timeoutMs.
    const response = await runWithDeadline(timeoutMs, signal, (deadlineSignal) =>
      // The http and fetch adapters apply maxRedirects. XMLHttpRequest has no such setting.
      httpClient.request<Body>({ ...config, signal: deadlineSignal, maxRedirects: 0 }),
    );
    return ok(response.data);
  } catch (error) {
    if (isAxiosError(error)) return err(error);
    throw error;
  }
}
