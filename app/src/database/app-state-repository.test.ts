import { openPreparedSqlite } from '../../../test/support/database/prepared-sqlite';
import { getOrCreateAppState, updateAppState } from './app-state-repository';

test('returns the default settings on a new installation', async () => {
  const database = await openPreparedSqlite();

  expect(getOrCreateAppState(database)).toEqual({
    activePlayerId: null,
    buttonModeOn: false,
    hapticsOn: true,
    keepScreenOn: true,
    repeatMs: 150,
    reviewPromptShown: false,
    sessionCount: 0,
    showArrows: true,
    showPlaybackButtons: true,
  });
});

test('updates only the given fields', async () => {
  const database = await openPreparedSqlite();
  const initialAppState = getOrCreateAppState(database);

  updateAppState(database, { hapticsOn: false });
  updateAppState(database, { repeatMs: 300 });

  expect(getOrCreateAppState(database)).toEqual({
    ...initialAppState,
    hapticsOn: false,
    repeatMs: 300,
  });
});

test('rejects an activePlayerId that matches no player', async () => {
  const database = await openPreparedSqlite();
  getOrCreateAppState(database);

  expect(() => updateAppState(database, { activePlayerId: 'player-1' })).toThrow('FOREIGN KEY');
});
