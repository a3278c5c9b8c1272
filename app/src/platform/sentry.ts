import * as Sentry from '@sentry/react-native';

import type { Monitoring } from '../domain/services';
import { COMMAND_BREADCRUMB_CATEGORY, redactEvent } from './sentry-redaction';

/**
 * Native crash reports bypass beforeSend, and a keypress URL holds the player's IP and the typed
 * character. Sentry.init forwards these untyped options to the iOS SDK. The Android SDK reads its
 * equivalents from the manifest; see with-sentry-manifest.ts.
 */
const IOS_SDK_OPTIONS = {
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkTracking: false,
};

/** Without `dsn` the SDK is never started, and both functions send nothing. */
export function createMonitoring(dsn: string | undefined): Monitoring {
  if (dsn) {
    Sentry.init({
      ...IOS_SDK_OPTIONS,
      dsn,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoPerformanceTracing: false,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
      // Unsent events are dropped, except the newest: a crash is sent at the next launch.
      maxCacheItems: 1,
      integrations: (defaults) => defaults.filter(({ name }) => name !== 'Breadcrumbs'),
      beforeSend: redactEvent,
    });
  }

  return {
    recordCommandFailure: (key, httpStatus) => {
      Sentry.addBreadcrumb({
        category: COMMAND_BREADCRUMB_CATEGORY,
        level: 'warning',
        data: { key, httpStatus },
      });
    },
    reportError: (error) => {
      Sentry.captureException(error);
    },
  };
}
