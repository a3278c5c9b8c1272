import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type EcpResponse, FakePlayer } from './fake-player';
import { LOOPBACK_IP } from './player-profiles';

const OVERSIZED_PADDING_LENGTH = 1024 * 1024;

export type PlayerFault =
  /** Accepts the connection and never responds. */
  | 'silent'
  /** Responds 403 to every POST, whatever device info reports. */
  | 'refusing'
  /** Responds with an empty 503, like a player that is starting. */
  | 'unavailable'
  /** Resets the TCP connection. */
  | 'resetting'
  /** Closes the connection before the declared end of the body. */
  | 'truncating'
  /** Sends the first half of the body as a complete response. */
  | 'malformed'
  /** Pads the body past 1 MB with whitespace. */
  | 'oversized';

/** Serves a fake player over HTTP on the loopback interface. Its fields can change at any time. */
export class FakePlayerServer extends FakePlayer {
  fault: PlayerFault | null = null;
  /** The time before a request takes effect and gets its response. */
  delayMs: number | ((path: string) => number) = 0;
  /** Every request on arrival, as `POST /keypress/Lit_%20`. */
  readonly receivedRequests: string[] = [];
  private readonly heldRequests = new Set<IncomingMessage>();
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response);
  });

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  /** A `port` of 0 selects an ephemeral port. */
  async listen(port: number): Promise<void> {
    await once(this.server.listen(port, LOOPBACK_IP), 'listening');
  }

  async close(): Promise<void> {
    this.heldRequests.clear();
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  /** True while the request from `clientPort` is held by `delayMs` or by the `silent` fault. */
  isHoldingRequest(clientPort: number | undefined): boolean {
    return [...this.heldRequests].some(({ socket }) => socket.remotePort === clientPort);
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const { method = '', url: path = '' } = request;
    this.receivedRequests.push(`${method} ${path}`);
    this.heldRequests.add(request);
    response.on('close', () => this.heldRequests.delete(request));
    if (this.fault === 'silent') return;

    const completeRequest = (): void => {
      this.heldRequests.delete(request);
      if (this.fault === 'resetting') request.socket.resetAndDestroy();
      else this.writeResponse(response, this.createResponse(method, path));
    };
    const delayMs = typeof this.delayMs === 'number' ? this.delayMs : this.delayMs(path);
    if (delayMs === 0) completeRequest();
    else setTimeout(completeRequest, delayMs);
  }

  private createResponse(method: string, path: string): EcpResponse {
    if (method === 'OPTIONS') return { status: 204 };
    if (this.fault === 'unavailable') return { status: 503 };
    if (this.fault === 'refusing' && method === 'POST') return { status: 403 };

    const { body = '', ...head } = this.routeRequest(method, path);
    if (this.fault === 'malformed') return { ...head, body: body.slice(0, body.length / 2) };
    if (this.fault === 'oversized') {
      return { ...head, body: body + ' '.repeat(OVERSIZED_PADDING_LENGTH) };
    }
    return { ...head, body };
  }

  private writeResponse(
    response: ServerResponse,
    { status, body = '', contentType = 'text/plain' }: EcpResponse,
  ): void {
    const missingByteCount = this.fault === 'truncating' ? 1 : 0;
    response.writeHead(status, {
      'Access-Control-Allow-Headers': '*',
      'Access-Control-Allow-Origin': '*',
      'Content-Length': Buffer.byteLength(body) + missingByteCount,
      'Content-Type': contentType,
      ...(missingByteCount > 0 && { Connection: 'close' }),
    });
    response.end(body);
  }
}
