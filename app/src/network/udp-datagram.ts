import { err, type Result } from 'neverthrow';

import type { OpenUdpSocket, UdpDestination, UdpError } from '../domain/udp-socket';

/** Sends one datagram from a socket of its own, because a failed send closes a socket on iOS. */
export async function sendDatagram(
  openUdpSocket: OpenUdpSocket,
  payload: Uint8Array,
  destination: UdpDestination,
): Promise<Result<void, UdpError>> {
  const socketResult = await openUdpSocket();
  if (socketResult.isErr()) return err(socketResult.error);

  const sendResult = await socketResult.value.send(payload, destination);
  socketResult.value.close();
  return sendResult;
}
