import { buildChannel } from '../../../test/support/domain/record-builders';
import { filterChannels, getInitials, getRecentChannels, isCacheFresh } from './channel';

describe('isCacheFresh', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    [false, '2026-01-15T11:59:59.999Z'],
    [true, '2026-01-15T12:00:00.000Z'],
    [true, '2026-01-16T11:59:59.999Z'],
    [false, '2026-01-16T12:00:00.000Z'],
  ])('returns %s at %s for a list fetched at noon on 15 January', (expected, now) => {
    jest.useFakeTimers({ now: Date.parse(now) });
    const channels = [buildChannel('1', { fetchedAt: '2026-01-15T12:00:00.000Z' })];

    expect(isCacheFresh(channels)).toBe(expected);
  });

  test('returns false for an empty list', () => {
    expect(isCacheFresh([])).toBe(false);
  });
});

describe('getRecentChannels', () => {
  test('returns the three latest launches, newest first', () => {
    const channels = Object.freeze([
      buildChannel('a', { launchedAt: '2026-01-12T12:00:00.000Z' }),
      buildChannel('b', { launchedAt: '2026-01-11T12:00:00.000Z' }),
      buildChannel('c', { launchedAt: '2026-01-14T12:00:00.000Z' }),
      buildChannel('d', { launchedAt: '2026-01-13T12:00:00.000Z' }),
    ]);

    expect(getRecentChannels(channels).map(({ channelId }) => channelId)).toEqual(['c', 'd', 'a']);
  });

  test('omits a channel that was never launched', () => {
    expect(getRecentChannels([buildChannel('a', { launchedAt: null })])).toEqual([]);
  });
});

describe('filterChannels', () => {
  const channels = [
    'Télé-Québec',
    'Kids’ Corner',
    'Movies+',
    'Movies (Free) 24/7',
    'R&B Radio',
    'Cinema® Anytime',
    'Arcade™ TV',
    'Новости',
  ].map((name) => buildChannel(name, { name }));

  test.each([
    ['OVIE', ['Movies+', 'Movies (Free) 24/7']],
    [' tele quebec ', ['Télé-Québec']],
    ['cinéma', ['Cinema® Anytime']],
    ["kids' corner", ['Kids’ Corner']],
    ['movies free 24-7', ['Movies (Free) 24/7']],
    ['rb radio', ['R&B Radio']],
    ['cinema anytime', ['Cinema® Anytime']],
    ['arcade tv', ['Arcade™ TV']],
    ['movies+', ['Movies+']],
    ['нов', ['Новости']],
    ['weather', []],
  ])('matches %j to %j', (query, expectedNames) => {
    expect(filterChannels(channels, query).map(({ name }) => name)).toEqual(expectedNames);
  });

  test('returns every channel in order for a blank query', () => {
    expect(filterChannels(channels, ' ')).toEqual(channels);
  });
});

describe('getInitials', () => {
  test.each([
    ['News', 'N'],
    [' the movie channel', 'TM'],
    ['R&B', 'RB'],
    ['Sci-Fi', 'SF'],
    ['HDMI 1', 'H1'],
    ['Chef’s Table', 'CT'],
    ['Cinema – Free Movies', 'CF'],
    ['News | Live', 'NL'],
    ['Player (Beta)', 'PB'],
    ['🎬 émissions', '🎬É'],
    ['', ''],
  ])('abbreviates %j as %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
