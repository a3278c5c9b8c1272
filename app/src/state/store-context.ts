import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Actions, AppStore } from './app-store';
import type { StoreState } from './store-state';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (!appStore) throw new Error('useAppStore requires an AppStoreContext provider');
  return appStore;
}

export function useSelector<T>(selector: (state: StoreState) => T): T {
  return useStore(useAppStore().store, selector);
}

export function useActions(): Actions {
  return useAppStore().actions;
}
