import { prepareDatabase } from '@swipe-remote/app/src/database/database';
import { upsertPlayer } from '@swipe-remote/app/src/database/player-repository';
import { openMemorySqlite } from './memory-sqlite';
import { buildPlayer } from '../domain/record-builders';

/** Opens a migrated in-memory database that holds one player for each of `playerIds`. */
export async function openPreparedSqlite(playerIds: string[] = []) {
  const { database } = await openMemorySqlite();
  await prepareDatabase(database);
  for (const playerId of playerIds) upsertPlayer(database, buildPlayer(playerId));
  return database;
}
