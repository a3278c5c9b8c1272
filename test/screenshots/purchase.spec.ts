import { openScenario, tapButton, test, waitForText } from '../support/browser/preview-test';
import { startTestServer } from '../support/server/test-server';
import { captureState, simulateSystemKeyboard } from './capture';

let server;

test.beforeAll(async () => {
  server = await startTestServer();
});
test.afterAll(() => server.close());

async function openUnlock(page, scenario = 'locked') {
  await openScenario(page, scenario);
  await tapButton(page, 'Channels, locked');
}

async function buyFullVersion(page, scenario, expectedText) {
  await openUnlock(page, scenario);
  await tapButton(page, 'Buy');
  await waitForText(page, expectedText);
}

async function openCheckout(page, runOperatorCommand = async (_paymentRef) => undefined) {
  const { checkoutUrl, paymentRef } = await server.client.startPurchase();
  await runOperatorCommand(paymentRef);
  await page.goto(checkoutUrl);
}

captureState('unlock-idle', (page) => openUnlock(page));

captureState('unlock-pending', (page) => buyFullVersion(page, 'payment-pending', 'Checking…'));

captureState('unlock-polling-ended', async (page) => {
  await page.clock.install();
  await buyFullVersion(page, 'payment-pending', 'Checking…');
  for (let pollCount = 0; pollCount < 40; pollCount += 1) await page.clock.fastForward(3000);
  await waitForText(page, 'Retry check');
});

captureState('unlock-unlocked', (page) => buyFullVersion(page, 'locked', 'Full version unlocked'));

captureState('unlock-failed', (page) => buyFullVersion(page, 'payment-refused', 'was returned'));

captureState('unlock-restore', async (page) => {
  await openUnlock(page);
  await tapButton(page, 'Restore');
  await page.getByRole('textbox').fill('H7QK-3M9D-XW');
});

captureState('unlock-restore-unknown-code', async (page) => {
  await openUnlock(page);
  await tapButton(page, 'Restore');
  await simulateSystemKeyboard(page);
  await page.getByRole('textbox').fill('H7QK-3M9D-XW2F-0000');
  await tapButton(page, 'Restore');
  await waitForText(page, 'No purchase has this code');
});

captureState('checkout-pending', (page) => openCheckout(page));

captureState('checkout-paid', (page) => openCheckout(page, server.confirmPayment));

captureState('checkout-refused', (page) =>
  openCheckout(page, (paymentRef) =>
    server.refusePayment(paymentRef, 'The transfer was returned by your bank'),
  ),
);

captureState('checkout-not-found', (page) => page.goto(`${server.baseUrl}/checkout/unknown`));
