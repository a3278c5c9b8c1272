import { openScenario, openTab, tapButton, waitForText } from '../support/browser/preview-test';
import { captureState } from './capture';

async function openRemote(page, scenario, expectedStatus = 'Connected') {
  await openScenario(page, scenario);
  await waitForText(page, expectedStatus);
}

async function switchPlayer(page, name) {
  await tapButton(page, /^Living Room TV/);
  await page.getByRole('radio', { name }).first().tap();
}

captureState('remote-first-launch', async (page) => {
  await page.goto('/');
  await waitForText(page, 'No player selected');
});

captureState('remote-connected', (page) => openRemote(page, 'locked'));

captureState('remote-swipe', async (page, touchscreen) => {
  await openRemote(page, 'unlocked');
  await touchscreen.pressFingers({ heightRatio: 0.68, widthRatio: 0.35 });
  await touchscreen.moveFingers({ x: 130 });
});

captureState('remote-overlay', async (page, touchscreen) => {
  await openRemote(page, 'locked');
  await touchscreen.pressFingers();
  await waitForText(page, 'lift to cancel');
  await touchscreen.moveFingers({ y: 26 });
});

captureState('remote-stick', async (page) => {
  await openRemote(page, 'unlocked');
  await switchPlayer(page, 'Bedroom');
});

captureState('remote-long-name', async (page) => {
  await openRemote(page, 'many-players');
  await switchPlayer(page, 'Upstairs');
});

captureState('remote-unreachable', async (page, touchscreen) => {
  await openRemote(page, 'unreachable', 'Not responding');
  await touchscreen.swipeFingers({ y: -80 });
  await waitForText(page, 'Player not responding');
});

captureState('remote-waking', async (page) => {
  await openRemote(page, 'unreachable', 'Not responding');
  await tapButton(page, 'Power');
  await waitForText(page, 'Waking…');
});

captureState('remote-standby', async (page) => {
  await page.route('**/keypress/PowerOff', (route) => route.fulfill({ status: 200 }));
  await openRemote(page, 'unlocked');
  await tapButton(page, 'Power');
  await waitForText(page, 'Standby');
});

captureState('remote-no-wifi', (page) => openRemote(page, 'no-wifi', 'Not connected'));

captureState('remote-needs-permission', (page) =>
  openRemote(page, 'needs-permission', 'Needs permission'),
);

captureState('remote-permission-help', async (page) => {
  await openScenario(page, 'needs-permission');
  await tapButton(page, /^Enable control/);
});

captureState('remote-button-mode', (page) => openRemote(page, 'screen-reader'));

captureState('remote-switch-player', async (page) => {
  await openRemote(page, 'locked');
  await tapButton(page, /^Living Room TV/);
});

captureState('remote-switch-many-players', async (page) => {
  await openRemote(page, 'many-players');
  await tapButton(page, /^Living Room TV/);
});

captureState('review-prompt', async (page, touchscreen) => {
  await openRemote(page, 'review-prompt');
  await touchscreen.tapFingers();
  await waitForText(page, 'Rate Swipe Remote');
});

captureState('settings', async (page) => {
  await openScenario(page, 'unlocked');
  await openTab(page, 'Settings');
});

captureState('settings-screen-reader', async (page) => {
  await openScenario(page, 'screen-reader');
  await openTab(page, 'Settings');
});

captureState('settings-gesture-guide', async (page) => {
  await openScenario(page, 'locked');
  await openTab(page, 'Settings');
  await tapButton(page, 'Gesture guide');
});

captureState('startup-failure', async (page) => {
  await openScenario(page, 'startup-failure');
  await waitForText(page, 'Retry');
});
