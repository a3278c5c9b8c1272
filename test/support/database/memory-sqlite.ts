import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { registerCleanup } from '../cleanup';

/** Opens an empty in-memory SQLite database for the duration of the current test. */
export async function openMemorySqlite() {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database();
  registerCleanup(() => connection.close());

  const writeQueries: string[] = [];
  function logQuery(query: string): void {
    if (/^(insert|update|delete)/i.test(query)) writeQueries.push(query);
  }

  return {
    database: drizzle(connection, { logger: { logQuery } }),
    writeQueries,
    /** While read-only, SQLite fails every write and still serves reads. */
    setReadOnly: (isReadOnly: boolean) => void connection.run(`PRAGMA query_only = ${isReadOnly}`),
  };
}
