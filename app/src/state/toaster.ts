import Toast from 'react-native-toast-message';

import { type AppError, getErrorMessage } from '../domain/error-messages';
import type { ScreenReader } from '../domain/services';

const TOAST_DURATION_MS = 3500;

export interface Toaster {
  showError: (error: AppError) => void;
  showInfo: (message: string) => void;
}

/** Shows one toast at a time. Repeating the visible message does not restart it. */
export function createToaster(screenReader: ScreenReader): Toaster {
  let lastToast = { message: '', hiddenAtMs: 0 };

  function showToast(type: 'error' | 'info', message: string): void {
    const nowMs = performance.now();
    if (message !== lastToast.message || nowMs >= lastToast.hiddenAtMs) {
      lastToast = { message, hiddenAtMs: nowMs + TOAST_DURATION_MS };
      screenReader.announceMessage(message);
    }
    // A repeat is shown for the remaining time, because navigation unmounts the visible toast.
    Toast.show({ type, text1: message, visibilityTime: lastToast.hiddenAtMs - nowMs });
  }

  return {
    showError: (error) => showToast('error', getErrorMessage(error)),
    showInfo: (message) => showToast('info', message),
  };
}
