import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const AUTOMATIC_BREADCRUMB_KEYS = [
  'io.sentry.breadcrumbs.activity-lifecycle',
  'io.sentry.breadcrumbs.app-components',
  'io.sentry.breadcrumbs.app-lifecycle',
  'io.sentry.breadcrumbs.network-events',
  'io.sentry.breadcrumbs.system-events',
  'io.sentry.breadcrumbs.user-interaction',
];

/** Disables the Android SDK's automatic breadcrumbs, for which Sentry.init forwards no option. */
export const withSentryManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const key of AUTOMATIC_BREADCRUMB_KEYS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, key, 'false');
    }
    return manifestConfig;
  });
