import { openPreparedSqlite } from '../../../test/support/database/prepared-sqlite';
import { buildChannel, buildPlayer } from '../../../test/support/domain/record-builders';
import { getOrCreateAppState, updateAppState } from './app-state-repository';
import { listChannels, replaceChannels } from './channel-repository';
import { deletePlayer, listPlayers, upsertPlayer } from './player-repository';

test('lists players by createdAt, oldest first', async () => {
  const database = await openPreparedSqlite();
  const newerPlayer = buildPlayer('player-1', { createdAt: '2026-02-01T00:00:00.000Z' });
  const olderPlayer = buildPlayer('player-2', { createdAt: '2026-01-01T00:00:00.000Z' });

  upsertPlayer(database, newerPlayer);
  upsertPlayer(database, olderPlayer);

  expect(listPlayers(database)).toEqual([olderPlayer, newerPlayer]);
});

test('updates the player with the same id without making a copy', async () => {
  const database = await openPreparedSqlite(['player-1']);
  const updatedPlayer = buildPlayer('player-1', {
    name: `Kids' 55" 📺`,
    ip: '127.0.0.2',
    macAddress: '02:00:00:00:00:01',
    lastSeenAt: '2026-02-01T00:00:00.000Z',
  });

  upsertPlayer(database, updatedPlayer);

  expect(listPlayers(database)).toEqual([updatedPlayer]);
});

test('keeps the channels of an updated player', async () => {
  const database = await openPreparedSqlite(['player-1']);
  replaceChannels(database, 'player-1', [buildChannel('12')]);

  upsertPlayer(database, buildPlayer('player-1', { ip: '127.0.0.2' }));

  expect(listChannels(database, 'player-1')).toEqual([buildChannel('12')]);
});

test('rejects a second player with the same serial', async () => {
  const database = await openPreparedSqlite();
  upsertPlayer(database, buildPlayer('player-1', { serial: 'X1' }));

  expect(() => upsertPlayer(database, buildPlayer('player-2', { serial: 'X1' }))).toThrow('UNIQUE');
});

test('deletes only the given player', async () => {
  const database = await openPreparedSqlite(['player-1', 'player-2']);

  deletePlayer(database, 'player-1');

  expect(listPlayers(database)).toEqual([buildPlayer('player-2')]);
});

test.each([
  ['player-1', 0],
  ['player-2', 1],
])('deleting %s leaves player-1 with a channel count of %i', async (playerId, expectedCount) => {
  const database = await openPreparedSqlite(['player-1', 'player-2']);
  replaceChannels(database, 'player-1', [buildChannel('12')]);

  deletePlayer(database, playerId);

  expect(listChannels(database, 'player-1')).toHaveLength(expectedCount);
});

test.each([
  ['player-1', null],
  ['player-2', 'player-1'],
])('deleting %s while player-1 is active leaves activePlayerId %s', async (playerId, expected) => {
  const database = await openPreparedSqlite(['player-1', 'player-2']);
  getOrCreateAppState(database);
  updateAppState(database, { activePlayerId: 'player-1', repeatMs: 200 });

  deletePlayer(database, playerId);

  expect(getOrCreateAppState(database)).toMatchObject({ activePlayerId: expected, repeatMs: 200 });
});
