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
    if (message === lastToast.message && performance.now() < lastToast.hiddenAtMs) return;

    lastToast = { message, hiddenAtMs: performance.now() + TOAST_DURATION_MS };
    Toast.show({ type, text1: message, visibilityTime: TOAST_DURATION_MS });
    screenReader.announceMessage(message);
  }

  return {
    showError: (error) => showToast('error', getErrorMessage(error)),
    showInfo: (message) => showToast('info', message),
  };
}
