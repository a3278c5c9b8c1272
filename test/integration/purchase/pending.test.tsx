import { entitlementTable } from '@swipe-remote/app/src/database/schema';
import { FAKE_PURCHASE_CODE } from '@swipe-remote/dev/fakes/fake-payment-service';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { pressButton } from '../../support/app/controls';
import { openUnlock, startPurchase, submitPurchaseCode } from '../../support/app/unlock-screen';

const PENDING_TITLE = 'Waiting for your payment';
const UNLOCKED_TITLE = 'Full version unlocked';

/** Leaves the app on Remote with a purchase that is no longer polled. */
async function restartWithPurchase(outcome) {
  const app = await startPurchase(outcome);
  await app.restartApp();
  return app;
}

/** The next call takes effect at once, and its response arrives after `delayMs`. */
function delayNextResponse(paymentService, methodName, delayMs) {
  const sendRequest = paymentService[methodName];
  jest.spyOn(paymentService, methodName).mockImplementationOnce((argument) => {
    const response = sendRequest(argument);
    return new Promise((resolve) => setTimeout(resolve, delayMs, response));
  });
}

describe('after polling has ended', () => {
  test('Channels still opens Unlock', async () => {
    await restartWithPurchase('pending');

    await pressButton('Channels, locked');

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  test.each(['pending', 'refused'])(
    'a %s purchase unlocks on launch once paid',
    async (outcome) => {
      const { paymentService, restartApp } = await restartWithPurchase(outcome);
      paymentService.outcome = 'confirmed';

      await restartApp();

      expect(screen.getByRole('button', { name: 'Keyboard' })).toHaveAccessibleName('Keyboard');
    },
  );

  test('a paid purchase unlocks on return from the background', async () => {
    const { paymentService, phone } = await restartWithPurchase('pending');
    await phone.setLifecycleState('background');
    paymentService.outcome = 'confirmed';

    await phone.setLifecycleState('active');

    expect(screen.getByRole('button', { name: 'Keyboard' })).toHaveAccessibleName('Keyboard');
  });

  test.each(['Retry check', 'Open checkout'])('a paid purchase unlocks after %s', async (name) => {
    const { paymentService } = await restartWithPurchase('pending');
    await pressButton('Keyboard, locked');
    paymentService.outcome = 'confirmed';

    await pressButton(name);

    expect(screen.getByText(UNLOCKED_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['No payment yet', true],
    ["Couldn't reach the store. Check your connection and try again", false],
  ])('Retry check says "%s"', async (message, isReachable) => {
    const { paymentService } = await restartWithPurchase('pending');
    await pressButton('Keyboard, locked');
    paymentService.isReachable = isReachable;

    await pressButton('Retry check');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  });
});

describe('a late response', () => {
  test('to a check from before Buy does not undo the purchase', async () => {
    await openUnlock({
      beforeLaunch: (app) => delayNextResponse(app.paymentService, 'getEntitlement', 1000),
    });
    await pressButton('Buy');

    await advanceTime(1000);

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  test('to a check that overtook Buy does not undo the purchase', async () => {
    const { paymentService, phone } = await openUnlock();
    const { startPurchase: sendPurchase } = paymentService;
    paymentService.startPurchase = () =>
      new Promise((resolve) => setTimeout(resolve, 500)).then(sendPurchase);
    // Checkout stays open, so no newer check supersedes the late one.
    phone.systemUi.openBrowser.mockReturnValue(new Promise(() => undefined));
    await pressButton('Buy');
    await pressButton('Close');
    delayNextResponse(paymentService, 'getEntitlement', 1000);
    await pressButton('Keyboard, locked');

    await advanceTime(1000);

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  test('to a poll does not undo the refusal from a newer check', async () => {
    const { paymentService } = await startPurchase('pending');
    delayNextResponse(paymentService, 'getEntitlement', 1000);
    await advanceTime(3000);
    paymentService.outcome = 'refused';
    await pressButton('Open checkout');

    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
  });

  test.each(['startPurchase', 'getEntitlement'])('to %s does not undo Restore', async (method) => {
    const { paymentService } = await openUnlock();
    delayNextResponse(paymentService, method, 1000);
    await pressButton('Buy');
    await submitPurchaseCode(FAKE_PURCHASE_CODE);

    await advanceTime(1000);

    expect(screen.getByText(UNLOCKED_TITLE)).toBeOnTheScreen();
  });

  test('to a poll from before a rejected Restore is discarded', async () => {
    const { paymentService, sqlite } = await startPurchase('refused');
    delayNextResponse(paymentService, 'getEntitlement', 1000);
    await advanceTime(3000);
    await submitPurchaseCode('AAAA-AAAA-AAAA-AAAA');

    await advanceTime(1000);

    expect(sqlite.database.select().from(entitlementTable).get().status).toBe('pending');
  });
});
