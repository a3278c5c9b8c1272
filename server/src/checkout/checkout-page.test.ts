import { chromium } from '@playwright/test';

import { CHROMIUM_OPTIONS } from '../../../test/support/browser/chromium';
import { startTestServer } from '../../../test/support/server/test-server';

let browser, page, server, purchase;

beforeAll(async () => {
  browser = await chromium.launch(CHROMIUM_OPTIONS);
});

afterAll(() => browser.close());

beforeEach(async () => {
  server = await startTestServer({ PAYMENT_INSTRUCTIONS: `IBAN ${'0'.repeat(80)}` });
  purchase = await server.client.startPurchase();
  page = await browser.newPage({
    viewport: { width: 320, height: 568 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.clock.install();
  await page.goto(purchase.checkoutUrl);
});

afterEach(async () => {
  await page.close();
  await server.close();
});

test('copies the reference to the clipboard', async () => {
  await page.getByRole('button', { name: 'Copy reference' }).click();
  await page.getByRole('button', { name: 'Copied' }).waitFor();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(purchase.paymentRef);
});

test('shows the code when the payment is confirmed while the page is open', async () => {
  const { purchaseCode } = await server.confirmPayment(purchase.paymentRef);

  await page.clock.fastForward(10_000);

  expect(await page.locator('.purchase-code').textContent()).toBe(purchaseCode);
});

test('wraps a long account number within a 320 px screen', async () => {
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
