import { channelTable } from '@swipe-remote/app/src/database/schema';
import { TV_PROFILE } from '@swipe-remote/dev/fake-player/player-profiles';
import { createCachedChannels } from '@swipe-remote/dev/fakes/database-seed';
import { NO_WIFI_STATUS } from '@swipe-remote/dev/fakes/fake-system-status';
import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { advanceTime } from '../../support/app/app-time';
import { pressButton } from '../../support/app/controls';
import { WIFI_STATUS } from '../../support/app/fake-phone';
import { openFeature, pullToRefresh } from '../../support/app/feature-screens';
import { SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

const HOUR_MS = 3_600_000;

/** Returns a cache of one channel, "Old Films", which the TV no longer has. */
function createCache(ageHours) {
  const profile = { ...TV_PROFILE, channels: [{ id: '900', name: 'Old Films' }] };
  return createCachedChannels(profile, ageHours * HOUR_MS);
}

test('opens a 23-hour-old list without requesting it', async () => {
  const { tv } = await openFeature('Channels', { channels: createCache(23) });

  expect(screen.getByRole('button', { name: 'Old Films' })).toBeOnTheScreen();
  expect(tv.receivedRequests).not.toContain('GET /query/apps');
  expect(screen.queryByText('cached')).toBeNull();
});

test('replaces a 24-hour-old list', async () => {
  await openFeature('Channels', { channels: createCache(24) });

  expect(screen.getByText('12 on Living Room TV')).toBeOnTheScreen();
});

test('replaces a fresh list on pull to refresh', async () => {
  await openFeature('Channels', { channels: createCache(1) });

  await pullToRefresh();

  expect(screen.getByText('12 on Living Room TV')).toBeOnTheScreen();
});

test.each(['silent', 'malformed'])('labels an old list "cached" if the TV is %s', async (fault) => {
  await openFeature('Channels', {
    channels: createCache(72),
    beforeLaunch: ({ tv }) => (tv.fault = fault),
  });

  await advanceTime(1500);

  expect(screen.getByRole('button', { name: 'Old Films' })).toBeOnTheScreen();
  expect(screen.getByText('cached')).toBeOnTheScreen();
  expect(screen.getByText('Updated 3 days ago')).toBeOnTheScreen();
});

test('shows the fetched list as "cached" after a restart without Wi-Fi', async () => {
  const { phone, restartApp } = await openFeature('Channels');
  await phone.setNetworkStatus(NO_WIFI_STATUS);
  await restartApp();

  await pressButton('Channels');

  expect(screen.getByRole('button', { name: 'Cinema' })).toBeOnTheScreen();
  expect(screen.getByText('cached')).toBeOnTheScreen();
});

test('sends no request for an expired list without Wi-Fi', async () => {
  const { lan } = await openFeature('Channels', {
    channels: createCache(72),
    beforeLaunch: ({ phone }) => phone.setNetworkStatus(NO_WIFI_STATUS),
  });

  expect(lan.traffic.requestUrls).toEqual([]);
});

test('refreshes an expired list when Wi-Fi returns', async () => {
  const { phone } = await openFeature('Channels', {
    channels: createCache(72),
    beforeLaunch: (app) => app.phone.setNetworkStatus(NO_WIFI_STATUS),
  });

  await phone.setNetworkStatus(WIFI_STATUS);

  expect(screen.getByText('12 on Living Room TV')).toBeOnTheScreen();
});

test('does not label a refreshed list "cached" when an older refresh times out', async () => {
  const { tv } = await openFeature('Channels');
  tv.fault = 'silent';
  await pullToRefresh();
  tv.fault = null;
  await pullToRefresh();

  await advanceTime(1500);

  expect(screen.queryByText('cached')).toBeNull();
});

test("does not show another player's list", async () => {
  await openFeature('Channels', { players: [SAVED_STICK, SAVED_TV], channels: createCache(1) });

  expect(screen.getByText('9 on Bedroom')).toBeOnTheScreen();
});

test("discards the list of another player that took the TV's address", async () => {
  await openFeature('Channels', {
    channels: createCache(72),
    beforeLaunch: ({ lan, stick }) => lan.movePlayer(stick, SAVED_TV.ip),
  });

  expect(screen.getByRole('button', { name: 'Old Films' })).toBeOnTheScreen();
});

test('shows a list that cannot be saved', async () => {
  const { sqlite } = await openFeature('Channels', { channels: createCache(1) });
  sqlite.setReadOnly(true);

  await pullToRefresh();

  expect(screen.getByText('12 on Living Room TV')).toBeOnTheScreen();
});

test('reports a list that cannot be saved', async () => {
  const { sqlite } = await openFeature('Channels', { channels: createCache(1) });
  sqlite.setReadOnly(true);

  await pullToRefresh();

  expect(screen.getByRole('alert', { name: /^Couldn't save/ })).toBeOnTheScreen();
});

test('loads the list from the TV when the cache cannot be read', async () => {
  await openFeature('Channels', {
    beforeLaunch: ({ sqlite }) => sqlite.database.run(sql`drop table ${channelTable}`),
  });

  expect(screen.getByText('12 on Living Room TV')).toBeOnTheScreen();
});

test('refreshes an expired list once control is enabled', async () => {
  const { tv } = await openFeature('Channels', {
    channels: createCachedChannels(TV_PROFILE, 72 * HOUR_MS),
    beforeLaunch: (app) => (app.tv.controlMode = 'limited'),
  });
  await pressButton(/^Enable control by mobile apps/);
  tv.controlMode = 'enabled';

  await pressButton('Check again');

  expect(screen.getByText('12 on Living Room TV')).toBeOnTheScreen();
});
