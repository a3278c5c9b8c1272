import {
  generateNativeConfiguration,
  getMergedPermissions,
} from '../support/phone-build/native-configuration';

let defaultBuild;
let publisherBuild;

beforeAll(async () => {
  [defaultBuild, publisherBuild] = await Promise.all([
    generateNativeConfiguration(),
    generateNativeConfiguration({
      IOS_MULTICAST_ENTITLEMENT: 'true',
      IOS_APP_STORE_ID: '1234567890',
      EXPO_PUBLIC_SENTRY_DSN: 'http://key@127.0.0.1:9/1',
    }),
  ]);
});

describe('iOS', () => {
  test('explains why the app needs the local network', () => {
    expect(defaultBuild.infoPlist.NSLocalNetworkUsageDescription).toContain('control your players');
  });

  test('allows plain HTTP on the local network only', () => {
    expect(defaultBuild.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: true,
    });
  });

  test('declares no permission other than the local network', () => {
    const permissionKeys = Object.keys(defaultBuild.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(permissionKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('declares no entitlement by default', () => {
    expect(defaultBuild.entitlements).toEqual({});
  });

  test('declares the multicast entitlement when IOS_MULTICAST_ENTITLEMENT is true', () => {
    expect(publisherBuild.entitlements).toEqual({
      'com.apple.developer.networking.multicast': true,
    });
  });

  test('adopts the scene life cycle, without which an iOS 27 SDK build does not launch', () => {
    expect(defaultBuild.infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations',
    );
  });

  test('launches in the dark appearance', () => {
    expect(defaultBuild.infoPlist).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    });
  });

  test('supports portrait only', () => {
    expect(defaultBuild.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('links to the review page of IOS_APP_STORE_ID', () => {
    expect(publisherBuild.config.ios.appStoreUrl).toBe(
      'https://apps.apple.com/app/id1234567890?action=write-review',
    );
  });
});

describe('Android', () => {
  function getApplicationElement() {
    return defaultBuild.manifest.application[0];
  }

  test('requests only network and vibration permissions, libraries included', async () => {
    expect(await getMergedPermissions(defaultBuild.manifest)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('allows plain HTTP in release builds', () => {
    expect(getApplicationElement().$['android:usesCleartextTraffic']).toBe('true');
  });

  test('disables predictive back', () => {
    expect(getApplicationElement().$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('supports portrait only', () => {
    expect(getApplicationElement().activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test.each(['splashscreen_background', 'activityBackground'])('has a dark %s', (name) => {
    expect(defaultBuild.androidColors).toContainEqual({ $: { name }, _: '#06070A' });
  });

  test.each(['network-events', 'system-events', 'user-interaction'])(
    "disables Sentry's native %s breadcrumbs",
    (breadcrumbType) => {
      expect(getApplicationElement()['meta-data']).toContainEqual({
        $: { 'android:name': `io.sentry.breadcrumbs.${breadcrumbType}`, 'android:value': 'false' },
      });
    },
  );
});

test('uploads source maps to Sentry when a DSN is set', () => {
  expect(publisherBuild.config.plugins).toContain('@sentry/react-native/expo');
});

test('needs no Sentry credentials without a DSN', () => {
  expect(defaultBuild.config.plugins).not.toContain('@sentry/react-native/expo');
});

test('stops the build with the name of a missing variable', async () => {
  await expect(generateNativeConfiguration({ EXPO_PUBLIC_API_URL: undefined })).rejects.toThrow(
    'EXPO_PUBLIC_API_URL must be set',
  );
});
