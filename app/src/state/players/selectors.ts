import type { DiscoveredPlayer, Player } from '../../domain/player';
import type { StoreState } from '../store-state';

export function selectPlayer(state: StoreState, playerId: string | null): Player | undefined {
  return state.players.find((player) => player.id === playerId);
}

export function selectPlayerBySerial(state: StoreState, serial: string): Player | undefined {
  return state.players.find((player) => player.serial === serial);
}

export function selectActivePlayer(state: StoreState): Player | undefined {
  return selectPlayer(state, state.appState.activePlayerId);
}

/** Returns the players that the latest scan discovered and that are not saved. */
export function selectFoundPlayers(state: StoreState): DiscoveredPlayer[] {
  return state.scan.discoveredPlayers.filter(
    ({ deviceInfo }) => !selectPlayerBySerial(state, deviceInfo.serial),
  );
}

export type ScanOutcome = 'idle' | 'scanning' | 'found' | 'nothingFound' | 'permissionDenied';

export function selectScanOutcome({ scan }: StoreState): ScanOutcome {
  if (scan.phase !== 'done') return scan.phase;
  if (scan.isPermissionDenied) return 'permissionDenied';
  return scan.discoveredPlayers.length > 0 ? 'found' : 'nothingFound';
}
