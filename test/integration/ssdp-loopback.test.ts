import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { createPlayerServices } from '@swipe-remote/app/src/network/player-services';
import { LOOPBACK_IP, TV_PROFILE } from '@swipe-remote/dev/fake-player/player-profiles';
import { createSsdpResponse } from '@swipe-remote/dev/fakes/fake-udp-network';
import { create as createHttpClient } from 'axios';
import { ok } from 'neverthrow';

import { registerCleanup } from '../support/cleanup';
import { installFakeClock } from '../support/network/fake-clock';
import { startFakePlayer } from '../support/network/fake-lan';

// The clock never advances, so no timeout can expire on a slow machine.
beforeEach(installFakeClock);

async function bindLoopbackSocket() {
  const socket = createSocket('udp4').bind(0, LOOPBACK_IP);
  await once(socket, 'listening');
  return socket;
}

/** Starts a UDP server that responds to each datagram with all of `responses`. */
async function startResponder(responses) {
  const socket = await bindLoopbackSocket();
  registerCleanup(() => void socket.close());
  socket.on('message', (_payload, sender) => {
    for (const response of responses) socket.send(response, sender.port, LOOPBACK_IP);
  });
  return socket;
}

/** Searches over real UDP. Every datagram goes to `responder`, in place of the multicast group. */
function findFirstPlayer(responder) {
  async function openUdpSocket(onMessage) {
    const socket = await bindLoopbackSocket();
    socket.on('message', (payload, sender) => {
      onMessage({ text: payload.toString(), senderIp: sender.address });
    });
    return ok({
      send: async (payload) => ok(socket.send(payload, responder.address().port, LOOPBACK_IP)),
      close: () => socket.close(),
    });
  }

  const { searchPlayers } = createPlayerServices(createHttpClient({ proxy: false }), openUdpSocket);
  const controller = new AbortController();
  registerCleanup(() => controller.abort());
  return new Promise((onPlayerFound) => {
    void searchPlayers({ subnet: null, signal: controller.signal, onPlayerFound });
  });
}

test('sends a well-formed M-SEARCH for roku:ecp', async () => {
  const responder = await startResponder([]);

  void findFirstPlayer(responder);
  const [payload] = await once(responder, 'message');

  expect(payload.toString()).toBe(
    'M-SEARCH * HTTP/1.1\r\nHOST: 239.255.255.250:1900\r\nMAN: "ssdp:discover"\r\n' +
      'ST: roku:ecp\r\nMX: 1\r\n\r\n',
  );
});

test.each([
  ['no other datagram', []],
  ['binary data', [Buffer.from([0xff, 0x00, 0xfe, 0x80])]],
  ["another device's response", ['HTTP/1.1 200 OK\r\nST: upnp:rootdevice\r\n\r\n']],
])('finds a player whose response follows %s', async (_description, precedingDatagrams) => {
  const player = await startFakePlayer(TV_PROFILE);
  const address = { ip: LOOPBACK_IP, port: player.port };
  const { text } = createSsdpResponse({ profile: TV_PROFILE, address });
  const responder = await startResponder([...precedingDatagrams, text]);

  const foundPlayer = await findFirstPlayer(responder);

  expect(foundPlayer).toMatchObject({ address, deviceInfo: { defaultName: 'Living Room TV' } });
});
