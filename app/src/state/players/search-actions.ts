import { isInSubnet, type Subnet } from '../../domain/ip-address';
import type { DiscoveredPlayer, Player } from '../../domain/player';
import type { SearchResult } from '../../domain/services';
import type { ActionContext } from '../action-context';
import type { ConnectionTracker } from '../connection/connection-tracker';
import type { Scan } from '../store-state';

const RECOVERY_INTERVAL_MS = 15_000;

export const IDLE_SCAN: Scan = {
  phase: 'idle',
  startedAtMs: 0,
  discoveredPlayers: [],
  isPermissionDenied: false,
};

export interface SearchActions {
  /** Searches for every player on the network, in place of any running search. */
  startScan: () => Promise<void>;
  /** Searches for `player` by serial, unless a search is running or a recovery ran recently. */
  recoverAddress: (player: Player) => void;
  /** Aborts any running search, discards the scan's results and allows the next recovery at once. */
  cancelSearch: () => void;
}

/** Runs one search at a time, because Android runs only 64 HTTP requests at once. */
export function createSearchActions(
  { services, getState, setState }: ActionContext,
  tracker: ConnectionTracker,
): SearchActions {
  let runningSearch: AbortController | null = null;
  let lastRecoveryAtMs = -Infinity;

  /** Resolves to null if the search was aborted. */
  async function runSearch(
    subnet: Subnet | null,
    onPlayerFound: (player: DiscoveredPlayer) => void,
  ): Promise<SearchResult | null> {
    runningSearch?.abort();
    const search = new AbortController();
    runningSearch = search;

    const result = await services.searchPlayers({
      subnet,
      signal: search.signal,
      onPlayerFound: (player) => {
        // A new id keeps the timeouts of keys sent to the old address from overriding this result.
        tracker.recordDeviceInfo(player, tracker.createRequestId());
        onPlayerFound(player);
      },
    });
    if (runningSearch === search) runningSearch = null;
    return search.signal.aborted ? null : result;
  }

  function updateScan(changes: Partial<Scan>): void {
    setState({ scan: { ...getState().scan, ...changes } });
  }

  function addScanResult(player: DiscoveredPlayer): void {
    const { discoveredPlayers } = getState().scan;
    const { serial } = player.deviceInfo;
    if (discoveredPlayers.some(({ deviceInfo }) => deviceInfo.serial === serial)) return;
    updateScan({ discoveredPlayers: [...discoveredPlayers, player] });
  }

  async function startScan(): Promise<void> {
    const { hasLocalNetwork, subnet } = getState().networkStatus;
    if (!hasLocalNetwork) return;

    updateScan({ ...IDLE_SCAN, phase: 'scanning', startedAtMs: performance.now() });
    const result = await runSearch(subnet, addScanResult);
    if (result) updateScan({ phase: 'done', isPermissionDenied: result.isPermissionDenied });
  }

  function recoverAddress(player: Player): void {
    const { hasLocalNetwork, subnet } = getState().networkStatus;
    const isThrottled = performance.now() - lastRecoveryAtMs < RECOVERY_INTERVAL_MS;
    if (!hasLocalNetwork || runningSearch || isThrottled) return;

    lastRecoveryAtMs = performance.now();
    // A saved address outside the subnet suggests someone else's network, which is not scanned.
    const subnetToScan = subnet && isInSubnet(player.ip, subnet) ? subnet : null;
    void runSearch(subnetToScan, ({ deviceInfo }) => {
      if (deviceInfo.serial === player.serial) runningSearch?.abort();
    });
  }

  function cancelSearch(): void {
    runningSearch?.abort();
    runningSearch = null;
    lastRecoveryAtMs = -Infinity;
    updateScan(IDLE_SCAN);
  }

  return { startScan, recoverAddress, cancelSearch };
}
