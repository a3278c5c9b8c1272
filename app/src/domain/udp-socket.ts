import type { Result } from 'neverthrow';

export interface UdpError {
  kind: 'bind-failed' | 'send-failed';
}

export interface UdpMessage {
  text: string;
  senderIp: string;
}

export interface UdpDestination {
  ip: string;
  port: number;
}

export interface UdpSocket {
  send: (payload: Uint8Array, destination: UdpDestination) => Promise<Result<void, UdpError>>;
  close: () => void;
}

/** Binds an IPv4 socket to an ephemeral port, with broadcast enabled. */
export type OpenUdpSocket = (
  onMessage?: (message: UdpMessage) => void,
) => Promise<Result<UdpSocket, UdpError>>;
