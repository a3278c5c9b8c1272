import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useActions } from '../../state/store-context';

const CONFIRMATION_WINDOW_MS = 2000;

/** Requires a second Back to leave the app, because Android reads an edge swipe as Back. */
export function useExitConfirmation(): void {
  const { showInfo } = useActions();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;

      let firstBackAtMs = -Infinity;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const isConfirmed = performance.now() - firstBackAtMs < CONFIRMATION_WINDOW_MS;
        if (isConfirmed) return false;

        firstBackAtMs = performance.now();
        showInfo('Go back again to leave');
        return true;
      });
      return () => subscription.remove();
    }, [showInfo]),
  );
}
