import { getDirection, hasReachedSwipeThreshold } from './swipe-geometry';

const ORIGIN = { x: 100, y: 200 };

/** Returns the point 80 dp from `ORIGIN`, at `degrees` clockwise from the positive x axis. */
function getPointAtAngle(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { x: ORIGIN.x + 80 * Math.cos(radians), y: ORIGIN.y + 80 * Math.sin(radians) };
}

test.each([
  ['Right', 29.9],
  ['Down', 60.1],
  ['Down', 119.9],
  ['Left', 150.1],
  ['Left', 209.9],
  ['Up', 240.1],
  ['Up', 299.9],
  ['Right', 330.1],
])('returns %s at %d degrees', (expectedDirection, degrees) => {
  expect(getDirection(ORIGIN, getPointAtAngle(degrees))).toBe(expectedDirection);
});

test.each([30, 45, 60, 120, 150, 210, 240, 300, 330])('returns null at %d degrees', (degrees) => {
  expect(getDirection(ORIGIN, getPointAtAngle(degrees))).toBeNull();
});

test.each([
  [{ x: 124, y: 232 }, true],
  [{ x: 124, y: 231.9 }, false],
])('measures the 40 dp threshold to %j in a straight line', (position, expected) => {
  expect(hasReachedSwipeThreshold(ORIGIN, position)).toBe(expected);
});
