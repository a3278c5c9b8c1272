import { exportProductionBundle } from '../support/phone-build/export-production-bundle';

const EXPORT_TIMEOUT_MS = 600_000;

describe.each(['ios', 'android'] as const)('the %s production bundle', (platform) => {
  let bundle;

  beforeAll(async () => {
    bundle = await exportProductionBundle(platform);
  }, EXPORT_TIMEOUT_MS);

  function findSources(pattern) {
    return bundle.sourceMap.sources.filter((source) => pattern.test(source));
  }

  test('contains the production entry point and the real services', () => {
    expect(bundle.sourceMap.sources).toEqual(
      expect.arrayContaining([
        '/app/index.ts',
        '/app/src/network/http-payment-service.ts',
        '/app/src/platform/sqlite.ts',
        '/app/src/platform/udp.ts',
      ]),
    );
  });

  test('contains nothing from dev/, test/ or server/', () => {
    expect(findSources(/^\/(dev|test|server)\/|\.test\.tsx?$/)).toEqual([]);
  });

  test("contains none of the browser preview's libraries", () => {
    expect(findSources(/node_modules\/(sql\.js|react-native-web)\//)).toEqual([]);
  });

  test('embeds EXPO_PUBLIC_API_URL', () => {
    expect(bundle.bytecode.includes('https://127.0.0.1:9/api')).toBe(true);
  });

  test('has at most 6 MB of Hermes bytecode', () => {
    expect(bundle.bytecode.length).toBeLessThanOrEqual(6_000_000);
  });
});
