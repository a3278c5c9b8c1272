import { createGestureRecognizer } from '@swipe-remote/app/src/domain/gesture-recognizer';
import type { KeyCommand } from '@swipe-remote/app/src/domain/keys';

/** Creates a gesture recognizer that records its keys and overlay events. */
export function createTestRecognizer({ repeatMs = 150 } = {}) {
  const sentKeys: string[] = [];
  const overlayEvents: string[] = [];
  const onCommand = jest.fn(({ key }: KeyCommand) => void sentKeys.push(key));
  const onOverlayOpen = jest.fn(() => overlayEvents.push('open'));
  const recognizer = createGestureRecognizer({
    getRepeatMs: () => repeatMs,
    onCommand,
    onOverlayOpen,
    onOverlayClose: () => overlayEvents.push('close'),
  });
  return { recognizer, sentKeys, overlayEvents, onCommand, onOverlayOpen };
}
