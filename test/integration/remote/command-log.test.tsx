import { createAppStore } from '@swipe-remote/app/src/state/app-store';
import { TV_PROFILE } from '@swipe-remote/dev/fake-player/player-profiles';
import { seedDatabase } from '@swipe-remote/dev/fakes/database-seed';

import { createFakeLan } from '../../support/network/fake-lan';
import { createFakePhone } from '../../support/app/fake-phone';
import { openMemorySqlite } from '../../support/database/memory-sqlite';
import { SAVED_TV } from '../../support/app/render-app';

/** No screen shows the log, so these tests read the store. */
async function createTestStore() {
  const { database } = await openMemorySqlite();
  await seedDatabase(database, { players: [SAVED_TV] });
  const lan = createFakeLan();
  const tv = await lan.addPlayer(TV_PROFILE, SAVED_TV.ip);
  const services = { ...lan.services, ...createFakePhone().services };
  return { tv, ...(await createAppStore(services, database)) };
}

async function sendKeys(actions, keys) {
  for (const key of keys) await actions.sendKey(SAVED_TV.id, key);
}

test('records the key, time and outcome of each command', async () => {
  const { tv, store, actions } = await createTestStore();
  jest.setSystemTime(new Date('2026-01-15T12:00:00.000Z'));

  await sendKeys(actions, ['Up']);
  tv.fault = 'refusing';
  await sendKeys(actions, ['Home']);

  expect(store.getState().commandLog).toEqual([
    { key: 'Up', at: '2026-01-15T12:00:00.000Z', ok: true, error: null },
    { key: 'Home', at: '2026-01-15T12:00:00.000Z', ok: false, error: 'refused' },
  ]);
});

test('keeps the last 20 commands', async () => {
  const { store, actions } = await createTestStore();

  await sendKeys(actions, ['Home', ...Array(20).fill('Down')]);

  expect(store.getState().commandLog.map(({ key }) => key)).toEqual(Array(20).fill('Down'));
});

test('records a typed character as Lit', async () => {
  const { store, actions } = await createTestStore();

  await actions.createTextTransport(SAVED_TV.id).sendCharacter('ж');

  expect(store.getState().commandLog).toEqual([
    { key: 'Lit', at: expect.any(String), ok: true, error: null },
  ]);
});
