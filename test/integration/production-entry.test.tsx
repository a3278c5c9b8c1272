import '../support/native-modules/fake-netinfo-module';
import '../support/native-modules/fake-sqlite-module';
import { fakeSentryModule, LOOPBACK_DSN } from '../support/native-modules/fake-sentry-module';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import initSqlJs from 'sql.js';

import { advanceTime } from '../support/app/app-time';
import { installFakeClock } from '../support/network/fake-clock';
import { BUILD_ENVIRONMENT } from '../support/phone-build/build-environment';

// jest-expo's mock of this native module returns no UUID.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const fakeSplashScreenModule = { preventAutoHideAsync: jest.fn(), hide: jest.fn() };

let RootComponent;

beforeAll(async () => {
  // Compiles SQLite's WebAssembly, so that a launch needs no real time.
  await initSqlJs();
  globalThis.expo.modules.ExpoSplashScreen = fakeSplashScreenModule;
  Object.assign(process.env, BUILD_ENVIRONMENT, { EXPO_PUBLIC_SENTRY_DSN: LOOPBACK_DSN });
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('@swipe-remote/app');

  const [, getRootComponent] = registerSpy.mock.lastCall;
  RootComponent = getRootComponent();
});

async function launchApp() {
  installFakeClock();
  render(<RootComponent />);
  await advanceTime(0);
}

test('starts on "No player selected"', async () => {
  await launchApp();

  expect(screen.getByText('No player selected')).toBeOnTheScreen();
});

test('keeps the splash screen up while the app starts', () => {
  expect(fakeSplashScreenModule.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hides the splash screen once the first screen renders', async () => {
  fakeSplashScreenModule.hide.mockClear();

  await launchApp();

  expect(fakeSplashScreenModule.hide).toHaveBeenCalledTimes(1);
});

test('starts Sentry with EXPO_PUBLIC_SENTRY_DSN', () => {
  expect(fakeSentryModule.initNativeSdk.mock.lastCall[0].dsn).toBe(LOOPBACK_DSN);
});
