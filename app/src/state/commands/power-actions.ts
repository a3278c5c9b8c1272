import type { Player } from '../../domain/player';
import type { ActionContext } from '../action-context';
import type { ConnectionTracker } from '../connection/connection-tracker';
import type { StatusActions } from '../connection/status-actions';
import type { SearchActions } from '../players/search-actions';
import { selectActivePlayer } from '../players/selectors';
import { notifyFailure, playHaptic } from './haptic-feedback';
import type { KeyActions } from './key-actions';

const WAKE_POLL_INTERVAL_MS = 1000;
const WAKE_POLL_COUNT = 20;
/** Timers pause in the background, and a wake must not turn the TV on when they resume later. */
const WAKE_EXPIRY_MS = 60_000;

type WakeOutcome = 'awake' | 'timeout' | 'cancelled';

export interface PowerActions {
  /** Turns the active player off or on, with Wake-on-LAN if it does not respond. */
  togglePower: () => Promise<void>;
}

interface Dependencies {
  tracker: ConnectionTracker;
  search: SearchActions;
  status: StatusActions;
  keys: KeyActions;
}

export function createPowerActions(
  context: ActionContext,
  { tracker, search, status, keys }: Dependencies,
): PowerActions {
  const { services, getState, setState } = context;
  /** A second toggle during the first could turn the TV off as soon as it is on. */
  const pendingPlayerIds = new Set<string>();

  /** Returns the current record, or nothing once another player is active or Wi-Fi is lost. */
  function getControlledPlayer(playerId: string): Player | undefined {
    const state = getState();
    const player = selectActivePlayer(state);
    return player?.id === playerId && state.networkStatus.hasLocalNetwork ? player : undefined;
  }

  async function sendPowerKey(playerId: string, key: 'PowerOn' | 'PowerOff'): Promise<void> {
    if (!(await keys.sendKey(playerId, key))) return;
    const isInStandby = key === 'PowerOff';
    tracker.updateConnection(playerId, tracker.createRequestId(), { isInStandby });
  }

  /** Polls overlap, because a request to a sleeping TV takes longer than the interval. */
  function waitUntilAwake(playerId: string): Promise<WakeOutcome> {
    const expiresAtMs = Date.now() + WAKE_EXPIRY_MS;
    let timer: ReturnType<typeof setInterval>;
    let pollCount = 0;

    return new Promise<WakeOutcome>((resolve) => {
      async function pollPlayer(): Promise<void> {
        const player = getControlledPlayer(playerId);
        pollCount += 1;
        if (!player || Date.now() > expiresAtMs) resolve('cancelled');
        else if (pollCount > WAKE_POLL_COUNT) resolve('timeout');
        else if (await probePlayer(player)) resolve('awake');
      }

      timer = setInterval(() => void pollPlayer(), WAKE_POLL_INTERVAL_MS);
      void pollPlayer();
    }).finally(() => clearInterval(timer));
  }

  /** UDP can drop a magic packet, and a TV can wake with a new address. */
  async function probePlayer(player: Player): Promise<boolean> {
    const { macAddress, ip: playerIp } = player;
    const { subnet } = getState().networkStatus;
    if (macAddress) void services.sendMagicPacket({ macAddress, playerIp, subnet });
    search.recoverAddress(player);
    return (await status.queryStatus(player)).isOk();
  }

  async function wakePlayer(playerId: string): Promise<void> {
    setState({ wakingPlayerId: playerId });
    const outcome = await waitUntilAwake(playerId);
    if (outcome === 'awake') await sendPowerKey(playerId, 'PowerOn');
    if (getState().wakingPlayerId === playerId) setState({ wakingPlayerId: null });
    if (outcome === 'timeout') notifyFailure(context, { kind: 'wake-failed' });
  }

  async function togglePower(): Promise<void> {
    const player = selectActivePlayer(getState());
    if (!player || pendingPlayerIds.has(player.id)) return;

    pendingPlayerIds.add(player.id);
    playHaptic(context, 'command');
    const result = await status.queryStatus(player);
    if (result.isOk()) {
      await sendPowerKey(player.id, result.value.isPoweredOn ? 'PowerOff' : 'PowerOn');
    } else if (result.error.kind === 'refused') {
      notifyFailure(context, result.error);
    } else {
      await wakePlayer(player.id);
    }
    pendingPlayerIds.delete(player.id);
  }

  return { togglePower };
}
