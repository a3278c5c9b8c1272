import type { AppState } from '../domain/app-state';
import type { Channel } from '../domain/channel';
import type { Entitlement } from '../domain/entitlement';
import type { AppError } from '../domain/error-messages';
import type { DiscoveredPlayer, Player } from '../domain/player';
import type { LifecycleState, NetworkStatus } from '../domain/services';

export interface Connection {
  reachability: 'unknown' | 'reachable' | 'unreachable';
  isInStandby: boolean;
  needsPermission: boolean;
}

export interface Scan {
  phase: 'idle' | 'scanning' | 'done';
  /** On the `performance.now()` clock. */
  startedAtMs: number;
  /** Every player that responded, saved or not. */
  discoveredPlayers: DiscoveredPlayer[];
  isPermissionDenied: boolean;
}

export interface ChannelList {
  channels: Channel[];
  runningChannelId: string | null;
  isLoading: boolean;
  /** Why the latest refresh failed. */
  error: AppError | null;
}

export interface Purchase {
  formattedPrice: string | null;
  isPolling: boolean;
  hasCheckFailed: boolean;
  /** The operator's refusal, or why Buy failed. */
  error: AppError | null;
}

export interface StoreState {
  // Persisted
  players: Player[];
  appState: AppState;
  entitlement: Entitlement;

  // In memory
  connectionsByPlayerId: Partial<Record<string, Connection>>;
  /** The serial that each address last responded with. */
  serialsByBaseUrl: Partial<Record<string, string>>;
  channelListsByPlayerId: Partial<Record<string, ChannelList>>;
  commandLog: { key: string; at: string; ok: boolean; error: string | null }[];
  wakingPlayerId: string | null;
  scan: Scan;
  purchase: Purchase;
  isSessionCounted: boolean;
  networkStatus: NetworkStatus;
  lifecycleState: LifecycleState;
  isScreenReaderOn: boolean;
}
