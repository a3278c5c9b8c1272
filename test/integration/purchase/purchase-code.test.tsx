import { FAKE_PURCHASE_CODE } from '@swipe-remote/dev/fakes/fake-payment-service';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { openTab, pressButton } from '../../support/app/controls';
import { openUnlock, startPurchase, submitPurchaseCode } from '../../support/app/unlock-screen';

describe('Restore', () => {
  test('unlocks with a code typed in lower case and with spaces', async () => {
    await openUnlock();

    await submitPurchaseCode('h7qk 3m9d xw2f 8tnb');

    expect(screen.getByText('Full version unlocked')).toBeOnTheScreen();
  });

  test.each([
    ['H7QK', 'Enter the 16 letters and numbers of your code'],
    ['AAAA-AAAA-AAAA-AAAA', 'No purchase has this code.'],
  ])('keeps %j in the field and says "%s"', async (purchaseCode, message) => {
    await openUnlock();

    await submitPurchaseCode(purchaseCode);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Purchase code')).toHaveDisplayValue(purchaseCode);
  });

  test('accepts the same code once the server is reachable again', async () => {
    const { paymentService } = await openUnlock();
    paymentService.isReachable = false;
    await submitPurchaseCode(FAKE_PURCHASE_CODE);
    paymentService.isReachable = true;

    await pressButton('Restore');

    expect(screen.getByText('Full version unlocked')).toBeOnTheScreen();
  });

  test('stays locked when the entitlement cannot be saved', async () => {
    const { sqlite } = await openUnlock();
    sqlite.setReadOnly(true);

    await submitPurchaseCode(FAKE_PURCHASE_CODE);

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.queryByText('Full version unlocked', { includeHiddenElements: true })).toBeNull();
  });
});

describe('after a confirmed purchase and a restart', () => {
  async function openFullVersionOffline() {
    const app = await startPurchase('confirmed');
    await advanceTime(3000);
    app.paymentService.isReachable = false;
    app.paymentService.receivedCalls.length = 0;
    await app.restartApp();
    await openTab('Settings');
    await pressButton(/^Full version/);
    return app;
  }

  test('Settings shows the code', async () => {
    await openFullVersionOffline();

    expect(screen.getByText('H7QK-3M9D-XW2F-8TNB')).toBeOnTheScreen();
  });

  test('the app does not contact the server', async () => {
    const { paymentService } = await openFullVersionOffline();

    expect(paymentService.receivedCalls).toEqual([]);
  });

  test.each([
    ['Copy', 'copyText'],
    ['Share', 'shareText'],
  ])('%s passes the code to the system', async (buttonName, methodName) => {
    const { phone } = await openFullVersionOffline();

    await pressButton(buttonName);

    expect(phone.systemUi[methodName]).toHaveBeenCalledWith('H7QK-3M9D-XW2F-8TNB');
  });
});
