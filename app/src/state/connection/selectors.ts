import { getBaseUrl, type Player } from '../../domain/player';
import { selectActivePlayer } from '../players/selectors';
import type { Connection, StoreState } from '../store-state';

export const CONNECTION_STATUS_LABELS = {
  offline: 'Not connected',
  waking: 'Waking…',
  unknown: 'Connecting…',
  unreachable: 'Not responding',
  needsPermission: 'Needs permission',
  standby: 'Standby',
  connected: 'Connected',
};

export type ConnectionStatus = keyof typeof CONNECTION_STATUS_LABELS;

const UNKNOWN_CONNECTION: Connection = {
  reachability: 'unknown',
  isInStandby: false,
  needsPermission: false,
};

export function selectConnection(state: StoreState, playerId: string): Connection {
  return state.connectionsByPlayerId[playerId] ?? UNKNOWN_CONNECTION;
}

/** Returns the status of the active player. */
export function selectConnectionStatus(state: StoreState): ConnectionStatus {
  const player = selectActivePlayer(state);
  if (!state.networkStatus.hasLocalNetwork) return 'offline';
  if (!player) return 'unknown';
  if (player.id === state.wakingPlayerId) return 'waking';
  if (selectIsAddressStale(state, player)) return 'unreachable';

  const { reachability, needsPermission, isInStandby } = selectConnection(state, player.id);
  if (reachability !== 'reachable') return reachability;
  if (needsPermission) return 'needsPermission';
  return isInStandby ? 'standby' : 'connected';
}

export function selectHasLocalNetwork(state: StoreState): boolean {
  return state.networkStatus.hasLocalNetwork;
}

/** Returns whether the saved address of `player` last responded with another serial. */
export function selectIsAddressStale(state: StoreState, player: Player): boolean {
  const serial = state.serialsByBaseUrl[getBaseUrl(player)];
  return serial !== undefined && serial !== player.serial;
}
