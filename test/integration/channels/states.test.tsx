import { screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { advanceTime } from '../../support/app/app-time';
import { changeText, pressButton } from '../../support/app/controls';
import { openFeature, pullToRefresh } from '../../support/app/feature-screens';

function openChannelsOfTv(tvFields) {
  return openFeature('Channels', { beforeLaunch: ({ tv }) => Object.assign(tv, tvFields) });
}

describe('without a list', () => {
  test('shows a skeleton until the TV responds', async () => {
    await openChannelsOfTv({ delayMs: 500 });

    expect(screen.getByRole('progressbar', { name: 'Loading channels' })).toBeOnTheScreen();
  });

  test.each([
    ['No channels returned', { channels: [] }],
    ["Couldn't load channels", { fault: 'unavailable' }],
    ['Let this phone control your TV', { controlMode: 'limited' }],
    ['Let this phone control your TV', { controlMode: 'disabled' }],
  ])('shows "%s" for a TV with %j', async (title, tvFields) => {
    await openChannelsOfTv(tvFields);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test.each([
    ['Retry', { fault: 'unavailable' }, { fault: null }],
    ['Check again', { controlMode: 'limited' }, { controlMode: 'enabled' }],
  ])('%s loads the list once the TV returns it', async (buttonName, tvFields, repairedFields) => {
    const { tv } = await openChannelsOfTv(tvFields);
    Object.assign(tv, repairedFields);

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Cinema' })).toBeOnTheScreen();
  });

  test('Retry finds a TV that has moved to another address', async () => {
    const { lan, tv } = await openChannelsOfTv({ channels: [] });
    tv.channels = [{ id: '101', name: 'Cinema' }];
    lan.movePlayer(tv, '192.0.2.99');

    await pressButton('Retry');
    await advanceTime(2500);

    expect(screen.getByText('1 on Living Room TV')).toBeOnTheScreen();
  });

  test('offers Find players without an active player', async () => {
    await openFeature('Channels', { players: [] });

    expect(screen.getByRole('heading', { name: 'Channels' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find players' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('shows only the matching channels', async () => {
    await openFeature('Channels');

    await changeText(screen.getByLabelText('Search channels'), 'news');

    const list = within(screen.getByLabelText('Channel list'));
    expect(list.getByRole('button')).toHaveAccessibleName('Daily News');
  });

  test('offers all channels when none matches', async () => {
    await openFeature('Channels');
    await changeText(screen.getByLabelText('Search channels'), 'zzz');

    await pressButton('Show all channels');

    expect(screen.getByRole('button', { name: 'Cinema' })).toBeOnTheScreen();
  });
});

describe('a tile', () => {
  test('shows initials without an icon', async () => {
    await openFeature('Channels');

    const tile = within(screen.getByRole('button', { name: 'Indie Shorts' }));
    expect(tile.getByText('IS')).toBeOnTheScreen();
  });

  test('caches its icon on disk by player and channel', async () => {
    await openFeature('Channels');

    const tile = screen.getByRole('button', { name: 'Cinema' });
    expect(tile.findByType(Image).props).toMatchObject({
      cachePolicy: 'memory-disk',
      source: { uri: 'http://192.0.2.10:8060/query/icon/101', cacheKey: 'FAKETV000001/101' },
    });
  });

  test('marks the running channel, also in a cached list', async () => {
    const { tv } = await openFeature('Channels');
    await pressButton('Close');
    tv.runningChannelId = '103';

    await pressButton('Channels');

    expect(screen.getByRole('button', { name: 'Daily News, running' })).toBeOnTheScreen();
  });

  test('keeps its running mark when an older request times out', async () => {
    const { tv } = await openChannelsOfTv({ runningChannelId: '103' });
    await pressButton('Close');
    tv.fault = 'silent';
    await pressButton('Channels');
    tv.fault = null;
    await pullToRefresh();

    await advanceTime(1500);

    expect(screen.getByRole('button', { name: 'Daily News, running' })).toBeOnTheScreen();
  });
});
