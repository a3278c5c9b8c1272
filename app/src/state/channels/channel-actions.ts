import { err, type Result } from 'neverthrow';

import { listChannels, replaceChannels, updateLaunchedAt } from '../../database/channel-repository';
import { type Channel, type InstalledChannel, isCacheFresh } from '../../domain/channel';
import type { AppError } from '../../domain/error-messages';
import type { Player } from '../../domain/player';
import type { ActionContext } from '../action-context';
import type { RunCommand } from '../commands/command-runner';
import { playHaptic } from '../commands/haptic-feedback';
import type { KeyActions } from '../commands/key-actions';
import { type ConnectionTracker, getFailureChanges } from '../connection/connection-tracker';
import { selectIsAddressStale } from '../connection/selectors';
import { writeDatabase } from '../persistence';
import { selectPlayer } from '../players/selectors';
import type { ChannelList } from '../store-state';
import { selectChannelList } from './selectors';

export interface ChannelActions {
  /** Shows the cached list at once, and refreshes it unless it is under 24 hours old. */
  loadChannels: (playerId: string) => Promise<void>;
  refreshChannels: (playerId: string) => Promise<void>;
  launchChannel: (channel: Channel) => Promise<Result<void, AppError>>;
}

export function createChannelActions(
  context: ActionContext,
  tracker: ConnectionTracker,
  runCommand: RunCommand,
  keys: KeyActions,
): ChannelActions {
  const { database, getState, setState } = context;
  const { ecpClient, monitoring } = context.services;
  let latestRefreshId = 0;
  let latestRunningChannelRequestId = 0;

  function updateChannelList(playerId: string, changes: Partial<ChannelList>): void {
    const state = getState();
    const list = { ...selectChannelList(state, playerId), ...changes };
    setState({ channelListsByPlayerId: { ...state.channelListsByPlayerId, [playerId]: list } });
  }

  /** Discards the response if the player was deleted, or another one responded at its address. */
  async function queryPlayer<T>(
    playerId: string,
    sendRequest: (player: Player) => Promise<Result<T, AppError>>,
  ): Promise<Result<T, AppError>> {
    if (!getState().networkStatus.hasLocalNetwork) return err({ kind: 'no-wifi' });
    const player = selectPlayer(getState(), playerId);
    if (!player) return err({ kind: 'unreachable' });

    const result = await sendRequest(player);
    const state = getState();
    const isValid = selectPlayer(state, playerId) && !selectIsAddressStale(state, player);
    return isValid ? result : err({ kind: 'unreachable' });
  }

  /** Treats an unreadable cache as empty, since the player can supply the list again. */
  function readCachedChannels(playerId: string): Channel[] {
    try {
      return listChannels(database, playerId);
    } catch (error) {
      monitoring.reportError(error);
      return [];
    }
  }

  function storeChannels(playerId: string, installedChannels: InstalledChannel[]): Channel[] {
    // A launch during this refresh is in the database, and not in the store.
    const launchTimes = new Map(
      readCachedChannels(playerId).map(({ channelId, launchedAt }) => [channelId, launchedAt]),
    );
    const fetchedAt = new Date().toISOString();
    const channels = installedChannels.map((channel) => ({
      ...channel,
      playerId,
      fetchedAt,
      launchedAt: launchTimes.get(channel.channelId) ?? null,
    }));
    // The list is usable even if it cannot be cached.
    writeDatabase(context, () => replaceChannels(database, playerId, channels));
    return channels;
  }

  async function refreshRunningChannel(playerId: string): Promise<void> {
    const requestId = tracker.createRequestId();
    latestRunningChannelRequestId = requestId;
    const result = await queryPlayer(playerId, ecpClient.getRunningChannelId);
    if (requestId !== latestRunningChannelRequestId) return;
    updateChannelList(playerId, { runningChannelId: result.unwrapOr(null) });
  }

  async function refreshChannels(playerId: string): Promise<void> {
    const requestId = tracker.createRequestId();
    latestRefreshId = requestId;
    updateChannelList(playerId, { isLoading: true });
    void refreshRunningChannel(playerId);

    const result = await queryPlayer(playerId, ecpClient.getChannels);
    if (requestId !== latestRefreshId) return;

    if (result.isOk()) {
      const channels = storeChannels(playerId, result.value);
      updateChannelList(playerId, { channels, isLoading: false, error: null });
      return;
    }
    if (result.error.kind === 'refused') {
      tracker.updateConnection(playerId, requestId, getFailureChanges(result.error));
    }
    updateChannelList(playerId, { isLoading: false, error: result.error });
  }

  async function loadChannels(playerId: string): Promise<void> {
    const channels = readCachedChannels(playerId);
    const isLoading = !isCacheFresh(channels);
    updateChannelList(playerId, { channels, runningChannelId: null, isLoading, error: null });
    await (isLoading ? refreshChannels(playerId) : refreshRunningChannel(playerId));
  }

  async function launchChannel(channel: Channel): Promise<Result<void, AppError>> {
    const { playerId, channelId } = channel;
    keys.closeTextTransport();
    playHaptic(context, 'command');
    const result = await runCommand(playerId, 'Launch', (address) =>
      ecpClient.launchChannel(address, channelId),
    );

    if (result.isOk()) {
      // The next `loadChannels` reads this, so the grid does not reorder while it closes.
      writeDatabase(context, () => updateLaunchedAt(database, channel, new Date().toISOString()));
    } else if (result.error.kind === 'channel-not-installed') {
      void refreshChannels(playerId);
    }
    return result;
  }

  return { loadChannels, refreshChannels, launchChannel };
}
