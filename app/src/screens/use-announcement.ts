import { useEffect } from 'react';

import { useAppStore } from '../state/store-context';

/** Has the screen reader speak `message` each time that it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useAppStore().services;
  useEffect(() => {
    if (message !== undefined) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
