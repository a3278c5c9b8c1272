import { screen, within } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { openTab, pressButton } from '../../support/app/controls';
import { openFeature, pullToRefresh } from '../../support/app/feature-screens';

function listTileNames() {
  const tiles = within(screen.getByLabelText('Channel list')).getAllByRole('button');
  return tiles.map((tile) => tile.props.accessibilityLabel);
}

test('returns to Remote after a launch', async () => {
  await openFeature('Channels');

  await pressButton('Cinema');

  expect(screen.getByTestId('gesture-surface')).toBeOnTheScreen();
});

test.each([
  ['Player not responding', { fault: 'silent' }],
  ['Player not responding', { fault: 'unavailable' }],
  ["Enable control by mobile apps in the player's network settings", { fault: 'refusing' }],
  ['That channel is no longer installed', { channels: [{ id: '103', name: 'Daily News' }] }],
])('stays on Channels with the toast "%s" for a TV with %j', async (message, tvFields) => {
  const { tv } = await openFeature('Channels');
  Object.assign(tv, tvFields);

  await pressButton('Cinema');
  await advanceTime(1500);

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Channels' })).toBeOnTheScreen();
});

test('removes a channel that is no longer installed', async () => {
  const { tv } = await openFeature('Channels');
  tv.channels = [{ id: '103', name: 'Daily News' }];

  await pressButton('Cinema');

  expect(listTileNames()).toEqual(['Daily News']);
});

test('keeps the player connected when a channel is no longer installed', async () => {
  const { tv, phone } = await openFeature('Channels');
  tv.channels = [{ id: '103', name: 'Daily News' }];

  await pressButton('Cinema');

  expect(phone.announcements).toEqual([
    'Living Room TV: Connected',
    'That channel is no longer installed',
  ]);
});

test('ignores a second tap while a launch is pending', async () => {
  const { tv } = await openFeature('Channels');
  tv.delayMs = 500;

  await pressButton('Cinema');
  await pressButton('Daily News');
  await advanceTime(1000);

  expect(tv.launchedChannelIds).toEqual(['101']);
});

test('does not navigate when a launch succeeds after Channels has closed', async () => {
  const { tv } = await openFeature('Channels');
  tv.delayMs = 500;
  await pressButton('Cinema');
  await pressButton('Close');
  await openTab('Settings');

  await advanceTime(500);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

describe('recent channels', () => {
  test('come first, newest first, after a restart and a refresh', async () => {
    const { restartApp } = await openFeature('Channels');
    await pressButton('Daily News');
    await advanceTime(100);
    await pressButton('Channels');
    await pressButton('Radio Wave');
    await restartApp();

    await pressButton('Channels');
    await pullToRefresh();

    expect(listTileNames().slice(0, 3)).toEqual(['Radio Wave, running', 'Daily News', 'Cinema']);
  });

  test('include a channel that was launched during a refresh', async () => {
    const { tv } = await openFeature('Channels');
    tv.delayMs = 1000;
    await pullToRefresh();
    tv.delayMs = 0;
    await pressButton('Radio Wave');
    await advanceTime(1000);

    await pressButton('Channels');

    expect(listTileNames()[0]).toBe('Radio Wave, running');
  });

  test('omit a failed launch', async () => {
    const { tv } = await openFeature('Channels');
    tv.fault = 'refusing';
    await pressButton('Radio Wave');
    await pressButton('Close');

    await pressButton('Channels');

    expect(listTileNames()[0]).toBe('Cinema');
  });

  test('do not block the return to Remote when they cannot be saved', async () => {
    const { sqlite } = await openFeature('Channels');
    sqlite.setReadOnly(true);

    await pressButton('Cinema');

    expect(screen.getByTestId('gesture-surface')).toBeOnTheScreen();
  });
});
