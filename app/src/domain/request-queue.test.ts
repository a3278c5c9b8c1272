import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { createRequestQueue } from './request-queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSender(latencyMs, response?) {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, latencyMs, response)));
}

test('sends synchronously with a 1500 ms timeout when no request is pending', async () => {
  const queue = createRequestQueue();
  const sendRequest = createSender(20);
  await queue.enqueueRequest(() => Promise.resolve());

  queue.enqueueRequest(sendRequest);

  expect(sendRequest.mock.calls).toEqual([[1500]]);
});

test.each([
  { latencyMs: 40, elapsedMs: 39, timeoutsMs: [] },
  { latencyMs: 40, elapsedMs: 40, timeoutsMs: [1460] },
  { latencyMs: 1500, elapsedMs: 149, timeoutsMs: [] },
  { latencyMs: 1500, elapsedMs: 150, timeoutsMs: [1350] },
  { latencyMs: 1500, elapsedMs: 2000, timeoutsMs: [1350] },
])(
  'has sent with timeouts $timeoutsMs after $elapsedMs ms behind a $latencyMs ms request',
  async ({ latencyMs, elapsedMs, timeoutsMs }) => {
    const queue = createRequestQueue();
    const sendRequest = createSender(20);
    queue.enqueueRequest(createSender(latencyMs));

    queue.enqueueRequest(sendRequest);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(sendRequest.mock.calls.flat()).toEqual(timeoutsMs);
  },
);

test('resolves each request with its own response when responses arrive out of order', async () => {
  const queue = createRequestQueue();

  const responses = Promise.all([
    queue.enqueueRequest(createSender(1000, 'first')),
    queue.enqueueRequest(createSender(10, 'second')),
  ]);
  await jest.runAllTimersAsync();

  expect(await responses).toEqual(['first', 'second']);
});

test.each([
  [2, 99],
  [1, 100],
  [0, 200],
])('counts %i of two 100 ms requests as pending after %i ms', async (expectedCount, elapsedMs) => {
  const queue = createRequestQueue();
  queue.enqueueRequest(createSender(100));
  queue.enqueueRequest(createSender(100));

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(queue.getPendingCount()).toBe(expectedCount);
});

test('reports a rejection only to the caller of the rejected request', async () => {
  const queue = createRequestQueue();
  const error = new Error('sendRequest failed');

  const results = Promise.allSettled([
    queue.enqueueRequest(() => Promise.reject(error)),
    queue.enqueueRequest(() => Promise.resolve('second')),
  ]);
  // Yields to the event loop, so that an unhandled rejection fails this test.
  await jest.runAllTimersAsync();

  expect(await results).toEqual([
    { status: 'rejected', reason: error },
    { status: 'fulfilled', value: 'second' },
  ]);
});

describe('any sequence of requests', () => {
  const propertyOptions = { ...PROPERTY_OPTIONS, numRuns: 50 };
  const schedules = fc.array(fc.record({ latencyMs: fc.nat(400), intervalMs: fc.nat(200) }));

  /** Returns the requests in the order in which the queue sent them. */
  async function runSchedule(schedule) {
    const queue = createRequestQueue();
    const sentRequests = [];
    for (const [index, { latencyMs, intervalMs }] of schedule.entries()) {
      const enqueuedAt = Date.now();
      queue.enqueueRequest(() => {
        sentRequests.push({ index, delayMs: Date.now() - enqueuedAt });
        return createSender(latencyMs)();
      });
      await jest.advanceTimersByTimeAsync(intervalMs);
    }
    await jest.runAllTimersAsync();
    return sentRequests;
  }

  test('is sent in order', async () => {
    const property = fc.asyncProperty(schedules, async (schedule) => {
      const sentRequests = await runSchedule(schedule);

      expect(sentRequests.map(({ index }) => index)).toEqual([...schedule.keys()]);
    });

    await fc.assert(property, propertyOptions);
  });

  test('delays no request by more than 150 ms', async () => {
    const property = fc.asyncProperty(schedules, async (schedule) => {
      const sentRequests = await runSchedule(schedule);

      expect(sentRequests.filter(({ delayMs }) => delayMs > 150)).toEqual([]);
    });

    await fc.assert(property, propertyOptions);
  });
});
