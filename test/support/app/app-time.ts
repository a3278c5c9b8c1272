import { act } from '@testing-library/react-native';

import { advanceClock, isNetworkIdle, waitForNetworkIdle } from '../network/fake-clock';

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
