import { useEffect, useState } from 'react';

import { type OpenDatabase, prepareDatabase } from '../database/database';
import type { Services } from '../domain/services';
import { type AppStore, createAppStore } from './app-store';
import { subscribeToSystemEvents } from './system-events';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; retryStartup: () => void }
  | { status: 'ready'; appStore: AppStore };

/** Opens and migrates the database, creates the store and connects it to the phone's events. */
export function useStartup(services: Services, openDatabase: OpenDatabase): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    async function startApp(): Promise<void> {
      setStartup({ status: 'loading' });
      try {
        const database = await openDatabase();
        await prepareDatabase(database);
        setStartup({ status: 'ready', appStore: await createAppStore(services, database) });
      } catch (error) {
        services.monitoring.reportError(error);
        setStartup({ status: 'failed', retryStartup: () => void startApp() });
      }
    }
    void startApp();
  }, [services, openDatabase]);

  useEffect(
    () => (startup.status === 'ready' ? subscribeToSystemEvents(startup.appStore) : undefined),
    [startup],
  );

  return startup;
}
