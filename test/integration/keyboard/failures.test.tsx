import { NO_WIFI_STATUS } from '@swipe-remote/dev/fakes/fake-system-status';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, runUntilIdle } from '../../support/app/app-time';
import { changeText, pressButton } from '../../support/app/controls';
import { WIFI_STATUS } from '../../support/app/fake-phone';
import { openKeyboard } from '../../support/app/feature-screens';

/** Types "abc". The player applies "b" only after its request has timed out. */
async function typeWithTimeout() {
  const app = await openKeyboard();
  app.tv.delayMs = (path) => (path === '/keypress/Lit_b' ? 1600 : 0);
  await changeText(app.field, 'abc');
  await advanceTime(1600);
  app.tv.delayMs = 0;
  return app;
}

test('sends no character after a timeout', async () => {
  const { tv } = await typeWithTimeout();

  expect(tv.typedText).toBe('ab');
});

test('shows the toast after a timeout', async () => {
  await typeWithTimeout();

  expect(screen.getByRole('alert', { name: 'Player not responding' })).toBeOnTheScreen();
});

test('keeps the text after a timeout', async () => {
  const { field } = await typeWithTimeout();

  expect(field).toHaveDisplayValue('abc');
});

test('resends without doubling a character that arrived after its timeout', async () => {
  const { tv } = await typeWithTimeout();

  await pressButton('Resend');

  expect(tv.typedText).toBe('abc');
});

test('treats the return key as Resend after a failure', async () => {
  const { tv, field } = await typeWithTimeout();

  await runUntilIdle(() => fireEvent(field, 'submitEditing'));

  expect(tv.typedText).toBe('abc');
  expect(tv.receivedKeys).not.toContain('Enter');
});

test.each([
  [1499, ''],
  [1500, 'ab'],
])('%i ms after Enter on a silent TV, the field holds %j', async (elapsedMs, expectedText) => {
  const { tv, field } = await openKeyboard();
  await changeText(field, 'ab');
  tv.fault = 'silent';

  await pressButton('Enter');
  await advanceTime(elapsedMs);

  expect(field).toHaveDisplayValue(expectedText);
});

test('keeps refused text for Resend while the permission help is open', async () => {
  const { tv, field } = await openKeyboard();
  tv.controlMode = 'limited';
  await changeText(field, 'ab');
  await pressButton(/^Enable control by mobile apps/);
  tv.controlMode = 'enabled';
  await pressButton('Check again');

  await pressButton('Resend');

  expect(tv.typedText).toBe('ab');
});

test('sends no character without Wi-Fi', async () => {
  const { tv, phone, field } = await openKeyboard();
  await phone.setNetworkStatus(NO_WIFI_STATUS);

  await changeText(field, 'ab');

  expect(tv.receivedKeys).toEqual([]);
});

test('resends text that was typed during a Wi-Fi outage', async () => {
  const { tv, phone, field } = await openKeyboard();
  await changeText(field, 'a');
  await phone.setNetworkStatus(NO_WIFI_STATUS);
  await changeText(field, 'abc');
  await phone.setNetworkStatus(WIFI_STATUS);

  await pressButton('Resend');

  expect(tv.typedText).toBe('abc');
});

test("resends to the player's recovered address", async () => {
  const { lan, tv, field } = await openKeyboard();
  await changeText(field, 'a');
  lan.movePlayer(tv, '192.0.2.99');
  await changeText(field, 'abc');
  await advanceTime(2500);

  await pressButton('Resend');

  expect(tv.typedText).toBe('abc');
});

test('returns at most 100 characters to the field', async () => {
  const { tv, field } = await openKeyboard();
  tv.fault = 'silent';
  await changeText(field, 'a'.repeat(100));
  await pressButton('Enter');
  await changeText(field, 'b');

  await advanceTime(1500);

  expect(field.props.value).toHaveLength(100);
});
