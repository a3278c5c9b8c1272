import { getBaseUrl } from '@swipe-remote/app/src/domain/player';
import type {
  OpenUdpSocket,
  UdpDestination,
  UdpError,
  UdpMessage,
} from '@swipe-remote/app/src/domain/udp-socket';
import { err, ok, type Result } from 'neverthrow';

import type { NetworkPlayer } from '../fake-player/player-profiles';

const SSDP_GROUP = '239.255.255.250:1900';

interface UdpPacket {
  payload: Uint8Array;
  destination: UdpDestination;
}

interface SocketBinding {
  onMessage: ((message: UdpMessage) => void) | undefined;
}

export function createSsdpResponse({ profile, address }: NetworkPlayer): UdpMessage {
  const lines = [
    'HTTP/1.1 200 OK',
    'ST: roku:ecp',
    `USN: uuid:roku:ecp:${profile.serial}`,
    `LOCATION: ${getBaseUrl(address)}/`,
  ];
  return { text: `${lines.join('\r\n')}\r\n\r\n`, senderIp: address.ip };
}

/** In-memory UDP, on which each player of `listPlayers` responds to a multicast M-SEARCH. */
export class FakeUdpNetwork {
  /** `send-denied` is iOS without local network permission. */
  fault: 'multicast-dropped' | 'send-denied' | 'bind-failed' | null = null;
  readonly sentPackets: UdpPacket[] = [];
  private readonly bindings = new Set<SocketBinding>();
  private readonly listPlayers: () => readonly NetworkPlayer[];

  constructor(listPlayers: () => readonly NetworkPlayer[]) {
    this.listPlayers = listPlayers;
  }

  get openSocketCount(): number {
    return this.bindings.size;
  }

  readonly openSocket: OpenUdpSocket = (onMessage) => {
    if (this.fault === 'bind-failed') return Promise.resolve(err({ kind: 'bind-failed' }));

    const binding = { onMessage };
    this.bindings.add(binding);
    return Promise.resolve(
      ok({
        send: (payload, destination) =>
          Promise.resolve(this.sendPacket(binding, { payload, destination })),
        close: () => this.bindings.delete(binding),
      }),
    );
  };

  /** Delivers an unsolicited message to every open socket. */
  deliverMessage(message: UdpMessage): void {
    for (const { onMessage } of this.bindings) onMessage?.(message);
  }

  private sendPacket(binding: SocketBinding, packet: UdpPacket): Result<void, UdpError> {
    if (this.fault === 'send-denied') return err({ kind: 'send-failed' });
    this.sentPackets.push(packet);
    if (isMulticastSearch(packet) && this.fault !== 'multicast-dropped') {
      queueMicrotask(() => this.respondToSearch(binding));
    }
    return ok();
  }

  private respondToSearch(binding: SocketBinding): void {
    if (!this.bindings.has(binding)) return;
    for (const player of this.listPlayers()) binding.onMessage?.(createSsdpResponse(player));
  }
}

function isMulticastSearch({ payload, destination }: UdpPacket): boolean {
  const text = String.fromCharCode(...payload);
  const isSearch = text.startsWith('M-SEARCH * HTTP/1.1\r\n') && text.includes('ST: roku:ecp\r\n');
  return isSearch && `${destination.ip}:${destination.port}` === SSDP_GROUP;
}
