import type { WakeRequest } from '../domain/services';
import type { OpenUdpSocket } from '../domain/udp-socket';
import { getBroadcastIp } from './subnet-addresses';
import { sendDatagram } from './udp-datagram';

const WAKE_ON_LAN_PORT = 9;
const LIMITED_BROADCAST_IP = '255.255.255.255';
const SYNCHRONIZATION_BYTES = [0xff, 0xff, 0xff, 0xff, 0xff, 0xff];
const MAC_ADDRESS_REPEAT_COUNT = 16;

/**
 * Sends the packet by broadcast and to the player's last IP. iOS blocks broadcast without the
 * multicast entitlement, and unicast needs an ARP entry that a sleeping TV may not renew.
 */
export async function sendMagicPacket(
  openUdpSocket: OpenUdpSocket,
  { macAddress, playerIp, subnet }: WakeRequest,
): Promise<void> {
  const packet = createMagicPacket(macAddress);
  const broadcastIp = subnet ? getBroadcastIp(subnet) : LIMITED_BROADCAST_IP;
  await Promise.all([
    sendDatagram(openUdpSocket, packet, { ip: playerIp, port: WAKE_ON_LAN_PORT }),
    sendDatagram(openUdpSocket, packet, { ip: broadcastIp, port: WAKE_ON_LAN_PORT }),
  ]);
}

function createMagicPacket(macAddress: string): Uint8Array {
  const macBytes = macAddress.split(':').map((octet) => Number.parseInt(octet, 16));
  const repeatedMacBytes = Array.from({ length: MAC_ADDRESS_REPEAT_COUNT }, () => macBytes).flat();
  return Uint8Array.from([...SYNCHRONIZATION_BYTES, ...repeatedMacBytes]);
}
