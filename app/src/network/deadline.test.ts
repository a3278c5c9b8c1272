import { installFakeClock } from '../../../test/support/network/fake-clock';
import { runWithDeadline, waitForAbort } from './deadline';

beforeEach(installFakeClock);

function startOperation(parentSignal?) {
  const operation = jest.fn(waitForAbort);
  void runWithDeadline(1000, parentSignal, operation);
  return operation.mock.calls[0][0];
}

test.each([
  [999, false],
  [1000, true],
])('after %i ms of a 1000 ms timeout, aborted is %s', (elapsedMs, expectedValue) => {
  const signal = startOperation();

  jest.advanceTimersByTime(elapsedMs);

  expect(signal.aborted).toBe(expectedValue);
});

test('aborts with the parent signal', () => {
  const parentController = new AbortController();
  const signal = startOperation(parentController.signal);

  parentController.abort();

  expect(signal.aborted).toBe(true);
});

test('starts aborted when the parent signal has already aborted', () => {
  expect(startOperation(AbortSignal.abort()).aborted).toBe(true);
});

test('leaves no timer after the operation completes', async () => {
  await runWithDeadline(1000, undefined, () => Promise.resolve());

  expect(jest.getTimerCount()).toBe(0);
});
