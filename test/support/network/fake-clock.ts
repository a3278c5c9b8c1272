import { setImmediate as waitForEventLoop } from 'node:timers/promises';

import { registerCleanup } from '../cleanup';

/** One function for each pending HTTP request, true while the request waits only for a timer. */
const idleChecks = new Set<() => boolean>();

/** Fakes timers and `Date` for the current test. Sockets keep running on the real event loop. */
export function installFakeClock(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  registerCleanup(async () => {
    // Closing a server fails its pending requests, and their handlers must not start real timers.
    await waitForNetworkIdle();
    jest.useRealTimers();
  });
}

/** Stops the fake clock from advancing until `request` settles or `isIdle` returns true. */
export function trackRequest<T>(request: Promise<T>, isIdle: () => boolean): Promise<T> {
  idleChecks.add(isIdle);
  return request.finally(() => idleChecks.delete(isIdle));
}

/** True when no request can progress without a timer. */
export function isNetworkIdle(): boolean {
  return [...idleChecks].every((isIdle) => isIdle());
}

/** Also waits for the requests that a response starts. */
export async function waitForNetworkIdle(): Promise<void> {
  do {
    await waitForEventLoop();
  } while (!isNetworkIdle());
}

async function runUntilNetworkIdle(action: () => void): Promise<void> {
  action();
  await waitForNetworkIdle();
}

/**
 * Advances the fake clock one timer at a time and completes loopback traffic after each, so a
 * request takes no fake time on a machine of any speed. Whole-app tests use `advanceTime`.
 */
export async function advanceClock(durationMs: number, runStep = runUntilNetworkIdle) {
  let hasElapsed = false;
  await runStep(() => setTimeout(() => (hasElapsed = true), durationMs));
  while (!hasElapsed) await runStep(() => jest.advanceTimersToNextTimer());
}
