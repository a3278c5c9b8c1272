import { AppState } from 'react-native';

import type { AppLifecycle } from '../domain/services';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'inactive' || state === 'background') {
          listener(state);
        }
      });
      return () => subscription.remove();
    },
  };
}
