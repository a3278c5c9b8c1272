import { shallow } from 'zustand/shallow';

import type { LifecycleState, NetworkStatus, Unsubscribe } from '../domain/services';
import type { AppStore } from './app-store';
import { CONNECTION_STATUS_LABELS, selectConnectionStatus } from './connection/selectors';
import { selectActivePlayer } from './players/selectors';
import type { StoreState } from './store-state';

/** Runs the launch checks and applies system events to `appStore` until unsubscribed. */
export function subscribeToSystemEvents({ store, actions, services }: AppStore): Unsubscribe {
  const { getState, setState } = store;
  // iOS can pass through `inactive` between `background` and `active`.
  let wasInBackground = false;

  function runForegroundChecks(): void {
    void actions.checkStatus();
    if (getState().entitlement.paymentRef !== null) void actions.checkEntitlement();
  }

  /** The iOS permission prompt fails the scan behind it, and Settings can reverse a denial. */
  function repeatEmptyScan(): void {
    const { phase, discoveredPlayers, isPermissionDenied } = getState().scan;
    const isEmpty = phase !== 'idle' && discoveredPlayers.length === 0;
    const isResultNeeded =
      phase === 'scanning' || isPermissionDenied || !selectActivePlayer(getState());
    if (isEmpty && isResultNeeded) void actions.startScan();
  }

  function handleLifecycleChange(lifecycleState: LifecycleState): void {
    setState({ lifecycleState });
    if (lifecycleState === 'background') wasInBackground = true;
    if (lifecycleState !== 'active') return;

    if (wasInBackground) setState({ isSessionCounted: false });
    wasInBackground = false;
    // iOS raises no event for a change of Wi-Fi network while the app is in the background.
    void services.networkMonitor.getStatus().then(handleNetworkChange);
    repeatEmptyScan();
    runForegroundChecks();
  }

  function handleNetworkChange(networkStatus: NetworkStatus): void {
    const { hasLocalNetwork, subnet } = getState().networkStatus;
    const isUnchanged =
      hasLocalNetwork === networkStatus.hasLocalNetwork && shallow(subnet, networkStatus.subnet);
    if (isUnchanged) return;

    const wasScanning = getState().scan.phase === 'scanning';
    actions.cancelSearch();
    if (networkStatus.hasLocalNetwork) actions.resetReachability();
    setState({ networkStatus });
    if (wasScanning) void actions.startScan();
    void actions.checkStatus();
  }

  function handleStateChange(state: StoreState, previousState: StoreState): void {
    const player = selectActivePlayer(state);
    if (!player) return;
    if (player.id !== previousState.appState.activePlayerId) void actions.checkStatus();

    const status = selectConnectionStatus(state);
    if (status !== 'unknown' && status !== selectConnectionStatus(previousState)) {
      services.screenReader.announceMessage(`${player.name}: ${CONNECTION_STATUS_LABELS[status]}`);
    }
  }

  const subscriptions = [
    services.appLifecycle.subscribe(handleLifecycleChange),
    services.networkMonitor.subscribe(handleNetworkChange),
    services.screenReader.subscribe((isScreenReaderOn) => setState({ isScreenReaderOn })),
    store.subscribe(handleStateChange),
  ];
  runForegroundChecks();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    actions.cancelSearch();
    actions.stopPolling();
  };
}
