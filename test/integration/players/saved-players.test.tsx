import { listChannels } from '@swipe-remote/app/src/database/channel-repository';
import { listPlayers } from '@swipe-remote/app/src/database/player-repository';
import { TV_PROFILE } from '@swipe-remote/dev/fake-player/player-profiles';
import { createCachedChannels } from '@swipe-remote/dev/fakes/database-seed';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { openTab, pressButton } from '../../support/app/controls';
import {
  deletePlayer,
  listSavedRows,
  renamePlayer,
  selectPlayerOption,
} from '../../support/app/players-screen';
import {
  getHeaderLabel,
  listToasts,
  openQuickSwitch,
  switchPlayer,
} from '../../support/app/remote-screen';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

const TV_ROW = 'Living Room TV | TCL Roku TV · 192.0.2.10 | Seen just now';
const STICK_ROW = 'Bedroom | Roku Stick · 192.0.2.11 | Not seen yet';

function renderAppWithTwoPlayers() {
  return renderApp({
    players: [
      { ...SAVED_TV, lastSeenAt: null },
      { ...SAVED_STICK, lastSeenAt: null },
    ],
    channels: createCachedChannels(TV_PROFILE, 0),
  });
}

test('lists the saved players after Manage players', async () => {
  await renderAppWithTwoPlayers();
  await openQuickSwitch();

  await pressButton('Manage players');

  expect(listSavedRows()).toEqual([TV_ROW, STICK_ROW]);
});

test('marks the active player', async () => {
  await renderAppWithTwoPlayers();

  await openTab('Players');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Living Room TV/);
});

test.each([
  ['   ', 'Enter a name'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
])('rejects the name "%s" and keeps the saved one', async (input, expectedMessage) => {
  const { sqlite } = await renderApp({ players: [SAVED_TV] });

  await renamePlayer('Living Room TV', input);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listPlayers(sqlite.database)).toMatchObject([{ name: 'Living Room TV' }]);
});

describe('Delete', () => {
  test('keeps the player when the confirmation is cancelled', async () => {
    await renderAppWithTwoPlayers();
    await selectPlayerOption('Bedroom', 'Delete');

    await pressButton('Cancel');

    expect(listSavedRows()).toEqual([TV_ROW, STICK_ROW]);
  });

  test.each([
    ['Living Room TV', 'No player selected'],
    ['Bedroom', 'Living Room TV'],
  ])('of %s leaves "%s" on Remote', async (playerName, expectedText) => {
    await renderAppWithTwoPlayers();

    await deletePlayer(playerName);
    await openTab('Remote');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("removes the player's cached channels", async () => {
    const { sqlite } = await renderAppWithTwoPlayers();

    await deletePlayer('Living Room TV');

    expect(listChannels(sqlite.database, SAVED_TV.id)).toEqual([]);
  });

  test('is not undone by a status response that arrives later', async () => {
    await renderApp({ players: [SAVED_TV], beforeLaunch: ({ tv }) => (tv.delayMs = 1000) });

    await deletePlayer('Living Room TV');
    await advanceTime(1000);

    expect(listSavedRows()).toEqual([]);
  });
});

describe('a restart', () => {
  test.each([
    ['a new name', () => renamePlayer('Living Room TV', '  Den '), 'Den, Connected'],
    ['a change of player', () => switchPlayer(/Bedroom/), 'Bedroom, Connected'],
  ])('keeps %s', async (_change, applyChange, expectedLabel) => {
    const { restartApp } = await renderAppWithTwoPlayers();
    await applyChange();

    await restartApp();

    expect(getHeaderLabel()).toBe(expectedLabel);
  });

  test('keeps a player that was added from a scan', async () => {
    const { restartApp } = await renderApp();
    await pressButton('Find players');
    await pressButton(/Bedroom/);

    await restartApp();

    expect(getHeaderLabel()).toBe('Bedroom, Connected');
  });

  test('does not restore a deleted player', async () => {
    const { restartApp } = await renderAppWithTwoPlayers();
    await deletePlayer('Living Room TV');

    await restartApp();
    await openTab('Players');

    expect(listSavedRows()).toEqual([STICK_ROW]);
  });
});

describe('a failed database write', () => {
  const WRITE_FAILED_MESSAGE = "Couldn't save. Check that your phone has free space";

  describe.each([
    ['Rename', () => renamePlayer('Living Room TV', 'Den')],
    ['Delete', () => deletePlayer('Living Room TV')],
    ['quick switch', () => switchPlayer(/Bedroom/)],
  ])('of %s', (_action, applyChange) => {
    test('is reported', async () => {
      const { sqlite } = await renderAppWithTwoPlayers();
      sqlite.setReadOnly(true);

      await applyChange();

      expect(listToasts()).toEqual([WRITE_FAILED_MESSAGE]);
    });

    test('changes nothing', async () => {
      const { sqlite } = await renderAppWithTwoPlayers();
      sqlite.setReadOnly(true);

      await applyChange();
      await pressButton('Dismiss');
      await openTab('Remote');

      expect(getHeaderLabel()).toBe('Living Room TV, Connected');
    });
  });

  test('of a found player is reported', async () => {
    const { sqlite } = await renderApp();
    await pressButton('Find players');
    sqlite.setReadOnly(true);

    await pressButton(/Bedroom/);

    expect(listToasts()).toEqual([WRITE_FAILED_MESSAGE]);
  });

  test('of a found player leaves it unsaved', async () => {
    const { sqlite } = await renderApp();
    await pressButton('Find players');
    sqlite.setReadOnly(true);

    await pressButton(/Bedroom/);

    expect(listSavedRows()).toEqual([]);
  });
});
