import { eq } from 'drizzle-orm';

import type { Player } from '../domain/player';
import type { Database } from './database';
import { playerTable } from './schema';

export function listPlayers(database: Database): Player[] {
  return database.select().from(playerTable).orderBy(playerTable.createdAt).all();
}

export function upsertPlayer(database: Database, player: Player): void {
  database
    .insert(playerTable)
    .values(player)
    .onConflictDoUpdate({ target: playerTable.id, set: player })
    .run();
}

/** Foreign keys also delete the player's channels and clear a matching `activePlayerId`. */
export function deletePlayer(database: Database, playerId: string): void {
  database.delete(playerTable).where(eq(playerTable.id, playerId)).run();
}
