import { REPEAT_DELAY_MS, startKeyRepeat } from './key-repeat';
import { type Direction, isRepeatableKey, type KeyCommand, type RemoteKey } from './keys';
import { getDirection, hasReachedSwipeThreshold, type Point } from './swipe-geometry';
import type { TouchListener } from './touch-listener';

export const LONG_PRESS_MS = 500;

type Layer = 'primary' | 'secondary' | 'twoFinger';

export const SWIPE_KEYS: Record<Layer, Record<Direction, RemoteKey>> = {
  primary: { Up: 'Up', Down: 'Down', Left: 'Left', Right: 'Right' },
  secondary: { Up: 'InstantReplay', Down: 'Home', Left: 'Back', Right: 'Info' },
  twoFinger: { Up: 'VolumeUp', Down: 'VolumeDown', Left: 'Rev', Right: 'Fwd' },
};

interface Gesture {
  layer: Layer;
  fingers: Map<number, { origin: Point; position: Point }>;
  /**
   * `tap`: under both thresholds. `swipe`: only a swipe can still send a key.
   * `sent`: the key has been sent.
   */
  phase: 'tap' | 'swipe' | 'sent';
}

export interface GestureRecognizerOptions {
  getRepeatMs: () => number;
  onCommand: (command: KeyCommand) => void;
  /** `origin` is the point from which the overlay's swipe is measured. */
  onOverlayOpen: (origin: Point) => void;
  onOverlayClose: () => void;
}

/** A state machine from touches to keys. After `cancelTouch`, only `startTouch` has an effect. */
export function createGestureRecognizer(options: GestureRecognizerOptions): TouchListener {
  let gesture: Gesture | null = null;
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let stopRepeat: (() => void) | undefined;

  function startTouch(position: Point, fingerId = 0): void {
    cancelTouch();
    const fingers = new Map([[fingerId, { origin: position, position }]]);
    gesture = { layer: 'primary', fingers, phase: 'tap' };
    longPressTimer = setTimeout(handleLongPress, LONG_PRESS_MS);
  }

  function handleLongPress(): void {
    if (gesture?.phase !== 'tap') return;
    gesture.phase = 'swipe';

    const [finger] = gesture.fingers.values();
    if (gesture.layer !== 'primary' || !finger) return;
    gesture.layer = 'secondary';
    finger.origin = finger.position;
    options.onOverlayOpen(finger.origin);
  }

  function addFinger(position: Point, fingerId: number): void {
    if (!gesture || gesture.phase === 'sent' || gesture.layer === 'secondary') return;

    if (gesture.layer === 'twoFinger') {
      // A third contact is usually a palm.
      cancelTouch();
      return;
    }
    gesture.layer = 'twoFinger';
    gesture.fingers.set(fingerId, { origin: position, position });
  }

  function moveTouch(position: Point, fingerId = 0): void {
    const finger = gesture?.fingers.get(fingerId);
    if (!gesture || !finger || gesture.phase === 'sent') return;

    finger.position = position;
    if (!hasReachedSwipeThreshold(finger.origin, position)) return;

    const direction = getDirection(finger.origin, position);
    gesture.phase = direction ? 'sent' : 'swipe';
    if (!direction) return;

    const { layer } = gesture;
    sendSwipeKey(SWIPE_KEYS[layer][direction]);
    if (layer === 'secondary') options.onOverlayClose();
  }

  function sendSwipeKey(key: RemoteKey): void {
    // Started first, so that an `onCommand` that cancels the touch also stops the repeat.
    if (isRepeatableKey(key)) {
      const timing = { delayMs: REPEAT_DELAY_MS, repeatMs: options.getRepeatMs() };
      stopRepeat = startKeyRepeat(timing, () => options.onCommand({ key, isRepeat: true }));
    }
    options.onCommand({ key, isRepeat: false });
  }

  function removeFinger(fingerId: number): void {
    const wasTracked = gesture?.fingers.delete(fingerId);
    if (!wasTracked) return;

    stopRepeat?.();
    // An ignored finger may stay down and delay `endTouch`, but it cannot operate the overlay.
    if (gesture?.layer === 'secondary') cancelTouch();
  }

  function endTouch(): void {
    if (gesture?.phase === 'tap') {
      const key = gesture.layer === 'twoFinger' ? 'Play' : 'Select';
      options.onCommand({ key, isRepeat: false });
    }
    cancelTouch();
  }

  function cancelTouch(): void {
    clearTimeout(longPressTimer);
    stopRepeat?.();
    if (gesture?.layer === 'secondary' && gesture.phase !== 'sent') options.onOverlayClose();
    gesture = null;
  }

  return { startTouch, addFinger, moveTouch, removeFinger, endTouch, cancelTouch };
}
