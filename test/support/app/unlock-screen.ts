import type { PaymentOutcome } from '@swipe-remote/dev/fakes/fake-payment-service';
import { screen } from '@testing-library/react-native';

import { changeText, pressButton } from './controls';
import { renderApp, type RenderAppOptions } from './render-app';

export async function openUnlock(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton('Keyboard, locked');
  return app;
}

/** Presses Buy and closes checkout. The next check of the purchase returns `outcome`. */
export async function startPurchase(outcome: PaymentOutcome) {
  const app = await openUnlock();
  app.paymentService.outcome = outcome;
  await pressButton('Buy');
  return app;
}

/** Opens the Restore sheet from Unlock and submits `purchaseCode`. */
export async function submitPurchaseCode(purchaseCode: string): Promise<void> {
  await pressButton('Restore');
  await changeText(screen.getByLabelText('Purchase code'), purchaseCode);
  await pressButton('Restore');
}
