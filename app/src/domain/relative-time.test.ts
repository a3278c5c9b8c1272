import { formatRelativeTime } from './relative-time';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-01-15T12:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2026-01-15T11:59:00.001Z', 'just now'],
  ['2026-01-15T11:59:00.000Z', '1 minute ago'],
  ['2026-01-15T11:01:00.000Z', '59 minutes ago'],
  ['2026-01-15T11:00:00.000Z', '1 hour ago'],
  ['2026-01-13T12:00:00.000Z', '2 days ago'],
  ['2025-01-15T12:00:00.000Z', '1 year ago'],
])('formats %s as %j', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp)).toBe(expected);
});

test('formats a future timestamp as "just now"', () => {
  expect(formatRelativeTime('2026-01-16T12:00:00.000Z')).toBe('just now');
});
