import type {
  GestureResponderEvent,
  GestureResponderHandlers,
  NativeTouchEvent,
} from 'react-native';

import { REPEAT_DELAY_MS } from '../../domain/key-repeat';
import { hasReachedSwipeThreshold, type Point } from '../../domain/swipe-geometry';
import type { TouchListener } from '../../domain/touch-listener';

interface Finger {
  id: number;
  position: Point;
}

/**
 * Translates React Native's responder events for `listeners`, which are called in order. A button
 * inside the view keeps its touch until the finger has moved far enough to be a swipe.
 */
export function createResponderHandlers(listeners: TouchListener[]): GestureResponderHandlers {
  /** Where each finger inside the view landed, including those on a button. */
  let touchDowns: Finger[] = [];
  let firstTouchDownAtMs = 0;
  /** The fingers that `listeners` currently know. */
  const reportedFingerIds = new Set<number>();

  function recordTouchDowns({ nativeEvent }: GestureResponderEvent): boolean {
    const newFingers = nativeEvent.changedTouches.map(getFinger);
    const currentFingers = nativeEvent.touches.map(getFinger);
    const heldFingers = touchDowns.filter(
      ({ id }) => findFinger(currentFingers, id) && !findFinger(newFingers, id),
    );
    if (heldFingers.length === 0) firstTouchDownAtMs = performance.now();
    touchDowns = [...heldFingers, ...newFingers];
    return false;
  }

  /** A held button may have sent its key, so a further finger starts no two-finger tap. */
  function isButtonHeld(): boolean {
    return touchDowns.length > 1 && performance.now() - firstTouchDownAtMs >= REPEAT_DELAY_MS;
  }

  /** Fabric releases the responder when any finger lifts, so the others can still be down. */
  function hasRemainingFinger({ nativeEvent }: GestureResponderEvent): boolean {
    const newFingers = nativeEvent.changedTouches.map(getFinger);
    return nativeEvent.touches
      .map(getFinger)
      .some(({ id }) => reportedFingerIds.has(id) && !findFinger(newFingers, id));
  }

  function hasStartedSwipe({ nativeEvent }: GestureResponderEvent): boolean {
    return nativeEvent.changedTouches.map(getFinger).some(({ id, position }) => {
      const touchDown = findFinger(touchDowns, id);
      return touchDown !== undefined && hasReachedSwipeThreshold(touchDown.position, position);
    });
  }

  function reportTouchDown({ id, position }: Finger): void {
    if (reportedFingerIds.has(id)) return;
    reportedFingerIds.add(id);
    for (const listener of listeners) {
      if (reportedFingerIds.size === 1) listener.startTouch(position, id);
      else listener.addFinger(position, id);
    }
  }

  function reportMoves({ nativeEvent }: GestureResponderEvent): void {
    for (const { id, position } of nativeEvent.changedTouches.map(getFinger)) {
      listeners.forEach((listener) => listener.moveTouch(position, id));
    }
  }

  return {
    onStartShouldSetResponderCapture: recordTouchDowns,
    onStartShouldSetResponder: (event) => !isButtonHeld() && !hasRemainingFinger(event),
    onMoveShouldSetResponderCapture: hasStartedSwipe,
    onResponderTerminationRequest: () => false,
    onResponderGrant: () => {
      reportedFingerIds.clear();
      touchDowns.forEach(reportTouchDown);
      touchDowns = [];
    },
    onResponderStart: ({ nativeEvent }) => {
      nativeEvent.changedTouches.map(getFinger).forEach(reportTouchDown);
    },
    onResponderMove: reportMoves,
    // Also fires for a cancelled touch, so the last finger is left to the two handlers below.
    onResponderEnd: ({ nativeEvent }) => {
      for (const { id } of nativeEvent.changedTouches.map(getFinger)) {
        reportedFingerIds.delete(id);
        if (nativeEvent.touches.length > 0)
          listeners.forEach((listener) => listener.removeFinger(id));
      }
    },
    onResponderRelease: (event) => {
      // iOS reports a finger's final position without a move event.
      reportMoves(event);
      listeners.forEach((listener) => listener.endTouch());
    },
    onResponderTerminate: () => listeners.forEach((listener) => listener.cancelTouch()),
  };
}

// Page coordinates are used because `locationX` is relative to whichever child was touched.
function getFinger({ identifier, pageX, pageY }: NativeTouchEvent): Finger {
  return { id: Number(identifier), position: { x: pageX, y: pageY } };
}

function findFinger(fingers: Finger[], fingerId: number): Finger | undefined {
  return fingers.find(({ id }) => id === fingerId);
}
