import { useEffect } from 'react';

import { useActions } from '../../state/store-context';
import { useIsScreenVisible } from '../use-is-screen-visible';

const STATUS_POLL_INTERVAL_MS = 15_000;

export function useStatusPolling(): void {
  const { pollStatus } = useActions();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setInterval(() => void pollStatus(), STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible, pollStatus]);
}
