import { BUILD_ENVIRONMENT } from '../test/support/phone-build/build-environment';
import { parseBuildVariables } from './build-variables';

test('accepts the required variables alone', () => {
  expect(parseBuildVariables(BUILD_ENVIRONMENT)).toEqual(BUILD_ENVIRONMENT);
});

test.each(['APP_IDENTIFIER', 'EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_FEEDBACK_EMAIL'])(
  'names %s when it is missing',
  (name) => {
    expect(() => parseBuildVariables({})).toThrow(`${name} must be set`);
  },
);

test.each([
  ['APP_IDENTIFIER', 'com.example.swipe-remote'],
  ['EXPO_PUBLIC_API_URL', 'http://purchases.example.com'],
  ['EXPO_PUBLIC_API_URL', ''],
  ['EXPO_PUBLIC_FEEDBACK_EMAIL', 'feedback'],
  ['EXPO_PUBLIC_SENTRY_DSN', 'http://127.0.0.1/1'],
  ['IOS_MULTICAST_ENTITLEMENT', 'yes'],
  ['IOS_APP_STORE_ID', 'id123'],
  ['EAS_PROJECT_ID', 'swipe-remote'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseBuildVariables({ ...BUILD_ENVIRONMENT, [name]: value })).toThrow(
    new RegExp(`${name} must .+, received "${value}"`),
  );
});
