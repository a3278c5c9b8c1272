import { useState } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../../components/theme';
import { LONG_PRESS_MS } from '../../domain/gesture-recognizer';
import type { Direction, RemoteKey } from '../../domain/keys';
import {
  getDirection,
  getDistance,
  hasReachedSwipeThreshold,
  type Point,
} from '../../domain/swipe-geometry';
import type { TouchListener } from '../../domain/touch-listener';

const KEY_HIGHLIGHT_MS = 600;
const AIM_THRESHOLD_DP = 10;
const ZERO_POINT: Point = { x: 0, y: 0 };

/** The shared values that draw a touch, so that a moving finger renders nothing in React. */
export interface TouchMotion {
  /** The page position of the card's top left corner. */
  cardOffset: SharedValue<Point>;
  /** The first finger, in page coordinates. */
  finger: SharedValue<{ origin: Point; position: Point }>;
  fingerOpacity: SharedValue<number>;
  /** The direction that the finger is heading in. */
  aimedDirection: SharedValue<Direction | null>;
  longPressProgress: SharedValue<number>;
  rippleProgress: SharedValue<number>;
  keyHighlightOpacity: SharedValue<number>;
}

export function useTouchMotion(): TouchMotion {
  const cardOffset = useSharedValue(ZERO_POINT);
  const finger = useSharedValue({ origin: ZERO_POINT, position: ZERO_POINT });
  const fingerOpacity = useSharedValue(0);
  const aimedDirection = useSharedValue<Direction | null>(null);
  const longPressProgress = useSharedValue(0);
  const rippleProgress = useSharedValue(1);
  const keyHighlightOpacity = useSharedValue(0);
  const [motion] = useState({
    cardOffset,
    finger,
    fingerOpacity,
    aimedDirection,
    longPressProgress,
    rippleProgress,
    keyHighlightOpacity,
  });
  return motion;
}

interface TouchAnimator extends TouchListener {
  animateKey: (key: RemoteKey) => void;
  resetOrigin: (origin: Point) => void;
}

export function createTouchAnimator(motion: TouchMotion): TouchAnimator {
  let trackedFingerId: number | undefined;
  let origin = ZERO_POINT;

  function resetOrigin(position: Point): void {
    origin = position;
    motion.finger.set({ origin, position });
    motion.aimedDirection.set(null);
    motion.longPressProgress.set(0);
  }

  function startTouch(position: Point, fingerId?: number): void {
    trackedFingerId = fingerId;
    resetOrigin(position);
    motion.rippleProgress.set(1);
    motion.fingerOpacity.set(withTiming(1, { duration: durationsMs.fast }));
    motion.longPressProgress.set(withTiming(1, { duration: LONG_PRESS_MS, easing: Easing.linear }));
  }

  function moveTouch(position: Point, fingerId?: number): void {
    if (fingerId !== trackedFingerId) return;
    const isAiming = getDistance(origin, position) >= AIM_THRESHOLD_DP;
    motion.finger.set({ origin, position });
    motion.aimedDirection.set(isAiming ? getDirection(origin, position) : null);
    if (hasReachedSwipeThreshold(origin, position)) motion.longPressProgress.set(0);
  }

  function hideFinger(): void {
    motion.longPressProgress.set(0);
    motion.fingerOpacity.set(withTiming(0, { duration: durationsMs.normal }));
  }

  function animateKey(key: RemoteKey): void {
    motion.keyHighlightOpacity.set(1);
    // Reduce Motion would skip the delay, and hide the key's name before it can be read.
    const fadeOut = withTiming(0, {
      duration: durationsMs.normal,
      reduceMotion: ReduceMotion.System,
    });
    motion.keyHighlightOpacity.set(withDelay(KEY_HIGHLIGHT_MS, fadeOut, ReduceMotion.Never));

    if (key !== 'Select' && key !== 'Play') return;
    motion.rippleProgress.set(0);
    motion.rippleProgress.set(
      withTiming(1, { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) }),
    );
  }

  return {
    startTouch,
    addFinger: () => motion.longPressProgress.set(0),
    moveTouch,
    removeFinger: (fingerId) => {
      if (fingerId === trackedFingerId) hideFinger();
    },
    endTouch: hideFinger,
    cancelTouch: hideFinger,
    animateKey,
    resetOrigin,
  };
}
