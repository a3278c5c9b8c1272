import type { Direction } from '@swipe-remote/app/src/domain/keys';
import { screen } from '@testing-library/react-native';

import { advanceTime, runUntilIdle } from './app-time';
import { createTouchDispatcher, isMounted } from './touch-responder';

const SWIPE_DISTANCE_DP = 60;
const FINGER_SPACING_DP = 50;

const SWIPE_OFFSETS: Record<Direction, [number, number]> = {
  Up: [0, -SWIPE_DISTANCE_DP],
  Down: [0, SWIPE_DISTANCE_DP],
  Left: [-SWIPE_DISTANCE_DP, 0],
  Right: [SWIPE_DISTANCE_DP, 0],
};

interface TouchOrigin {
  x?: number;
  y?: number;
  /** The touched view, such as a button. Defaults to the visible gesture surface. */
  target?: unknown;
}

/** Puts one finger down and returns the controls of that gesture. No step advances the clock. */
export async function startTouch({
  x = 200,
  y = 400,
  target = screen.getByTestId('gesture-surface'),
}: TouchOrigin = {}) {
  const { getTouches, dispatchStart, dispatchMove, dispatchEnd, dispatchCancel } =
    createTouchDispatcher(target);
  await runUntilIdle(() => dispatchStart({ identifier: 0, pageX: x, pageY: y }));

  /** As on a phone, the rest of a touch is lost when its target unmounts. */
  async function deliverEvent(dispatchEvent: () => void): Promise<void> {
    if (isMounted(target)) await runUntilIdle(dispatchEvent);
  }

  function moveBy(deltaX: number, deltaY: number): Promise<void> {
    const movedTouches = getTouches().map(({ identifier, pageX, pageY }) => ({
      identifier,
      pageX: pageX + deltaX,
      pageY: pageY + deltaY,
    }));
    return deliverEvent(() => dispatchMove(movedTouches));
  }

  return {
    /** Moves every finger that is down. */
    moveBy,
    moveInDirection: (direction: Direction) => moveBy(...SWIPE_OFFSETS[direction]),
    addSecondFinger: () =>
      deliverEvent(() => dispatchStart({ identifier: 1, pageX: x + FINGER_SPACING_DP, pageY: y })),
    liftFirstFinger: () => deliverEvent(() => dispatchEnd(getTouches().slice(0, 1))),
    liftSecondFinger: () => deliverEvent(() => dispatchEnd(getTouches().slice(1))),
    /** Lifts the first finger at a position that no move event has reported. */
    endTouchAt: (pageX: number, pageY: number) =>
      deliverEvent(() => dispatchEnd([{ identifier: 0, pageX, pageY }])),
    /** Lifts every finger that is down. */
    endTouch: () => deliverEvent(() => dispatchEnd(getTouches())),
    cancelTouch: () => deliverEvent(dispatchCancel),
  };
}

export async function performTap(origin?: TouchOrigin): Promise<void> {
  const touch = await startTouch(origin);
  await touch.endTouch();
}

export async function performSwipe(direction: Direction, origin?: TouchOrigin): Promise<void> {
  const touch = await startTouch(origin);
  await touch.moveInDirection(direction);
  await touch.endTouch();
}

export async function performSwipeAndHold(direction: Direction, holdMs: number): Promise<void> {
  const touch = await startTouch();
  await touch.moveInDirection(direction);
  await advanceTime(holdMs);
  await touch.endTouch();
}

export async function performTwoFingerTap(): Promise<void> {
  const touch = await startTouch();
  await touch.addSecondFinger();
  await touch.endTouch();
}

export async function performTwoFingerSwipe(direction: Direction): Promise<void> {
  const touch = await startTouch();
  await touch.addSecondFinger();
  await touch.moveInDirection(direction);
  await touch.endTouch();
}
