import { openScenario, openTab, tapButton, waitForText } from '../support/browser/preview-test';
import { captureState, simulateSystemKeyboard } from './capture';

async function openPlayers(page, scenario) {
  await openScenario(page, scenario);
  await openTab(page, 'Players');
}

async function openPlayerOptions(page) {
  await openPlayers(page, 'many-players');
  await tapButton(page, /^Options for Upstairs/);
}

async function submitIpAddress(page, ip) {
  await openPlayers(page, 'locked');
  await tapButton(page, 'Add by IP');
  await simulateSystemKeyboard(page);
  await page.getByRole('textbox').fill(ip);
  await tapButton(page, 'Add player');
}

captureState('players-idle', (page) => openPlayers(page, 'no-players'));

captureState('players-scanning', async (page) => {
  await openScenario(page, 'no-players');
  await tapButton(page, 'Find players');
});

captureState('players-found', async (page) => {
  await page.goto('/');
  await tapButton(page, 'Find players');
  await tapButton(page, /^Living Room TV/);
  await openTab(page, 'Players');
});

captureState('players-nothing-found', async (page) => {
  await openScenario(page, 'no-players');
  await tapButton(page, 'Find players');
  await waitForText(page, 'No players found');
});

captureState('players-permission-denied', async (page) => {
  await openScenario(page, 'permission-denied');
  await tapButton(page, 'Find players');
  await waitForText(page, 'Allow local network access');
});

captureState('players-permission-revoked', async (page) => {
  await openPlayers(page, 'permission-revoked');
  await tapButton(page, 'Scan');
  await waitForText(page, 'Allow local network access');
});

captureState('players-nothing-new', async (page) => {
  await openPlayers(page, 'locked');
  await tapButton(page, 'Scan');
  await waitForText(page, 'No new players found');
});

captureState('players-no-wifi', (page) => openPlayers(page, 'no-wifi'));

captureState('players-many', (page) => openPlayers(page, 'many-players'));

captureState('players-many-scanning', async (page) => {
  await openPlayers(page, 'many-players');
  await tapButton(page, 'Scan');
});

captureState('players-add-by-ip-invalid', (page) => submitIpAddress(page, '127.0.0.420'));

captureState('players-add-by-ip-busy', async (page) => {
  await page.route('http://127.0.0.42:8060/**', () => undefined);
  await submitIpAddress(page, '127.0.0.42');
});

captureState('players-add-by-ip-unreachable', async (page) => {
  await submitIpAddress(page, '127.0.0.42');
  await waitForText(page, 'Nothing answered');
});

captureState('players-options', openPlayerOptions);

captureState('players-rename', async (page) => {
  await openPlayerOptions(page);
  await tapButton(page, 'Rename');
});

captureState('players-delete', async (page) => {
  await openPlayerOptions(page);
  await tapButton(page, 'Delete');
});
