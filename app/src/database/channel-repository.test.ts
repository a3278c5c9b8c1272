import { openPreparedSqlite } from '../../../test/support/database/prepared-sqlite';
import { buildChannel } from '../../../test/support/domain/record-builders';
import { listChannels, replaceChannels, updateLaunchedAt } from './channel-repository';

const STORED_CHANNELS = [buildChannel('12'), buildChannel('13')];
const OTHER_PLAYER_CHANNELS = [buildChannel('12', { playerId: 'player-2' })];

let database;

beforeEach(async () => {
  database = await openPreparedSqlite(['player-1', 'player-2']);
  replaceChannels(database, 'player-1', STORED_CHANNELS);
  replaceChannels(database, 'player-2', OTHER_PLAYER_CHANNELS);
});

function buildChannels(channelCount) {
  return Array.from({ length: channelCount }, (_, index) => buildChannel(String(index)));
}

test('replaces the list and keeps the given order', () => {
  const channels = [buildChannel('837'), buildChannel('tvinput.hdmi1'), buildChannel('12')];

  replaceChannels(database, 'player-1', channels);

  expect(listChannels(database, 'player-1')).toEqual(channels);
});

// One INSERT of 5,001 rows would exceed SQLite's limit of 32,766 bound parameters.
test.each([0, 500, 5001])('stores a list of %i channels', (channelCount) => {
  const channels = buildChannels(channelCount);

  replaceChannels(database, 'player-1', channels);

  expect(listChannels(database, 'player-1')).toEqual(channels);
});

test("keeps another player's list", () => {
  replaceChannels(database, 'player-1', []);

  expect(listChannels(database, 'player-2')).toEqual(OTHER_PLAYER_CHANNELS);
});

test('keeps the old list when the second batch of a replacement fails', () => {
  const channelsWithDuplicate = [...buildChannels(600), buildChannel('0')];

  expect(() => replaceChannels(database, 'player-1', channelsWithDuplicate)).toThrow('UNIQUE');

  expect(listChannels(database, 'player-1')).toEqual(STORED_CHANNELS);
});

test('sets launchedAt on one channel of one player', () => {
  updateLaunchedAt(database, buildChannel('12'), '2026-02-01T00:00:00.000Z');

  expect(listChannels(database, 'player-1')).toMatchObject([
    { channelId: '12', launchedAt: '2026-02-01T00:00:00.000Z' },
    { channelId: '13', launchedAt: null },
  ]);
  expect(listChannels(database, 'player-2')).toMatchObject([{ channelId: '12', launchedAt: null }]);
});
