import type { StoreState } from '../store-state';

/** A screen reader intercepts swipes, so it always gets buttons. */
export function selectIsButtonMode(state: StoreState): boolean {
  return state.appState.buttonModeOn || state.isScreenReaderOn;
}
