import { setMaxListeners } from 'node:events';
import { Agent } from 'node:http';
import { connect, type Socket } from 'node:net';

import { ECP_PORT } from '@swipe-remote/app/src/domain/player';
import { createPlayerServices } from '@swipe-remote/app/src/network/player-services';
import { FakePlayerServer } from '@swipe-remote/dev/fake-player/fake-player-server';
import { LOOPBACK_IP, type PlayerProfile } from '@swipe-remote/dev/fake-player/player-profiles';
import { FakeUdpNetwork } from '@swipe-remote/dev/fakes/fake-udp-network';
// Under the phone presets, "axios" resolves to the browser build, which has no http adapter.
import axios from 'axios/dist/node/axios.cjs';

import { registerCleanup } from '../cleanup';
import { installFakeClock, trackRequest } from './fake-clock';

// Node warns above 10 listeners on a signal, and up to 58 requests listen to that of a search.
setMaxListeners(64);

/** 192.0.2.0/24 is reserved for documentation by RFC 5737. */
export const LAN_SUBNET = { phoneIp: '192.0.2.100', prefixLength: 24 };

/** Starts a player on an ephemeral loopback port, for the duration of the current test. */
export async function startFakePlayer(profile: PlayerProfile): Promise<FakePlayerServer> {
  const player = new FakePlayerServer(profile);
  await player.listen(0);
  registerCleanup(() => player.close());
  return player;
}

/**
 * A network on the fake clock whose addresses map to loopback servers. A request to any other
 * address hangs without a socket, like one to a host that is switched off.
 */
export function createFakeLan() {
  installFakeClock();
  const playersByIp = new Map<string, FakePlayerServer>();
  const traffic = { requestUrls: [] as string[], pendingCount: 0, peakPendingCount: 0 };
  const udp = new FakeUdpNetwork(() =>
    [...playersByIp].map(([ip, { profile }]) => ({ profile, address: { ip, port: ECP_PORT } })),
  );

  function sendRequest(config) {
    const { hostname, port } = new URL(config.url);
    const player = Number(port) === ECP_PORT ? playersByIp.get(hostname) : undefined;
    let socket: Socket | undefined;
    const httpAgent = new Agent();
    httpAgent.createConnection = () => {
      socket = player && connect(player.port, LOOPBACK_IP);
      return socket;
    };

    traffic.requestUrls.push(config.url);
    traffic.pendingCount += 1;
    traffic.peakPendingCount = Math.max(traffic.peakPendingCount, traffic.pendingCount);
    const request = axios
      .getAdapter('http')({ ...config, httpAgent, proxy: false })
      .finally(() => (traffic.pendingCount -= 1));
    return trackRequest(request, () => !player || player.isHoldingRequest(socket?.localPort));
  }

  function getPlayerIp(player: FakePlayerServer): string {
    const entry = [...playersByIp].find(([, candidate]) => candidate === player);
    if (!entry) throw new Error(`player "${player.profile.name}" has no address on the LAN`);
    return entry[0];
  }

  function removePlayer(player: FakePlayerServer): void {
    for (const [ip, candidate] of playersByIp) if (candidate === player) playersByIp.delete(ip);
  }

  return {
    /** The app's real network layer, connected to this LAN. */
    services: createPlayerServices(axios.create({ adapter: sendRequest }), udp.openSocket),
    udp,
    traffic,
    removePlayer,

    async addPlayer(profile: PlayerProfile, ip: string): Promise<FakePlayerServer> {
      const player = await startFakePlayer(profile);
      playersByIp.set(ip, player);
      registerCleanup(() => removePlayer(player));
      return player;
    },

    /** Also returns a removed player to the network. */
    movePlayer(player: FakePlayerServer, ip: string): void {
      removePlayer(player);
      playersByIp.set(ip, player);
    },

    swapPlayers(firstPlayer: FakePlayerServer, secondPlayer: FakePlayerServer): void {
      const [firstIp, secondIp] = [getPlayerIp(firstPlayer), getPlayerIp(secondPlayer)];
      playersByIp.set(firstIp, secondPlayer).set(secondIp, firstPlayer);
    },
  };
}
