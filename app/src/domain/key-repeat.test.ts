import { startKeyRepeat } from './key-repeat';

const TIMING = { delayMs: 400, repeatMs: 100 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [0, 399],
  [1, 400],
  [1, 499],
  [2, 500],
  [595, 59_899],
  [596, 59_900],
  [596, 120_000],
])('reaches a repeat count of %i after %i ms', (expectedCount, holdMs) => {
  const onRepeat = jest.fn();
  startKeyRepeat(TIMING, onRepeat);

  jest.advanceTimersByTime(holdMs);

  expect(onRepeat).toHaveBeenCalledTimes(expectedCount);
});

test('leaves no timer at the 60 s limit', () => {
  startKeyRepeat(TIMING, jest.fn());

  jest.advanceTimersByTime(60_000);

  expect(jest.getTimerCount()).toBe(0);
});

test.each([0, 450])('leaves no timer when stopped after %i ms', (holdMs) => {
  const stopRepeat = startKeyRepeat(TIMING, jest.fn());
  jest.advanceTimersByTime(holdMs);

  stopRepeat();

  expect(jest.getTimerCount()).toBe(0);
});

test('leaves no timer when onRepeat stops the repeat', () => {
  const stopRepeat = startKeyRepeat(TIMING, () => stopRepeat());

  jest.advanceTimersByTime(400);

  expect(jest.getTimerCount()).toBe(0);
});
