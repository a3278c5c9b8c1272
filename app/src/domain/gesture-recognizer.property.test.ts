import * as fc from 'fast-check';

import { createTestRecognizer } from '../../../test/support/domain/test-recognizer';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';

fc.configureGlobal({ ...PROPERTY_OPTIONS, beforeEach: () => jest.clearAllTimers() });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const CONTINUING_EVENTS = ['addFinger', 'moveTouch', 'removeFinger', 'advanceTime'];
const ENDING_EVENTS = ['endTouch', 'cancelTouch'];

function generateEvents(types) {
  const coordinate = fc.integer({ min: -60, max: 60 });
  const event = fc.record({
    type: fc.constantFrom(...types),
    position: fc.record({ x: coordinate, y: coordinate }),
    fingerId: fc.nat(2),
    durationMs: fc.constantFrom(1, 150, 400, 499, 500, 2000),
  });
  return fc.array(event, { maxLength: 30, size: 'max' });
}

function dispatchEvents(recognizer, events) {
  for (const { type, position, fingerId, durationMs } of events) {
    if (type === 'advanceTime') jest.advanceTimersByTime(durationMs);
    else if (type === 'removeFinger') recognizer.removeFinger(fingerId);
    else recognizer[type](position, fingerId);
  }
}

const anyEvents = generateEvents(['startTouch', ...CONTINUING_EVENTS, ...ENDING_EVENTS]);
const eventsWithoutStart = generateEvents([...CONTINUING_EVENTS, ...ENDING_EVENTS]);

describe.each(ENDING_EVENTS)('any touch sequence that ends with %s', (endingEvent) => {
  function runTouchSequence(events) {
    const context = createTestRecognizer();
    context.recognizer.startTouch({ x: 0, y: 0 });
    dispatchEvents(context.recognizer, [...events, { type: endingEvent }]);
    return context;
  }

  test('leaves no timer', () => {
    const property = fc.property(anyEvents, (events) => {
      runTouchSequence(events);

      expect(jest.getTimerCount()).toBe(0);
    });

    fc.assert(property);
  });

  test('sends no key until a new touch starts', () => {
    const property = fc.property(anyEvents, eventsWithoutStart, (events, laterEvents) => {
      const { recognizer, onCommand } = runTouchSequence(events);
      onCommand.mockClear();

      dispatchEvents(recognizer, laterEvents);
      jest.runAllTimers();

      expect(onCommand).not.toHaveBeenCalled();
    });

    fc.assert(property);
  });

  test('closes each overlay exactly once', () => {
    const property = fc.property(anyEvents, (events) => {
      const { overlayEvents } = runTouchSequence(events);

      expect(overlayEvents.join(' ')).toMatch(/^(open close ?)*$/);
    });

    fc.assert(property);
  });

  test('sends at most one key for one touch, apart from repeats', () => {
    const property = fc.property(generateEvents(CONTINUING_EVENTS), (events) => {
      const { onCommand } = runTouchSequence(events);

      const initialCalls = onCommand.mock.calls.filter(([command]) => !command.isRepeat);
      expect(initialCalls.length).toBeLessThanOrEqual(1);
    });

    fc.assert(property);
  });
});
