import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PREVIEW_PORT } from './test/support/browser/chromium';

function createScreenshotProject(width: number, height: number, safeAreaInsets: object) {
  return {
    name: `${width}x${height}`,
    testDir: 'test/screenshots',
    metadata: { safeAreaInsets },
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  testMatch: '*.spec.ts',
  // Every test talks to the same fake players.
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions: CHROMIUM_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmarks', testDir: 'test/benchmarks', timeout: 900_000 },
    createScreenshotProject(320, 568, { top: 20, bottom: 0 }),
    createScreenshotProject(390, 844, { top: 47, bottom: 34 }),
  ],
  webServer: [
    { command: 'npm run start:players', cwd: 'dev', port: 8060, reuseExistingServer: true },
    {
      command: `npx expo serve --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      port: PREVIEW_PORT,
      reuseExistingServer: true,
    },
  ],
});
