import { UNLOCKED_ENTITLEMENT } from '@swipe-remote/dev/fakes/database-seed';
import type { PaymentOutcome } from '@swipe-remote/dev/fakes/fake-payment-service';
import { screen } from '@testing-library/react-native';

import { runUntilIdle } from './app-time';
import { changeText, pressButton } from './controls';
import { renderApp, SAVED_TV } from './render-app';

type AppOptions = Parameters<typeof renderApp>[0];

/** Launches the unlocked app with the TV active, and opens `feature`. */
export async function openFeature(feature: 'Keyboard' | 'Channels', options?: AppOptions) {
  const app = await renderApp({
    players: [SAVED_TV],
    entitlement: UNLOCKED_ENTITLEMENT,
    ...options,
  });
  await pressButton(feature);
  return app;
}

export async function openKeyboard(options?: AppOptions) {
  const app = await openFeature('Keyboard', options);
  return { ...app, field: screen.getByLabelText('Text to type') };
}

export function pullToRefresh(): Promise<void> {
  const { refreshControl } = screen.getByLabelText('Channel list').props;
  return runUntilIdle(refreshControl.props.onRefresh);
}

export async function openUnlock(options?: AppOptions) {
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
