import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import path from 'node:path';
import { Client } from 'pg';

import { DATABASE_TIMEOUT_MS } from './open-database';

/** Applies pending migrations. Instances that start together run them one at a time. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
  });
  await client.connect();
  try {
    // drizzle's migrator takes no lock. This one is released when the connection closes.
    await client.query(`select pg_advisory_lock(hashtext('swipe-remote-migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    await client.end();
  }
}
