import { openScenario, tapButton, waitForText } from '../support/browser/preview-test';
import { captureState, simulateSystemKeyboard } from './capture';

async function openFeature(page, feature, scenario = 'unlocked') {
  await openScenario(page, scenario);
  await tapButton(page, feature);
}

async function typeSearchText(page, scenario) {
  await openFeature(page, 'Keyboard', scenario);
  await page.getByRole('textbox').fill('ocean documentary');
}

captureState('keyboard', (page) => typeSearchText(page, 'unlocked'));

captureState('keyboard-system-keyboard', async (page) => {
  await typeSearchText(page, 'unlocked');
  await tapButton(page, 'Hide text');
  await simulateSystemKeyboard(page);
});

captureState('keyboard-failed', (page) => typeSearchText(page, 'unreachable'));

captureState('keyboard-no-wifi', async (page) => {
  await openFeature(page, 'Keyboard', 'no-wifi');
  await simulateSystemKeyboard(page);
});

captureState('keyboard-needs-permission', async (page) => {
  await openFeature(page, 'Keyboard', 'needs-permission');
  await simulateSystemKeyboard(page);
});

captureState('keyboard-button-mode', async (page) => {
  await openFeature(page, 'Keyboard', 'screen-reader');
  await simulateSystemKeyboard(page);
});

captureState('keyboard-swipe', async (page, touchscreen) => {
  await openFeature(page, 'Keyboard');
  await simulateSystemKeyboard(page);
  await touchscreen.pressFingers();
  await touchscreen.moveFingers({ x: 50 });
});

captureState('keyboard-overlay', async (page, touchscreen) => {
  await openFeature(page, 'Keyboard');
  await simulateSystemKeyboard(page);
  await touchscreen.pressFingers();
  await waitForText(page, 'Replay');
});

captureState('keyboard-no-player', (page) => openFeature(page, 'Keyboard', 'no-players'));

captureState('channels', async (page) => {
  await openFeature(page, 'Channels');
  for (const name of [/^Daily News/, /^Nature/, /^Cinema/]) {
    await tapButton(page, name);
    await tapButton(page, 'Channels');
  }
});

captureState('channels-300', async (page) => {
  const apps = Array.from(
    { length: 300 },
    (_, index) => `<app id="x${index}">Regional Channel Number ${index + 1}</app>`,
  );
  await page.route('**/query/apps', (route) =>
    route.fulfill({ body: `<apps>${apps.join('')}</apps>` }),
  );
  await openFeature(page, 'Channels');
  await waitForText(page, '300 on');
});

captureState('channels-loading', async (page) => {
  await page.route('**/query/apps', () => undefined);
  await openFeature(page, 'Channels');
});

captureState('channels-launching', async (page) => {
  await page.route('**/launch/*', () => undefined);
  await openFeature(page, 'Channels');
  await tapButton(page, /^Nature/);
});

captureState('channels-no-match', async (page) => {
  await openFeature(page, 'Channels');
  await page.getByLabel('Search channels').fill('weather');
  await simulateSystemKeyboard(page);
});

captureState('channels-cached', (page) => openFeature(page, 'Channels', 'no-wifi'));

captureState('channels-empty', (page) => openFeature(page, 'Channels', 'no-channels'));

captureState('channels-error', (page) => openFeature(page, 'Channels', 'unreachable'));

captureState('channels-refused', (page) => openFeature(page, 'Channels', 'needs-permission'));

captureState('channels-no-player', (page) => openFeature(page, 'Channels', 'no-players'));
