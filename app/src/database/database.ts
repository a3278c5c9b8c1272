import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations/migrations';

/** Any synchronous drizzle SQLite driver. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export type OpenDatabase = () => Promise<Database>;

/** Applies pending migrations and enables foreign keys, which SQLite disables by default. */
export async function prepareDatabase(database: Database): Promise<void> {
  // The migrator uses only the dialect and the session, which every synchronous driver has.
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment
  await migrate(database as ExpoSQLiteDatabase, migrations);
  // Enabled last, because a migration that rebuilds a table would cascade its deletes.
  database.run(sql`PRAGMA foreign_keys = ON`);
}
