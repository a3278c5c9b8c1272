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

captureState('players-no-wifi', (page) => openPlayers(page, 'no-wifi'));

captureState('players-many', (page) => openPlayers(page, 'many-players'));

captureState('players-add-by-ip-invalid', async (page) => {
  await openPlayers(page, 'locked');
  await tapButton(page, 'Add by IP');
  await page.getByRole('textbox').fill('127.0.0.420');
  await tapButton(page, 'Add player');
  await simulateSystemKeyboard(page);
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
