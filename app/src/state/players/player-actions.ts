import { err, type Result } from 'neverthrow';

import { deletePlayer } from '../../database/player-repository';
import type { AppError } from '../../domain/error-messages';
import { type DiscoveredPlayer, ECP_PORT, type Player } from '../../domain/player';
import type { ActionContext } from '../action-context';
import type { ConnectionTracker } from '../connection/connection-tracker';
import { persistChanges, saveAppState } from '../persistence';
import { savePlayer } from './save-player';
import { selectPlayerBySerial } from './selectors';

export interface PlayerActions {
  activatePlayer: (playerId: string) => Result<void, AppError>;
  /** Saves the player unless its serial is already saved, and activates it. */
  addDiscoveredPlayer: (discoveredPlayer: DiscoveredPlayer) => Result<void, AppError>;
  addPlayerByIp: (ip: string) => Promise<Result<void, AppError>>;
  renamePlayer: (player: Player, name: string) => Result<void, AppError>;
  removePlayer: (playerId: string) => Result<void, AppError>;
}

export function createPlayerActions(
  context: ActionContext,
  tracker: ConnectionTracker,
): PlayerActions {
  const { services, database, getState } = context;

  function activatePlayer(playerId: string): Result<void, AppError> {
    return saveAppState(context, { activePlayerId: playerId });
  }

  function addDiscoveredPlayer({ address, deviceInfo }: DiscoveredPlayer): Result<void, AppError> {
    const savedPlayer = selectPlayerBySerial(getState(), deviceInfo.serial);
    if (savedPlayer) return activatePlayer(savedPlayer.id);

    const now = new Date().toISOString();
    const player: Player = {
      id: services.createUuid(),
      name: deviceInfo.defaultName,
      serial: deviceInfo.serial,
      ...deviceInfo.hardware,
      ...address,
      lastSeenAt: now,
      createdAt: now,
    };
    return savePlayer(context, player).andThen(() => activatePlayer(player.id));
  }

  async function addPlayerByIp(ip: string): Promise<Result<void, AppError>> {
    if (!getState().networkStatus.hasLocalNetwork) return err({ kind: 'no-wifi' });

    const address = { ip, port: ECP_PORT };
    const requestId = tracker.createRequestId();
    const result = await services.ecpClient.getDeviceInfo(address);
    if (result.isErr()) {
      const isUnreachable = result.error.kind === 'unreachable';
      return err({ kind: isUnreachable ? 'no-player-at-address' : 'not-a-player', ip });
    }

    const discoveredPlayer = { address, deviceInfo: result.value };
    tracker.recordDeviceInfo(discoveredPlayer, requestId);
    return addDiscoveredPlayer(discoveredPlayer);
  }

  function removePlayer(playerId: string): Result<void, AppError> {
    const { players, appState } = getState();
    const isActive = appState.activePlayerId === playerId;
    return persistChanges(context, () => deletePlayer(database, playerId), {
      players: players.filter((player) => player.id !== playerId),
      appState: isActive ? { ...appState, activePlayerId: null } : appState,
    });
  }

  return {
    activatePlayer,
    addDiscoveredPlayer,
    addPlayerByIp,
    renamePlayer: (player, name) => savePlayer(context, { ...player, name }),
    removePlayer,
  };
}
