import {
  getSentEnvelopes,
  LOOPBACK_DSN,
  parseEnvelopeEvent,
} from '../support/native-modules/fake-sentry-module';

import { createMonitoring } from '@swipe-remote/app/src/platform/sentry';
import { UNLOCKED_ENTITLEMENT } from '@swipe-remote/dev/fakes/database-seed';
import { screen } from '@testing-library/react-native';

import { runUntilIdle } from '../support/app/app-time';
import { changeText, pressButton } from '../support/app/controls';
import { renderApp, SAVED_TV } from '../support/app/render-app';

/** Fails the password character "ж" with HTTP 503, then returns the next error's envelope. */
async function captureEnvelopeAfterFailedCharacter() {
  const { tv, phone } = await renderApp({
    players: [SAVED_TV],
    entitlement: UNLOCKED_ENTITLEMENT,
    beforeLaunch: ({ phone }) => Object.assign(phone.monitoring, createMonitoring(LOOPBACK_DSN)),
  });
  await pressButton('Keyboard');
  await pressButton('Hide text');
  tv.fault = 'unavailable';
  await changeText(screen.getByLabelText('Text to type'), 'ж');

  await runUntilIdle(() => phone.monitoring.reportError(new Error()));
  return getSentEnvelopes()[0];
}

test('records a failed password character as Lit with its HTTP status', async () => {
  const envelope = await captureEnvelopeAfterFailedCharacter();

  expect(parseEnvelopeEvent(envelope).breadcrumbs).toMatchObject([
    { data: { key: 'Lit', httpStatus: 503 } },
  ]);
});

test('sends no form of a failed password character', async () => {
  expect(await captureEnvelopeAfterFailedCharacter()).not.toMatch(/ж|%D0%B6|Lit_/);
});

test('sends no IP address after a failed password character', async () => {
  expect(await captureEnvelopeAfterFailedCharacter()).not.toMatch(/\d+\.\d+\.\d+\.\d+/);
});
