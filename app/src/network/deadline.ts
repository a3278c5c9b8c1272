/**
 * Runs `operation` with a signal that aborts after `timeoutMs` or when `parentSignal` aborts.
 * `AbortSignal.timeout` cannot be cancelled, so it would leave a timer behind each request.
 */
export async function runWithDeadline<T>(
  timeoutMs: number,
  parentSignal: AbortSignal | undefined,
  operation: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const timer = setTimeout(abortOperation, timeoutMs);
  parentSignal?.addEventListener('abort', abortOperation);
  if (parentSignal?.aborted) abortOperation();

  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortOperation);
  }
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}
