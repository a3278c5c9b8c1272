import { STICK_PROFILE, TV_PROFILE } from '@swipe-remote/dev/fake-player/player-profiles';
import { createSsdpResponse } from '@swipe-remote/dev/fakes/fake-udp-network';
import * as fc from 'fast-check';
import { ok } from 'neverthrow';

import { advanceClock } from '../../../test/support/network/fake-clock';
import { createFakeLan, LAN_SUBNET } from '../../../test/support/network/fake-lan';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';

const TV_IP = '192.0.2.10';

async function createLanWithTv(udpFault = null) {
  const lan = createFakeLan();
  lan.udp.fault = udpFault;
  return { lan, tv: await lan.addPlayer(TV_PROFILE, TV_IP) };
}

/** Starts a search and advances the clock by `elapsedMs`. */
async function runSearch(lan, elapsedMs, subnet = LAN_SUBNET) {
  const controller = new AbortController();
  const foundIps = [];
  const result = lan.services.searchPlayers({
    subnet,
    signal: controller.signal,
    onPlayerFound: ({ address }) => foundIps.push(address.ip),
  });
  await advanceClock(elapsedMs);
  return { controller, foundIps, result };
}

test('reports each player as soon as it responds to SSDP', async () => {
  const { lan } = await createLanWithTv();
  await lan.addPlayer(STICK_PROFILE, '192.0.2.11');

  const { foundIps } = await runSearch(lan, 0);

  expect(foundIps.sort()).toEqual(['192.0.2.10', '192.0.2.11']);
});

test('reports a player once when SSDP and the scan find it together', async () => {
  const { lan, tv } = await createLanWithTv();
  lan.movePlayer(tv, '192.0.2.101');

  const { foundIps } = await runSearch(lan, 5000);

  expect(foundIps).toEqual(['192.0.2.101']);
});

test('without a subnet, sends one request to each SSDP responder and no other', async () => {
  const { lan } = await createLanWithTv();

  await runSearch(lan, 5000, null);

  expect(lan.traffic.requestUrls).toEqual(['http://192.0.2.10:8060/query/device-info']);
});

test('does not report a responder whose device info is malformed', async () => {
  const { lan, tv } = await createLanWithTv();
  tv.fault = 'malformed';

  const { foundIps } = await runSearch(lan, 5000);

  expect(foundIps).toEqual([]);
});

test('sends no request for the response of another kind of device', async () => {
  const lan = createFakeLan();
  const text = 'HTTP/1.1 200 OK\r\nST: upnp:rootdevice\r\nLOCATION: http://192.0.2.7:80/\r\n';
  await runSearch(lan, 0, null);

  lan.udp.deliverMessage({ text, senderIp: '192.0.2.7' });

  expect(lan.traffic.requestUrls).toEqual([]);
});

test('with multicast dropped, finds a player at any address of a /24 within 5 s', async () => {
  const { lan, tv } = await createLanWithTv('multicast-dropped');
  tv.delayMs = 800;
  const octetPairs = fc.uniqueArray(fc.integer({ min: 1, max: 254 }), {
    minLength: 2,
    maxLength: 2,
  });
  const property = fc.asyncProperty(octetPairs, async (octets) => {
    const [phoneIp, playerIp] = octets.map((octet) => `192.0.2.${octet}`);
    lan.movePlayer(tv, playerIp);

    const { foundIps } = await runSearch(lan, 5000, { phoneIp, prefixLength: 24 });

    expect(foundIps).toEqual([playerIp]);
  });

  const examples = [[[1, 254]], [[254, 1]]];
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 6, examples });
});

test('scans the subnet when no UDP socket can be bound', async () => {
  const { lan } = await createLanWithTv('bind-failed');

  const { foundIps } = await runSearch(lan, 5000);

  expect(foundIps).toEqual([TV_IP]);
});

test('completes a keypress during the scan without any time passing', async () => {
  const { lan } = await createLanWithTv('multicast-dropped');
  await runSearch(lan, 100);

  const result = await lan.services.ecpClient.sendKeypress({ ip: TV_IP, port: 8060 }, 'Up');

  expect(result).toEqual(ok());
});

describe.each([
  ['one host with 2,000 ports', (index) => ({ ip: '192.0.2.66', port: 10_000 + index })],
  ['250 foreign hosts', (index) => ({ ip: `198.51.100.${index % 250}`, port: 10_000 + index })],
  ['every local address', (index) => ({ ip: `192.0.2.${index % 256}`, port: 10_000 + index })],
])('during an SSDP flood from %s', (_description, createAddress) => {
  async function runFloodedSearch() {
    const { lan } = await createLanWithTv('multicast-dropped');
    const { foundIps } = await runSearch(lan, 0);
    for (let index = 0; index < 2000; index += 1) {
      const address = createAddress(index);
      lan.udp.deliverMessage(createSsdpResponse({ profile: STICK_PROFILE, address }));
    }
    lan.udp.fault = null;
    await advanceClock(5000);
    return { lan, foundIps };
  }

  test('finds the real player', async () => {
    const { foundIps } = await runFloodedSearch();

    expect(foundIps).toEqual([TV_IP]);
  });

  test('runs at most 58 requests at once', async () => {
    const { lan } = await runFloodedSearch();

    expect(lan.traffic.peakPendingCount).toBeLessThanOrEqual(58);
  });
});

test('reports no player after an abort', async () => {
  const { lan, tv } = await createLanWithTv();
  tv.delayMs = 200;
  const { controller, foundIps } = await runSearch(lan, 100);

  controller.abort();
  await advanceClock(5000);

  expect(foundIps).toEqual([]);
});

test.each([
  ['timer', () => jest.getTimerCount()],
  ['socket', (lan) => lan.udp.openSocketCount],
  ['request', (lan) => lan.traffic.pendingCount],
])('leaves no %s after 5 s', async (_resource, countResources) => {
  const { lan } = await createLanWithTv();

  await runSearch(lan, 5000);

  expect(countResources(lan)).toBe(0);
});

test.each([
  ['send-denied', true],
  [null, false],
])(
  'after an empty search with UDP fault %s, isPermissionDenied is %s',
  async (fault, isPermissionDenied) => {
    const lan = createFakeLan();
    lan.udp.fault = fault;

    const { result } = await runSearch(lan, 5000);

    expect(await result).toEqual({ isPermissionDenied });
  },
);

test('infers no denial from a failed send when the scan finds a player', async () => {
  const { lan } = await createLanWithTv('send-denied');

  const { result } = await runSearch(lan, 5000);

  expect(await result).toEqual({ isPermissionDenied: false });
});
