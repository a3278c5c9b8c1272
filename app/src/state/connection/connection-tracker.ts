import type { EcpError } from '../../domain/ecp-client';
import { type DeviceInfo, type DiscoveredPlayer, getBaseUrl } from '../../domain/player';
import type { ActionContext } from '../action-context';
import { savePlayer } from '../players/save-player';
import { selectPlayerBySerial } from '../players/selectors';
import type { Connection } from '../store-state';
import { selectConnection } from './selectors';

export interface ConnectionTracker {
  /** Returns an increasing id. Call it when a request starts. */
  createRequestId: () => number;
  /** Applies `changes` and returns true, unless a newer request has already reported. */
  updateConnection: (playerId: string, requestId: number, changes: Partial<Connection>) => boolean;
  /** Records which serial is at an address, and updates the saved player with that serial. */
  recordDeviceInfo: (discoveredPlayer: DiscoveredPlayer, requestId: number) => void;
}

/** Derives each player's connection from responses, which can arrive out of order. */
export function createConnectionTracker(context: ActionContext): ConnectionTracker {
  const { getState, setState } = context;
  const appliedRequestIds = new Map<string, number>();
  let lastRequestId = 0;

  function createRequestId(): number {
    lastRequestId += 1;
    return lastRequestId;
  }

  function updateConnection(
    playerId: string,
    requestId: number,
    changes: Partial<Connection>,
  ): boolean {
    if (requestId < (appliedRequestIds.get(playerId) ?? 0)) return false;
    appliedRequestIds.set(playerId, requestId);

    const state = getState();
    const connection = { ...selectConnection(state, playerId), ...changes };
    setState({ connectionsByPlayerId: { ...state.connectionsByPlayerId, [playerId]: connection } });
    return true;
  }

  function recordDeviceInfo({ address, deviceInfo }: DiscoveredPlayer, requestId: number): void {
    const { serialsByBaseUrl } = getState();
    setState({
      serialsByBaseUrl: { ...serialsByBaseUrl, [getBaseUrl(address)]: deviceInfo.serial },
    });

    const player = selectPlayerBySerial(getState(), deviceInfo.serial);
    if (!player) return;

    const hardware = deviceInfo.source === 'device-info' ? deviceInfo.hardware : {};
    const lastSeenAt = new Date().toISOString();
    savePlayer(context, { ...player, ...address, ...hardware, lastSeenAt });
    updateConnection(player.id, requestId, getDeviceInfoChanges(deviceInfo));
  }

  return { createRequestId, updateConnection, recordDeviceInfo };
}

function getDeviceInfoChanges({ isPoweredOn, controlMode }: DeviceInfo): Partial<Connection> {
  const changes: Partial<Connection> = { reachability: 'reachable', isInStandby: !isPoweredOn };
  if (controlMode !== 'unreported') changes.needsPermission = controlMode === 'restricted';
  return changes;
}

export function getFailureChanges(error: EcpError): Partial<Connection> {
  if (error.kind === 'refused') return { reachability: 'reachable', needsPermission: true };
  if (error.kind === 'channel-not-installed') return { reachability: 'reachable' };
  return { reachability: 'unreachable' };
}
