import { useEffect } from 'react';

import { useAppStore } from '../../state/store-context';
import { useRootNavigation } from '../routes';

/** Calls `cancelTouch` when the screen, app, player or network changes under a finger. */
export function useTouchInterruption(cancelTouch: () => void): void {
  const { store } = useAppStore();
  const navigation = useRootNavigation();

  useEffect(() => {
    const unsubscribeFromBlur = navigation.addListener('blur', cancelTouch);
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      const isInterrupted =
        state.lifecycleState !== previousState.lifecycleState ||
        state.appState.activePlayerId !== previousState.appState.activePlayerId ||
        state.networkStatus.hasLocalNetwork !== previousState.networkStatus.hasLocalNetwork;
      if (isInterrupted) cancelTouch();
    });

    return () => {
      unsubscribeFromBlur();
      unsubscribeFromStore();
      cancelTouch();
    };
  }, [cancelTouch, navigation, store]);
}
