import type { Direction } from './keys';

export const SWIPE_THRESHOLD_DP = 40;

const MIN_DIAGONAL_DEGREES = 30;
const MAX_DIAGONAL_DEGREES = 60;

export interface Point {
  x: number;
  y: number;
}

export function getDistance(origin: Point, position: Point): number {
  return Math.hypot(position.x - origin.x, position.y - origin.y);
}

export function hasReachedSwipeThreshold(origin: Point, position: Point): boolean {
  return getDistance(origin, position) >= SWIPE_THRESHOLD_DP;
}

/** Returns the direction of the dominant axis, or null from 30° to 60°, bounds included. */
export function getDirection(origin: Point, position: Point): Direction | null {
  const deltaX = position.x - origin.x;
  const deltaY = position.y - origin.y;
  const radians = Math.atan2(Math.abs(deltaY), Math.abs(deltaX));
  // Rounded so that floating-point error cannot move an angle across a bound.
  const degrees = Number(((radians * 180) / Math.PI).toFixed(6));

  if (degrees < MIN_DIAGONAL_DEGREES) return deltaX > 0 ? 'Right' : 'Left';
  if (degrees > MAX_DIAGONAL_DEGREES) return deltaY > 0 ? 'Down' : 'Up';
  return null;
}
