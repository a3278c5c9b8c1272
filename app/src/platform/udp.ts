import { err, ok, type Result } from 'neverthrow';
import dgram, { type Buffer } from 'react-native-udp';

import type { OpenUdpSocket, UdpDestination, UdpError } from '../domain/udp-socket';

const SEND_TIMEOUT_MS = 500;

/** The library's declarations extend EventEmitter from `events`, a package without types. */
interface SocketEvents {
  on(event: 'listening' | 'error', listener: () => void): void;
  on(event: 'message', listener: (data: Buffer, sender: { address: string }) => void): void;
}

type NativeSocket = ReturnType<typeof dgram.createSocket> & SocketEvents;

function bindSocket(socket: NativeSocket): Promise<Result<void, UdpError>> {
  return new Promise((resolve) => {
    socket.on('listening', () => resolve(ok()));
    // This listener outlives the bind: setBroadcast and close also emit `error`, and an `error`
    // event without a listener throws.
    socket.on('error', () => resolve(err({ kind: 'bind-failed' })));
    socket.bind(0);
  });
}

function sendDatagram(
  socket: NativeSocket,
  payload: Uint8Array,
  { ip, port }: UdpDestination,
): Promise<Result<void, UdpError>> {
  return new Promise((resolve) => {
    // The callback never runs when sendto() fails on iOS, or when close() discards a queued send.
    const timer = setTimeout(() => resolve(err({ kind: 'send-failed' })), SEND_TIMEOUT_MS);
    socket.send(payload, 0, payload.length, port, ip, (error) => {
      clearTimeout(timer);
      resolve(error ? err({ kind: 'send-failed' }) : ok());
    });
  });
}

/**
 * On iOS a failed send closes the native socket, which discards its queued sends and stops its
 * messages. Use a separate socket for each destination that can fail on its own.
 */
export const openUdpSocket: OpenUdpSocket = async (onMessage) => {
  const socket = dgram.createSocket({ type: 'udp4' }) as NativeSocket;
  socket.on('message', (data, sender) => {
    onMessage?.({ text: data.toString(), senderIp: sender.address });
  });

  const bindResult = await bindSocket(socket);
  if (bindResult.isErr()) {
    socket.close();
    return err(bindResult.error);
  }

  socket.setBroadcast(true);
  return ok({
    send: (payload, destination) => sendDatagram(socket, payload, destination),
    close: () => socket.close(),
  });
};
