// Expo compiles only this file; tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { parseBuildVariables } from './build-variables';
import { version } from './package.json';
import { withSentryManifest } from './with-sentry-manifest';

const BACKGROUND_COLOR = '#06070A';

const variables = parseBuildVariables(process.env);

const config: ExpoConfig = {
  name: 'Swipe Remote',
  slug: 'swipe-remote',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: '#8FA4FF',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: variables.APP_IDENTIFIER,
    appStoreUrl:
      variables.IOS_APP_STORE_ID &&
      `https://apps.apple.com/app/id${variables.IOS_APP_STORE_ID}?action=write-review`,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Swipe Remote uses your Wi-Fi network to find and control your players and TVs.',
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
    // Signing fails if this entitlement is declared before Apple grants it.
    entitlements:
      variables.IOS_MULTICAST_ENTITLEMENT === 'true'
        ? { 'com.apple.developer.networking.multicast': true }
        : {},
  },
  android: {
    package: variables.APP_IDENTIFIER,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${variables.APP_IDENTIFIER}`,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // With predictive back enabled, Android 13 to 15 do not deliver Back to BackHandler.
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // react-native-udp needs it only to join a multicast group, and SSDP replies are unicast.
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      {
        // Players serve plain HTTP, which Android release builds block by default.
        android: { usesCleartextTraffic: true },
        // An app built with the iOS 27 SDK does not launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-status-bar', { style: 'light' }],
    // This plugin uploads source maps, and fails a release build that has no Sentry credentials.
    ...(variables.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: { eas: { projectId: variables.EAS_PROJECT_ID } },
};

export default withSentryManifest(config);
