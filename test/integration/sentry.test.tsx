import {
  fakeSentryModule,
  getSentEnvelopes,
  LOOPBACK_DSN,
  parseEnvelopeEvent,
} from '../support/native-modules/fake-sentry-module';

import * as Sentry from '@sentry/react-native';
import { createMonitoring } from '@swipe-remote/app/src/platform/sentry';
import { DrizzleQueryError } from 'drizzle-orm';

async function captureEnvelope(monitoring, error) {
  monitoring.reportError(error);
  await Sentry.flush();
  return getSentEnvelopes()[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('without a DSN', () => {
  test('does not start the native SDK', () => {
    createMonitoring(undefined);

    expect(fakeSentryModule.initNativeSdk).not.toHaveBeenCalled();
  });

  test('sends no event', async () => {
    expect(await captureEnvelope(createMonitoring(undefined), new Error())).toBeUndefined();
  });
});

test.each([
  'enableNetworkBreadcrumbs',
  'enableNetworkTracking',
  'enableAutoBreadcrumbTracking',
  'enableAutoSessionTracking',
  'enableCaptureFailedRequests',
  'attachScreenshot',
  'attachViewHierarchy',
  'sendDefaultPii',
])('starts the native SDK with %s off', (optionName) => {
  createMonitoring(LOOPBACK_DSN);

  expect(fakeSentryModule.initNativeSdk.mock.lastCall[0][optionName]).toBe(false);
});

test('keeps at most one event while Sentry is unreachable', () => {
  createMonitoring(LOOPBACK_DSN);

  expect(fakeSentryModule.initNativeSdk.mock.lastCall[0].maxCacheItems).toBe(1);
});

test('reports the type and bundle position of an error', async () => {
  const envelope = await captureEnvelope(createMonitoring(LOOPBACK_DSN), new RangeError());

  expect(parseEnvelopeEvent(envelope).exception.values[0]).toMatchObject({
    type: 'RangeError',
    stacktrace: {
      frames: expect.arrayContaining([expect.objectContaining({ colno: expect.any(Number) })]),
    },
  });
});

test('attaches the key and HTTP status of a failed command', async () => {
  const monitoring = createMonitoring(LOOPBACK_DSN);
  monitoring.recordCommandFailure('Select', 403);

  const envelope = await captureEnvelope(monitoring, new Error());

  expect(parseEnvelopeEvent(envelope).breadcrumbs.map(({ data }) => data)).toEqual([
    { key: 'Select', httpStatus: 403 },
  ]);
});

test('gives the native SDK no automatic breadcrumb to add to a crash report', async () => {
  await captureEnvelope(createMonitoring(LOOPBACK_DSN), new Error('Living Room TV'));

  expect(fakeSentryModule.addBreadcrumb).not.toHaveBeenCalled();
});

test.each([
  { source: 'a message', error: new Error('POST http://192.0.2.42:8060/keypress/Lit_a') },
  { source: 'a cause', error: new Error('Failed', { cause: new Error('192.0.2.42') }) },
  { source: 'a thrown string', error: 'Living Room TV' },
  { source: 'a thrown object', error: { name: 'Living Room TV', ip: '192.0.2.42' } },
  {
    source: 'query parameters',
    error: new DrizzleQueryError('insert', ['Living Room TV', 'http://192.0.2.42:8060/icon/12']),
  },
])('sends no player data from $source', async ({ error }) => {
  const envelope = await captureEnvelope(createMonitoring(LOOPBACK_DSN), error);

  expect(envelope).not.toMatch(/192\.0\.2\.42|Living Room/);
});

test.each([
  ['serial', 'FAKETV000001'],
  ['installId', '6f1c2d9e-8a34-4b57-9c10-2e7d5a4b3c21'],
  ['purchase code', 'H7QK-3M9D-XW2F-8TNB'],
])('sends no %s from a failed query', async (_name, value) => {
  const error = new DrizzleQueryError('update', [value]);

  const envelope = await captureEnvelope(createMonitoring(LOOPBACK_DSN), error);

  expect(envelope).not.toContain(value);
});

test.each([
  { breadcrumbs: [{ category: 'http', data: { url: 'http://192.0.2.42:8060/keypress/Lit_a' } }] },
  { user: { ip_address: '192.0.2.42' } },
  { contexts: { device: { name: '192.0.2.42' } } },
])('sends no IP from the native scope %j', async (nativeScope) => {
  fakeSentryModule.fetchNativeDeviceContexts.mockResolvedValueOnce(nativeScope);

  const envelope = await captureEnvelope(createMonitoring(LOOPBACK_DSN), new Error());

  expect(envelope).not.toContain('192.0.2.42');
});
