import { expect } from '@playwright/test';

import { openScenario, test, waitForText } from '../support/browser/preview-test';

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'locked');
  await waitForText(page, 'Connected');
});

test('a held swipe repeats its direction', async ({ touchscreen, acceptedCommands }) => {
  await touchscreen.pressFingers();
  await touchscreen.moveFingers({ x: 80 });

  await expect
    .poll(() => acceptedCommands.slice(0, 3))
    .toEqual(Array(3).fill('8060/keypress/Right'));
});

test('a long press and a swipe down send Home', async ({ page, touchscreen, acceptedCommands }) => {
  await touchscreen.pressFingers();
  await waitForText(page, 'lift to cancel');
  await touchscreen.moveFingers({ y: 80 });
  await touchscreen.liftFingers();

  await expect.poll(() => acceptedCommands).toEqual(['8060/keypress/Home']);
});

test('a swipe does not affect the long press after it', async ({
  page,
  touchscreen,
  acceptedCommands,
}) => {
  await touchscreen.swipeFingers({ x: 120 });

  await touchscreen.pressFingers();
  await waitForText(page, 'lift to cancel');
  await touchscreen.moveFingers({ y: 80 });

  await expect.poll(() => acceptedCommands.at(-1)).toBe('8060/keypress/Home');
});

test('a two-finger tap sends only Play', async ({ touchscreen, acceptedCommands }) => {
  await touchscreen.tapFingers({ fingerCount: 2 });

  await expect.poll(() => acceptedCommands).toEqual(['8060/keypress/Play']);
});

test('a tap in the margin beside the card sends Select', async ({
  touchscreen,
  acceptedCommands,
}) => {
  await touchscreen.tapFingers({ widthRatio: 0.01 });

  await expect.poll(() => acceptedCommands).toEqual(['8060/keypress/Select']);
});

test('a cancelled touch sends nothing before the next swipe', async ({
  touchscreen,
  acceptedCommands,
}) => {
  await touchscreen.pressFingers();
  await touchscreen.cancelTouch();
  await touchscreen.swipeFingers({ x: -80 });

  await expect.poll(() => acceptedCommands).toEqual(['8060/keypress/Left']);
});

test('a swipe that starts on a button sends only its direction', async ({
  page,
  touchscreen,
  acceptedCommands,
}) => {
  const target = page.getByRole('button', { name: 'Play or pause' });

  await touchscreen.swipeFingers({ y: -100 }, { target });
  await touchscreen.tapFingers();

  await expect.poll(() => acceptedCommands).toEqual(['8060/keypress/Up', '8060/keypress/Select']);
});

test('a button press that moves 10 points still counts', async ({
  page,
  touchscreen,
  acceptedCommands,
}) => {
  const target = page.getByRole('button', { name: 'Play or pause' });

  await touchscreen.swipeFingers({ x: 10 }, { target });

  await expect.poll(() => acceptedCommands).toEqual(['8060/keypress/Play']);
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('a drag sends its direction', async ({ page, acceptedCommands }) => {
    await page.mouse.move(200, 300);
    await page.mouse.down();
    await page.mouse.move(200, 380, { steps: 4 });
    await page.mouse.up();

    await expect.poll(() => acceptedCommands).toEqual(['8060/keypress/Down']);
  });
});
