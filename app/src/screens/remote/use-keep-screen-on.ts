import { useEffect } from 'react';

import { useAppStore, useSelector } from '../../state/store-context';
import { useIsScreenVisible } from '../use-is-screen-visible';

export function useKeepScreenOn(): void {
  const { systemUi } = useAppStore().services;
  const isEnabled = useSelector((state) => state.appState.keepScreenOn);
  const isVisible = useIsScreenVisible();

  useEffect(
    () => (isEnabled && isVisible ? systemUi.keepScreenOn() : undefined),
    [isEnabled, isVisible, systemUi],
  );
}
