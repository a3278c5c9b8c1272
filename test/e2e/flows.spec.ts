import { expect } from '@playwright/test';

import { openScenario, tapButton, test, waitForText } from '../support/browser/preview-test';

async function findAndSelectBedroom(page) {
  await page.goto('/');
  await tapButton(page, 'Find players');
  await tapButton(page, /^Bedroom/);
  await waitForText(page, 'Connected');
}

test('a player that was found and selected receives swipes and taps', async ({
  page,
  touchscreen,
  acceptedCommands,
}) => {
  await findAndSelectBedroom(page);

  await touchscreen.swipeFingers({ y: -80 });
  await touchscreen.tapFingers();

  await expect.poll(() => acceptedCommands).toEqual(['8061/keypress/Up', '8061/keypress/Select']);
});

test('the active player survives a reload', async ({ page }) => {
  await findAndSelectBedroom(page);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Bedroom, Connected' })).toBeVisible();
});

test('a purchase leads to a launched channel', async ({ page, acceptedCommands }) => {
  await openScenario(page, 'locked');
  await tapButton(page, 'Channels, locked');
  await tapButton(page, 'Buy');
  await tapButton(page, 'Done');

  await tapButton(page, 'Channels');
  await tapButton(page, /^HDMI 1/);

  await expect.poll(() => acceptedCommands).toEqual(['8060/launch/tvinput.hdmi1']);
});

test('typed text and Enter reach the player in order', async ({ page, acceptedCommands }) => {
  await openScenario(page, 'unlocked');
  await tapButton(page, 'Keyboard');

  await page.getByRole('textbox').pressSequentially('a&');
  await tapButton(page, 'Enter');

  await expect
    .poll(() => acceptedCommands)
    .toEqual(['8060/keypress/Lit_a', '8060/keypress/Lit_%26', '8060/keypress/Enter']);
});
