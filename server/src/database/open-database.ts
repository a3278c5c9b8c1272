import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

export const DATABASE_TIMEOUT_MS = 3000;

/** The pool connects on demand and replaces broken connections, so it outlives an outage. */
export function openDatabase(
  databaseUrl: string,
  onIdleConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  pool.on('error', onIdleConnectionError);
  return drizzle(pool);
}
