import type { Subnet } from '../domain/ip-address';
import type { PlayerAddress } from '../domain/player';
import type { OpenUdpSocket } from '../domain/udp-socket';
import { waitForAbort } from './deadline';
import { parseSsdpResponse } from './ssdp-parser';
import { getFirstHostIp } from './subnet-addresses';
import { sendDatagram } from './udp-datagram';

const SSDP_MULTICAST_IP = '239.255.255.250';
const SSDP_PORT = 1900;
const SEARCH_INTERVAL_MS = 1000;

const SEARCH_LINES = [
  'M-SEARCH * HTTP/1.1',
  `HOST: ${SSDP_MULTICAST_IP}:${SSDP_PORT}`,
  'MAN: "ssdp:discover"',
  'ST: roku:ecp',
  'MX: 1',
];
const SEARCH_PAYLOAD = new TextEncoder().encode(`${SEARCH_LINES.join('\r\n')}\r\n\r\n`);

/**
 * Repeats M-SEARCH until `signal` aborts, and resolves at once if no socket can be bound.
 * `onResponse` is called for each valid response, so an address can repeat.
 */
export async function searchSsdp(
  openUdpSocket: OpenUdpSocket,
  signal: AbortSignal,
  onResponse: (address: PlayerAddress) => void,
): Promise<void> {
  const socketResult = await openUdpSocket((message) => {
    const address = parseSsdpResponse(message);
    if (address) onResponse(address);
  });
  if (socketResult.isErr()) return;
  const socket = socketResult.value;

  // The result is unused, because multicast always fails on iOS without the entitlement.
  function sendSearch(): void {
    void socket.send(SEARCH_PAYLOAD, { ip: SSDP_MULTICAST_IP, port: SSDP_PORT });
  }

  if (!signal.aborted) sendSearch();
  const timer = setInterval(sendSearch, SEARCH_INTERVAL_MS);
  await waitForAbort(signal);
  clearInterval(timer);
  socket.close();
}

/** Sends one M-SEARCH to a host of `subnet`. On iOS this fails without local network permission. */
export async function isUnicastBlocked(
  openUdpSocket: OpenUdpSocket,
  subnet: Subnet | null,
): Promise<boolean> {
  const ip = subnet && getFirstHostIp(subnet);
  if (ip === null) return false;
  const result = await sendDatagram(openUdpSocket, SEARCH_PAYLOAD, { ip, port: SSDP_PORT });
  return result.isErr() && result.error.kind === 'send-failed';
}
