import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Channel } from '../domain/channel';
import type { Database } from './database';
import { channelTable } from './schema';

// Keeps each INSERT far below SQLite's limit of 32,766 bound parameters.
const INSERT_BATCH_SIZE = 500;

export function listChannels(database: Database, playerId: string): Channel[] {
  const { sortIndex, ...channelColumns } = getTableColumns(channelTable);
  return database
    .select(channelColumns)
    .from(channelTable)
    .where(eq(channelTable.playerId, playerId))
    .orderBy(sortIndex)
    .all();
}

/** Replaces the player's list in one transaction, keeping the order of `channels`. */
export function replaceChannels(
  database: Database,
  playerId: string,
  channels: readonly Channel[],
): void {
  const rows = channels.map((channel, sortIndex) => ({ ...channel, sortIndex }));
  database.transaction((transaction) => {
    transaction.delete(channelTable).where(eq(channelTable.playerId, playerId)).run();
    for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
      const batch = rows.slice(index, index + INSERT_BATCH_SIZE);
      transaction.insert(channelTable).values(batch).run();
    }
  });
}

export function updateLaunchedAt(database: Database, channel: Channel, launchedAt: string): void {
  const { playerId, channelId } = channel;
  database
    .update(channelTable)
    .set({ launchedAt })
    .where(and(eq(channelTable.playerId, playerId), eq(channelTable.channelId, channelId)))
    .run();
}
