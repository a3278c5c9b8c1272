import { test as baseTest, expect, type Page } from '@playwright/test';

import { createTouchscreen } from './touchscreen';

/** Playwright's `test` for the preview. A console warning or an uncaught error fails the test. */
export const test = baseTest.extend({
  page: async ({ page }, provideFixture) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'warning') problems.push(message.text());
    });
    await provideFixture(page);
    expect(problems).toEqual([]);
  },

  touchscreen: async ({ page }, provideFixture) => {
    await provideFixture(await createTouchscreen(page));
  },

  /** The commands that a fake player accepted, as `8060/keypress/Up`. */
  acceptedCommands: async ({ page }, provideFixture) => {
    const commands = [];
    page.on('response', (response) => {
      const { port, pathname } = new URL(response.url());
      if (response.ok() && response.request().method() === 'POST') commands.push(port + pathname);
    });
    await provideFixture(commands);
  },
});

export async function openScenario(page: Page, scenario: string) {
  await page.goto(`/?scenario=${scenario}`);
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().tap();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

export async function waitForText(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}
