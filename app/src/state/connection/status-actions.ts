import type { DeviceInfo, Player } from '../../domain/player';
import type { ActionContext } from '../action-context';
import type { PlayerSearch } from '../players/player-search';
import { selectActivePlayer } from '../players/selectors';
import { type ConnectionTracker, getFailureChanges } from './connection-tracker';
import { selectConnectionStatus } from './selectors';

export interface StatusActions {
  /** Queries device info. Resolves to null unless `player` itself answers. */
  queryStatus: (player: Player) => Promise<DeviceInfo | null>;
  /** Refreshes the active player's status, and searches for the player if it does not answer. */
  checkStatus: () => Promise<void>;
  /** Like `checkStatus`, but does not search again for a player that was already unreachable. */
  pollStatus: () => Promise<void>;
  /** Resolves to whether the active player now allows control. If not, a toast says why. */
  recheckPermission: () => Promise<boolean>;
}

export function createStatusActions(
  { services, toaster, getState }: ActionContext,
  tracker: ConnectionTracker,
  search: PlayerSearch,
): StatusActions {
  async function queryStatus(player: Player): Promise<DeviceInfo | null> {
    if (!getState().networkStatus.hasLocalNetwork) return null;

    const address = { ip: player.ip, port: player.port };
    const requestId = tracker.createRequestId();
    const result = await services.ecpClient.getDeviceInfo(address);
    if (result.isErr()) {
      tracker.updateConnection(player.id, requestId, getFailureChanges(result.error));
      return null;
    }

    tracker.recordDeviceInfo({ address, deviceInfo: result.value }, requestId);
    return result.value.serial === player.serial ? result.value : null;
  }

  function isActiveAndUnreachable(player: Player): boolean {
    const state = getState();
    const isActive = state.appState.activePlayerId === player.id;
    return isActive && selectConnectionStatus(state) === 'unreachable';
  }

  async function checkStatus(): Promise<void> {
    const player = selectActivePlayer(getState());
    if (!player) return;

    await queryStatus(player);
    if (isActiveAndUnreachable(player)) search.recoverAddress(player);
  }

  async function pollStatus(): Promise<void> {
    const player = selectActivePlayer(getState());
    if (player && isActiveAndUnreachable(player)) await queryStatus(player);
    else await checkStatus();
  }

  async function recheckPermission(): Promise<boolean> {
    const player = selectActivePlayer(getState());
    const deviceInfo = player && (await queryStatus(player));
    if (!player || !deviceInfo || deviceInfo.controlMode === 'restricted') {
      toaster.showError({ kind: deviceInfo ? 'still-restricted' : 'unreachable' });
      return false;
    }

    tracker.updateConnection(player.id, tracker.createRequestId(), { needsPermission: false });
    return true;
  }

  return { queryStatus, checkStatus, pollStatus, recheckPermission };
}
