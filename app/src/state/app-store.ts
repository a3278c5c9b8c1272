import { createStore, type StoreApi } from 'zustand';

import { getOrCreateAppState } from '../database/app-state-repository';
import type { Database } from '../database/database';
import { getOrCreateEntitlement } from '../database/entitlement-repository';
import { listPlayers } from '../database/player-repository';
import type { Services } from '../domain/services';
import type { ActionContext } from './action-context';
import { type ChannelActions, createChannelActions } from './channels/channel-actions';
import { createCommandRunner } from './commands/command-runner';
import { createKeyActions, type KeyActions } from './commands/key-actions';
import { createPowerActions, type PowerActions } from './commands/power-actions';
import { createConnectionTracker } from './connection/connection-tracker';
import { createStatusActions, type StatusActions } from './connection/status-actions';
import { createPlayerActions, type PlayerActions } from './players/player-actions';
import { createSearchActions, IDLE_SCAN, type SearchActions } from './players/search-actions';
import { createPurchaseActions, type PurchaseActions } from './purchase/purchase-actions';
import { createReviewActions, type ReviewActions } from './review/review-actions';
import { createSettingsActions, type SettingsActions } from './settings/settings-actions';
import type { StoreState } from './store-state';
import { createToaster, type Toaster } from './toaster';

export type Actions = ChannelActions &
  KeyActions &
  PlayerActions &
  SearchActions &
  PowerActions &
  PurchaseActions &
  ReviewActions &
  SettingsActions &
  StatusActions &
  Toaster;

export interface AppStore {
  store: StoreApi<StoreState>;
  actions: Actions;
  services: Services;
}

/** Reads all that the first render needs, so that no screen starts in a wrong state. */
export async function createAppStore(services: Services, database: Database): Promise<AppStore> {
  const initialState = await loadInitialState(services, database);
  const store = createStore<StoreState>(() => initialState);
  const toaster = createToaster(services.screenReader);
  const { getState, setState } = store;
  const actions = createActions({ services, database, toaster, getState, setState });
  return { store, actions, services };
}

async function loadInitialState(services: Services, database: Database): Promise<StoreState> {
  const [networkStatus, isScreenReaderOn] = await Promise.all([
    services.networkMonitor.getStatus(),
    services.screenReader.isEnabled(),
  ]);
  return {
    players: listPlayers(database),
    appState: getOrCreateAppState(database),
    entitlement: getOrCreateEntitlement(database, services.createUuid),
    connectionsByPlayerId: {},
    serialsByBaseUrl: {},
    channelListsByPlayerId: {},
    commandLog: [],
    wakingPlayerId: null,
    scan: IDLE_SCAN,
    purchase: { formattedPrice: null, isPolling: false, hasCheckFailed: false, error: null },
    isSessionCounted: false,
    networkStatus,
    lifecycleState: 'active',
    isScreenReaderOn,
  };
}

function createActions(context: ActionContext): Actions {
  const tracker = createConnectionTracker(context);
  const search = createSearchActions(context, tracker);
  const status = createStatusActions(context, tracker, search);
  const runCommand = createCommandRunner(context, tracker, search);
  const keys = createKeyActions(context, runCommand, status);
  return {
    ...context.toaster,
    ...search,
    ...status,
    ...keys,
    ...createPowerActions(context, { tracker, search, status, keys }),
    ...createPlayerActions(context, tracker),
    ...createChannelActions(context, tracker, runCommand, keys),
    ...createPurchaseActions(context),
    ...createReviewActions(context),
    ...createSettingsActions(context),
  };
}
