import { FAKE_REFUSAL_REASON } from '@swipe-remote/dev/fakes/fake-payment-service';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { pressButton } from '../../support/app/controls';
import { openUnlock, startPurchase } from '../../support/app/unlock-screen';
import { CHECKOUT_URL, renderApp } from '../../support/app/render-app';

const PENDING_TITLE = 'Waiting for your payment';
const UNLOCKED_TITLE = 'Full version unlocked';
const UNREACHABLE_MESSAGE = "Couldn't reach the store. Check your connection and try again";

test.each([
  ['Keyboard', 'Type searches and sign-ins'],
  ['Channels', 'Open any channel in one tap'],
])('Unlock lists %s as part of the full version', async (_feature, description) => {
  await openUnlock();

  expect(screen.getByText(description)).toBeOnTheScreen();
});

describe('Buy', () => {
  test('contacts no server before Unlock opens', async () => {
    const { paymentService } = await renderApp();

    expect(paymentService.receivedCalls).toEqual([]);
  });

  test("shows the server's price", async () => {
    await openUnlock();

    expect(screen.getByText(/^€4\.99 once/)).toBeOnTheScreen();
  });

  test('opens checkout', async () => {
    const { phone } = await startPurchase('pending');

    expect(phone.systemUi.openBrowser.mock.calls).toEqual([[CHECKOUT_URL]]);
  });

  test('shows the payment reference', async () => {
    await startPurchase('pending');

    expect(screen.getByText('7K4M-92QD')).toBeOnTheScreen();
  });

  test('stays available with the reason when the server is unreachable', async () => {
    const { paymentService } = await openUnlock();
    paymentService.isReachable = false;

    await pressButton('Buy');

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  });

  test('says so when no browser opens', async () => {
    const { phone } = await openUnlock();
    phone.systemUi.openBrowser.mockRejectedValue(new Error('No matching activity'));

    await pressButton('Buy');

    expect(screen.getByRole('alert', { name: /^Couldn't open checkout/ })).toBeOnTheScreen();
  });

  test('opens no checkout for a purchase that cannot be saved', async () => {
    const { phone, sqlite } = await openUnlock();
    sqlite.setReadOnly(true);

    await pressButton('Buy');

    expect(screen.getByRole('alert', { name: /^Couldn't save/ })).toBeOnTheScreen();
    expect(phone.systemUi.openBrowser).not.toHaveBeenCalled();
  });
});

describe('polling', () => {
  test.each([
    ['pending', 2999, 0],
    ['pending', 3000, 1],
    ['pending', 130_000, 40],
    ['confirmed', 9000, 1],
    ['refused', 9000, 1],
  ])('checks a %s purchase in %i ms %i times', async (outcome, elapsedMs, expectedCount) => {
    const { paymentService } = await startPurchase(outcome);
    await pressButton('Close');
    const getEntitlement = jest.spyOn(paymentService, 'getEntitlement');

    await advanceTime(elapsedMs);

    expect(getEntitlement).toHaveBeenCalledTimes(expectedCount);
  });

  test('writes nothing while the purchase stays pending', async () => {
    const { sqlite } = await startPurchase('pending');
    sqlite.writeQueries.length = 0;

    await advanceTime(6000);

    expect(sqlite.writeQueries).toEqual([]);
  });

  test('makes Keyboard and Channels available after a confirmation', async () => {
    await startPurchase('confirmed');

    await advanceTime(3000);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Keyboard' })).toHaveAccessibleName('Keyboard');
    expect(screen.getByRole('button', { name: 'Channels' })).toHaveAccessibleName('Channels');
  });

  test('returns to Buy with the reason after a refusal', async () => {
    await startPurchase('refused');

    await advanceTime(3000);

    expect(screen.getByText(FAKE_REFUSAL_REASON)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  });

  test('stays pending and offers Retry check when the server is unreachable', async () => {
    const { paymentService } = await startPurchase('confirmed');
    paymentService.isReachable = false;

    await advanceTime(3000);

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry check' })).toBeEnabled();
  });

  test('stays pending when the confirmation cannot be saved', async () => {
    const { sqlite } = await startPurchase('confirmed');
    sqlite.setReadOnly(true);

    await advanceTime(3000);

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  test('reports one error when the confirmation cannot be saved', async () => {
    const { phone, sqlite } = await startPurchase('confirmed');
    sqlite.setReadOnly(true);

    await advanceTime(6000);

    expect(phone.monitoring.reportError).toHaveBeenCalledTimes(1);
  });

  test('offers Retry check to save the confirmation again', async () => {
    const { sqlite } = await startPurchase('confirmed');
    sqlite.setReadOnly(true);
    await advanceTime(3000);
    sqlite.setReadOnly(false);

    await pressButton('Retry check');

    expect(screen.getByText(UNLOCKED_TITLE)).toBeOnTheScreen();
  });
});

describe('when the response to Buy was lost', () => {
  const options = { beforeLaunch: ({ paymentService }) => paymentService.startPurchase() };

  test('Open checkout requests the checkout URL again', async () => {
    const { phone } = await openUnlock(options);

    await pressButton('Open checkout');

    expect(phone.systemUi.openBrowser.mock.calls).toEqual([[CHECKOUT_URL]]);
  });

  test('Open checkout says so when the server is unreachable', async () => {
    const { paymentService } = await openUnlock(options);
    paymentService.isReachable = false;

    await pressButton('Open checkout');

    expect(screen.getByRole('alert', { name: UNREACHABLE_MESSAGE })).toBeOnTheScreen();
  });
});
