import type { Database } from '../database/database';
import type { Services } from '../domain/services';
import type { StoreState } from './store-state';
import type { Toaster } from './toaster';

/** What the actions of every feature work with. */
export interface ActionContext {
  services: Services;
  database: Database;
  toaster: Toaster;
  getState: () => StoreState;
  setState: (changes: Partial<StoreState>) => void;
}
