import {
  getSentEnvelopes,
  LOOPBACK_DSN,
  parseEnvelopeEvent,
} from '../support/native-modules/fake-sentry-module';

import { createMonitoring } from '@swipe-remote/app/src/platform/sentry';

import { runUntilIdle } from '../support/app/app-time';
import { changeText, pressButton } from '../support/app/controls';
import { openKeyboard } from '../support/app/feature-screens';

/** Fails the password character "ж" with HTTP 503, then returns the next error's envelope. */
async function captureEnvelopeAfterFailedCharacter() {
  const { tv, phone, field } = await openKeyboard({
    beforeLaunch: ({ phone }) => Object.assign(phone.monitoring, createMonitoring(LOOPBACK_DSN)),
  });
  await pressButton('Hide text');
  tv.fault = 'unavailable';
  await changeText(field, 'ж');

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
