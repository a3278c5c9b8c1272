import { openMemorySqlite } from '../../../test/support/database/memory-sqlite';
import { openPreparedSqlite } from '../../../test/support/database/prepared-sqlite';
import { buildChannel, buildPlayer } from '../../../test/support/domain/record-builders';
import { getOrCreateAppState, updateAppState } from './app-state-repository';
import { listChannels, replaceChannels } from './channel-repository';
import { prepareDatabase } from './database';
import { getOrCreateEntitlement } from './entitlement-repository';
import { listPlayers } from './player-repository';

test('keeps the rows of every table when migrations are applied again', async () => {
  const database = await openPreparedSqlite(['player-1']);
  replaceChannels(database, 'player-1', [buildChannel('12')]);
  getOrCreateEntitlement(database, () => 'install-1');
  getOrCreateAppState(database);
  updateAppState(database, { activePlayerId: 'player-1' });

  await prepareDatabase(database);

  expect(listPlayers(database)).toEqual([buildPlayer('player-1')]);
  expect(listChannels(database, 'player-1')).toEqual([buildChannel('12')]);
  expect(getOrCreateEntitlement(database, () => 'install-2').installId).toBe('install-1');
  expect(getOrCreateAppState(database).activePlayerId).toBe('player-1');
});

test('applies migrations on a retry after a failed attempt', async () => {
  const { database, setReadOnly } = await openMemorySqlite();
  setReadOnly(true);
  await expect(prepareDatabase(database)).rejects.toThrow();
  setReadOnly(false);

  await prepareDatabase(database);

  expect(listPlayers(database)).toEqual([]);
});
