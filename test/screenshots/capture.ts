import type { Page } from '@playwright/test';

import { test as previewTest } from '../support/browser/preview-test';

const ANIMATION_DURATION_MS = 450;
const KEYBOARD_HEIGHT_RATIO = 0.42;

/** Defines a test that runs `reachState` and saves `screenshots/<viewport>/<name>.png`. */
export function captureState(name: string, reachState) {
  previewTest(name, async ({ page, touchscreen }, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: project.metadata.safeAreaInsets,
    });

    await reachState(page, touchscreen);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}

/** Shrinks the viewport to the area that a phone's keyboard leaves visible. */
export async function simulateSystemKeyboard(page: Page) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)) });
}
