import { type AppState, DEFAULT_APP_STATE } from '../domain/app-state';
import type { Database } from './database';
import { appStateTable } from './schema';

export function getOrCreateAppState(database: Database): AppState {
  const [storedAppState] = database.select().from(appStateTable).all();
  if (storedAppState) return storedAppState;

  database.insert(appStateTable).values(DEFAULT_APP_STATE).run();
  return DEFAULT_APP_STATE;
}

export function updateAppState(database: Database, changes: Partial<AppState>): void {
  database.update(appStateTable).set(changes).run();
}
