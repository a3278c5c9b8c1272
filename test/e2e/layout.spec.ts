import { expect } from '@playwright/test';

import {
  openScenario,
  openTab,
  tapButton,
  test,
  waitForText,
} from '../support/browser/preview-test';

const SMALL_PHONE = { width: 320, height: 568 };
const ABOVE_TALL_KEYBOARD = { width: 320, height: 260 };

test.use({ viewport: SMALL_PHONE });

test('a scan scrolls its progress into view below twelve saved players', async ({ page }) => {
  await openScenario(page, 'many-players');
  await openTab(page, 'Players');

  await tapButton(page, 'Scan');

  await expect(page.getByText('Looking for more players')).toBeInViewport();
});

test('a denied scan scrolls Open Settings into view', async ({ page }) => {
  await openScenario(page, 'permission-revoked');
  await openTab(page, 'Players');

  await tapButton(page, 'Scan');
  await waitForText(page, 'Allow local network access');

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeInViewport();
});

test("a form's error stays in view above the keyboard", async ({ page }) => {
  await openScenario(page, 'locked');
  await openTab(page, 'Players');
  await tapButton(page, 'Add by IP');
  await page.setViewportSize(ABOVE_TALL_KEYBOARD);

  await tapButton(page, 'Add player');

  await expect(page.getByText('Enter four numbers')).toBeInViewport({ ratio: 1 });
});
