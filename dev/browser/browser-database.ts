import type { Database, OpenDatabase } from '@swipe-remote/app/src/database/database';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { seedDatabase } from '../fakes/database-seed';
import type { Scenario } from './scenarios';

const STORAGE_KEY = 'swipe-remote.db';

/** Opens the database that is kept in localStorage, and saves it after each write. */
export async function openPersistentDatabase(): Promise<Database> {
  const binaryText = atob(localStorage.getItem(STORAGE_KEY) ?? '');
  const sqlite = await openSqlite(Uint8Array.from(binaryText, (byte) => byte.charCodeAt(0)));
  let isSaveScheduled = false;

  // Transactions are synchronous, so none is open when the microtask runs.
  function scheduleSave(query: string): void {
    if (isSaveScheduled || /^select/i.test(query)) return;
    isSaveScheduled = true;
    queueMicrotask(() => {
      isSaveScheduled = false;
      saveDatabase(sqlite);
    });
  }

  return drizzle(sqlite, { logger: { logQuery: scheduleSave } });
}

/** A scenario's database is in memory only, so a reload returns to its starting state. */
export function createScenarioDatabaseOpener(scenario: Scenario): OpenDatabase {
  let attemptCount = 0;
  return async () => {
    attemptCount += 1;
    if (scenario.hasStartupFailure && attemptCount === 1) {
      throw new Error('Simulated failure to open the database');
    }
    const database = drizzle(await openSqlite());
    await seedDatabase(database, scenario);
    return database;
  };
}

async function openSqlite(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return new sqlJs.Database(fileBytes);
}

/** `export()` reopens the connection, which resets `PRAGMA foreign_keys`. */
function saveDatabase(sqlite: SqlJsDatabase): void {
  const foreignKeysFlag = Number(sqlite.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0]);
  const fileBytes = sqlite.export();
  sqlite.run(`PRAGMA foreign_keys = ${foreignKeysFlag}`);

  const binaryText = Array.from(fileBytes, (byte) => String.fromCharCode(byte)).join('');
  localStorage.setItem(STORAGE_KEY, btoa(binaryText));
}
