import { NativeModules } from 'react-native';

/** Replaces Sentry's native module, which is also its transport. Import this file before the SDK. */
export const fakeSentryModule = {
  initNativeSdk: jest.fn().mockResolvedValue(true),
  captureEnvelope: jest.fn().mockResolvedValue(true),
  addBreadcrumb: jest.fn(),
  clearBreadcrumbs: jest.fn(),
  setContext: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  fetchModules: jest.fn().mockResolvedValue(null),
  fetchNativeSdkInfo: jest.fn().mockResolvedValue(null),
  fetchNativeDeviceContexts: jest.fn().mockResolvedValue({}),
  fetchNativeRelease: jest
    .fn()
    .mockResolvedValue({ id: 'com.example.swiperemote', version: '1.0.0', build: '1' }),
};

NativeModules.RNSentry = fakeSentryModule;

// Outside Hermes, the SDK replaces the global Promise to track unhandled rejections.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };

// The SDK starts an interval when it loads, and a real one would keep the Jest worker alive.
jest.useFakeTimers();
const Sentry = jest.requireActual('@sentry/react-native');
jest.useRealTimers();

// The SDK keeps its client and breadcrumbs in global scopes.
afterEach(() => {
  Sentry.getCurrentScope().setClient(undefined);
  Sentry.getIsolationScope().clearBreadcrumbs();
  fakeSentryModule.captureEnvelope.mockClear();
});

export const LOOPBACK_DSN = 'http://key@127.0.0.1:9/1';

/** Returns the text of each envelope that the native SDK would upload. */
export function getSentEnvelopes() {
  return fakeSentryModule.captureEnvelope.mock.calls.map(([base64Envelope]) =>
    Buffer.from(base64Envelope, 'base64').toString(),
  );
}

export function parseEnvelopeEvent(envelope) {
  const [, , eventJson] = envelope.split('\n');
  return JSON.parse(eventJson);
}
