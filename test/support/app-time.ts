import { act } from '@testing-library/react-native';

import { advanceClock, isNetworkIdle, waitForNetworkIdle } from './fake-clock';

const POLL_INTERVAL_MS = 50;

/** Runs `action`, then completes the renders and requests that it causes. No fake time passes. */
export async function runUntilIdle(action: () => unknown): Promise<void> {
  await act(async () => void action());
  // A response renders when its act() ends, and an effect of that render can start a request.
  do {
    await act(waitForNetworkIdle);
  } while (!isNetworkIdle());
}

/** Advances the fake clock, and completes renders and requests after each timer. */
export function advanceTime(durationMs: number): Promise<void> {
  return advanceClock(durationMs, runUntilIdle);
}

/**
 * Advances the fake clock until `assertion` passes, and returns its value. Testing Library's
 * `waitFor` and `findBy` advance the clock during a request, which can time it out.
 */
export async function waitUntil<T>(assertion: () => T, timeoutMs = 1000): Promise<T> {
  try {
    return assertion();
  } catch (error) {
    if (timeoutMs <= 0) throw error;
    await advanceTime(Math.min(POLL_INTERVAL_MS, timeoutMs));
    return waitUntil(assertion, timeoutMs - POLL_INTERVAL_MS);
  }
}
