import { err, type Result } from 'neverthrow';

import type { AppError } from '../../domain/error-messages';
import type { DeviceInfo, Player } from '../../domain/player';
import type { ActionContext } from '../action-context';
import type { SearchActions } from '../players/search-actions';
import { selectActivePlayer } from '../players/selectors';
import { type ConnectionTracker, getFailureChanges } from './connection-tracker';
import { selectConnectionStatus, selectIsAddressStale } from './selectors';

export interface StatusActions {
  /** Queries device info. A response with another serial counts as `unreachable`. */
  queryStatus: (player: Player) => Promise<Result<DeviceInfo, AppError>>;
  /** Sets every player's reachability to unknown, which no pending request can override. */
  resetReachability: () => void;
  /** Refreshes the active player's status, and searches for the player if it does not respond. */
  checkStatus: () => Promise<void>;
  /** Like `checkStatus`, but searches again only if another serial has taken the address. */
  pollStatus: () => Promise<void>;
  /** Resolves to whether the active player now allows control. If not, a toast says why. */
  recheckPermission: () => Promise<boolean>;
}

export function createStatusActions(
  { services, toaster, getState }: ActionContext,
  tracker: ConnectionTracker,
  search: SearchActions,
): StatusActions {
  async function queryStatus(player: Player): Promise<Result<DeviceInfo, AppError>> {
    if (!getState().networkStatus.hasLocalNetwork) return err({ kind: 'no-wifi' });

    const address = { ip: player.ip, port: player.port };
    const requestId = tracker.createRequestId();
    const result = await services.ecpClient.getDeviceInfo(address);
    if (result.isErr()) {
      tracker.updateConnection(player.id, requestId, getFailureChanges(result.error));
      return result;
    }

    tracker.recordDeviceInfo({ address, deviceInfo: result.value }, requestId);
    return result.value.serial === player.serial ? result : err({ kind: 'unreachable' });
  }

  function resetReachability(): void {
    for (const { id } of getState().players) {
      tracker.updateConnection(id, tracker.createRequestId(), { reachability: 'unknown' });
    }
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
    if (!player || !isActiveAndUnreachable(player)) return checkStatus();

    const wasAddressStale = selectIsAddressStale(getState(), player);
    await queryStatus(player);
    if (!wasAddressStale && selectIsAddressStale(getState(), player)) search.recoverAddress(player);
  }

  async function recheckPermission(): Promise<boolean> {
    const player = selectActivePlayer(getState());
    if (!player) return false;

    const result = await queryStatus(player);
    const isRestricted = result.isOk()
      ? result.value.controlMode === 'restricted'
      : result.error.kind === 'refused';
    if (isRestricted) {
      toaster.showError({ kind: 'still-restricted' });
      return false;
    }
    if (result.isErr()) {
      toaster.showError(result.error);
      return false;
    }

    tracker.updateConnection(player.id, tracker.createRequestId(), { needsPermission: false });
    return true;
  }

  return { queryStatus, resetReachability, checkStatus, pollStatus, recheckPermission };
}
