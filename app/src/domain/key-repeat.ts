export const REPEAT_DELAY_MS = 400;

const MAX_HOLD_MS = 60_000;

/**
 * Calls `onRepeat` after `delayMs` and then every `repeatMs`, until the returned function is
 * called or `MAX_HOLD_MS` has elapsed.
 */
export function startKeyRepeat(
  { delayMs, repeatMs }: { delayMs: number; repeatMs: number },
  onRepeat: () => void,
): () => void {
  const limitTimer = setTimeout(stopRepeat, MAX_HOLD_MS);
  let repeatTimer = setTimeout(repeatKey, delayMs);

  function repeatKey(): void {
    repeatTimer = setTimeout(repeatKey, repeatMs);
    onRepeat();
  }

  function stopRepeat(): void {
    clearTimeout(repeatTimer);
    clearTimeout(limitTimer);
  }

  return stopRepeat;
}
