import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../domain/services';

export function createScreenReader(): ScreenReader {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    subscribe: (listener) => {
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },
    announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
  };
}
