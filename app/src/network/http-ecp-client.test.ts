import { TV_PROFILE } from '@swipe-remote/dev/fake-player/player-profiles';
import * as fc from 'fast-check';
import { err, ok } from 'neverthrow';

import { advanceClock } from '../../../test/support/network/fake-clock';
import { createFakeLan } from '../../../test/support/network/fake-lan';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';

const ADDRESS = { ip: '192.0.2.10', port: 8060 };
const UNREACHABLE = err({ kind: 'unreachable' });

async function createTestClient(playerSettings = {}) {
  const lan = createFakeLan();
  const player = Object.assign(await lan.addPlayer(TV_PROFILE, ADDRESS.ip), playerSettings);
  return { client: lan.services.ecpClient, player };
}

describe('sendKeypress', () => {
  test('posts the key', async () => {
    const { client, player } = await createTestClient();

    await client.sendKeypress(ADDRESS, 'InstantReplay');

    expect(player.receivedRequests).toEqual(['POST /keypress/InstantReplay']);
  });

  test.each([
    [{ controlMode: 'limited' }, { kind: 'refused', httpStatus: 403 }],
    [{ controlMode: 'disabled' }, { kind: 'refused', httpStatus: 401 }],
    [{ fault: 'refusing' }, { kind: 'refused', httpStatus: 403 }],
    [{ fault: 'unavailable' }, { kind: 'unexpected-status', httpStatus: 503 }],
    [{ fault: 'resetting' }, { kind: 'unreachable' }],
  ])('maps a player with %j to %j', async (playerSettings, expectedError) => {
    const { client } = await createTestClient(playerSettings);

    expect(await client.sendKeypress(ADDRESS, 'Select')).toEqual(err(expectedError));
  });

  test('reports a 404 as an unexpected status', async () => {
    const { client, player } = await createTestClient();
    jest.spyOn(player, 'routeRequest').mockReturnValue({ status: 404 });

    const result = await client.sendKeypress(ADDRESS, 'Select');

    expect(result).toEqual(err({ kind: 'unexpected-status', httpStatus: 404 }));
  });

  test('does not retry after a connection reset', async () => {
    const { client, player } = await createTestClient({ fault: 'resetting' });

    await client.sendKeypress(ADDRESS, 'Select');
    await advanceClock(5000);

    expect(player.receivedRequests).toEqual(['POST /keypress/Select']);
  });

  test.each([
    [1499, {}, ok()],
    [1501, {}, UNREACHABLE],
    [301, { timeoutMs: 300 }, UNREACHABLE],
  ])(
    'applies the timeout to a delay of %i ms with %j',
    async (delayMs, options, expectedResult) => {
      const { client } = await createTestClient({ delayMs });

      const request = client.sendKeypress(ADDRESS, 'Up', options);
      await advanceClock(delayMs);

      expect(await request).toEqual(expectedResult);
    },
  );
});

describe('sendCharacter', () => {
  test.each([
    ['a', 'Lit_a'],
    [' ', 'Lit_%20'],
    ['+', 'Lit_%2B'],
    ['#', 'Lit_%23'],
    ['.', 'Lit_%2E'],
    ["'", 'Lit_%27'],
    ['😀', 'Lit_%F0%9F%98%80'],
  ])('sends %j as %s', async (character, expectedKey) => {
    const { client, player } = await createTestClient();

    await client.sendCharacter(ADDRESS, character);

    expect(player.receivedRequests).toEqual([`POST /keypress/${expectedKey}`]);
  });

  test.each(['grapheme-ascii', 'binary'])('delivers any %s character unchanged', async (unit) => {
    const { client, player } = await createTestClient();
    const characters = fc.string({ unit, minLength: 1, maxLength: 1 });
    const property = fc.asyncProperty(characters, async (character) => {
      await client.sendCharacter(ADDRESS, character);

      expect(player.receivedKeys.at(-1)).toBe(`Lit_${character}`);
    });

    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
  });
});

describe('launchChannel', () => {
  test('makes the channel the running one', async () => {
    const { client } = await createTestClient();

    await client.launchChannel(ADDRESS, 'tvinput.hdmi1');

    expect(await client.getRunningChannelId(ADDRESS)).toEqual(ok('tvinput.hdmi1'));
  });

  test('keeps the id in one path segment', async () => {
    const { client, player } = await createTestClient();

    await client.launchChannel(ADDRESS, '../keypress/Home?a');

    expect(player.receivedRequests).toEqual(['POST /launch/..%2Fkeypress%2FHome%3Fa']);
  });

  test('reports a 404 as a channel that is not installed', async () => {
    const { client } = await createTestClient();

    const result = await client.launchChannel(ADDRESS, '999');

    expect(result).toEqual(err({ kind: 'channel-not-installed', httpStatus: 404 }));
  });
});

describe('getDeviceInfo', () => {
  test.each([
    ['enabled', { source: 'device-info', controlMode: 'allowed' }],
    ['unreported', { source: 'device-info', controlMode: 'unreported' }],
    ['limited', { source: 'device-info', controlMode: 'restricted' }],
    ['disabled', { source: 'upnp-description', controlMode: 'restricted' }],
  ])('identifies a player whose control is %s', async (controlMode, expectedFields) => {
    const { client } = await createTestClient({ controlMode });

    const result = await client.getDeviceInfo(ADDRESS);

    expect(result._unsafeUnwrap()).toMatchObject({ serial: 'FAKETV000001', ...expectedFields });
  });

  test('applies one timeout to device info and the UPnP description together', async () => {
    const { client } = await createTestClient({ controlMode: 'disabled', delayMs: 1000 });

    const request = client.getDeviceInfo(ADDRESS);
    await advanceClock(2000);

    expect(await request).toEqual(err({ kind: 'refused', httpStatus: 401 }));
  });

  test('ends when the signal aborts', async () => {
    const { client } = await createTestClient({ fault: 'silent' });
    const controller = new AbortController();

    const request = client.getDeviceInfo(ADDRESS, { signal: controller.signal });
    await advanceClock(100);
    controller.abort();

    expect(await request).toEqual(UNREACHABLE);
  });
});

test('getChannels reports a refusal instead of an empty list', async () => {
  const { client } = await createTestClient({ controlMode: 'limited' });

  expect(await client.getChannels(ADDRESS)).toEqual(err({ kind: 'refused', httpStatus: 403 }));
});

describe.each(['getDeviceInfo', 'getChannels', 'getRunningChannelId'])('%s', (methodName) => {
  test.each([
    ['silent', 'unreachable'],
    ['resetting', 'unreachable'],
    ['truncating', 'unreachable'],
    ['malformed', 'invalid-response'],
    ['oversized', 'invalid-response'],
  ])('reports the fault "%s" as %s', async (fault, expectedKind) => {
    const { client } = await createTestClient({ fault });

    const request = client[methodName](ADDRESS);
    await advanceClock(1500);

    expect(await request).toEqual(err({ kind: expectedKind }));
  });
});
