import { err, type Result } from 'neverthrow';

import type { EcpResult } from '../../domain/ecp-client';
import type { AppError } from '../../domain/error-messages';
import type { Player, PlayerAddress } from '../../domain/player';
import type { CommandName } from '../../domain/services';
import type { ActionContext } from '../action-context';
import { type ConnectionTracker, getFailureChanges } from '../connection/connection-tracker';
import { selectIsAddressStale } from '../connection/selectors';
import type { SearchActions } from '../players/search-actions';
import { selectPlayer } from '../players/selectors';
import { countSession } from '../review/sessions';
import type { Connection } from '../store-state';
import { notifyFailure } from './haptic-feedback';

const COMMAND_LOG_LENGTH = 20;

/** The path of every key, character and launch: guards, request, status, log and feedback. */
export type RunCommand = (
  playerId: string,
  name: CommandName,
  sendRequest: (address: PlayerAddress) => Promise<EcpResult>,
) => Promise<Result<void, AppError>>;

export function createCommandRunner(
  context: ActionContext,
  tracker: ConnectionTracker,
  search: SearchActions,
): RunCommand {
  const { services, getState, setState } = context;

  function logCommand(key: CommandName, result: EcpResult): void {
    const error = result.isErr() ? result.error : null;
    const entry = { key, at: new Date().toISOString(), ok: !error, error: error?.kind ?? null };
    setState({ commandLog: [...getState().commandLog, entry].slice(-COMMAND_LOG_LENGTH) });

    if (!error) return;
    services.monitoring.recordCommandFailure(key, 'httpStatus' in error ? error.httpStatus : null);
  }

  function recordCommandResult(
    { player, name, requestId }: { player: Player; name: CommandName; requestId: number },
    result: EcpResult,
  ): void {
    logCommand(name, result);
    if (result.isOk()) {
      tracker.updateConnection(player.id, requestId, getSuccessChanges(name));
      countSession(context);
      return;
    }

    const changes = getFailureChanges(result.error);
    const isLatest = tracker.updateConnection(player.id, requestId, changes);
    if (!isLatest || getState().appState.activePlayerId !== player.id) return;

    const { hasLocalNetwork } = getState().networkStatus;
    notifyFailure(context, hasLocalNetwork ? result.error : { kind: 'no-wifi' });
    if (changes.reachability === 'unreachable') search.recoverAddress(player);
  }

  return async function runCommand(playerId, name, sendRequest) {
    const state = getState();
    const player = selectPlayer(state, playerId);
    // The player can be deleted while the command is queued.
    if (!player) return err({ kind: 'unreachable' });
    if (!state.networkStatus.hasLocalNetwork) {
      notifyFailure(context, { kind: 'no-wifi' });
      return err({ kind: 'no-wifi' });
    }

    const requestId = tracker.createRequestId();
    const result: EcpResult = selectIsAddressStale(state, player)
      ? err({ kind: 'unreachable' })
      : await sendRequest(player);
    recordCommandResult({ player, name, requestId }, result);
    return result;
  };
}

function getSuccessChanges(name: CommandName): Partial<Connection> {
  // Some players in Limited mode accept text and launches while they refuse every key.
  const isKey = name !== 'Lit' && name !== 'Launch';
  return isKey
    ? { reachability: 'reachable', needsPermission: false }
    : { reachability: 'reachable' };
}
