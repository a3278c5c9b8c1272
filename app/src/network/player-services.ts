import type { AxiosInstance } from 'axios';

import type { Services } from '../domain/services';
import type { OpenUdpSocket } from '../domain/udp-socket';
import { createHttpEcpClient } from './http-ecp-client';
import { searchPlayers } from './player-search';
import { sendMagicPacket } from './wake-on-lan';

/** Creates the services that communicate with players, over the given HTTP and UDP transports. */
export function createPlayerServices(
  httpClient: AxiosInstance,
  openUdpSocket: OpenUdpSocket,
): Pick<Services, 'ecpClient' | 'searchPlayers' | 'sendMagicPacket'> {
  const ecpClient = createHttpEcpClient(httpClient);
  return {
    ecpClient,
    searchPlayers: (request) => searchPlayers(ecpClient, openUdpSocket, request),
    sendMagicPacket: (request) => sendMagicPacket(openUdpSocket, request),
  };
}
