import { EventEmitter, once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Starts a loopback TCP proxy before `databaseUrl`, to simulate outages of a running database. */
export async function startPostgresProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  const events = new EventEmitter();
  let isRefusing = false;
  let isStalled = false;

  const server = createServer((clientSocket) => {
    if (isRefusing) {
      clientSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = connect(Number(port || 5432), hostname);
    clientSockets.add(clientSocket);
    if (isStalled) clientSocket.cork();
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    clientSocket.on('data', () => events.emit('request'));
    clientSocket.on('close', () => databaseSocket.destroy());
    clientSocket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function dropConnections() {
    isRefusing = true;
    clientSockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    /** Closes the open connections and resets new ones. */
    dropConnections,
    /** Keeps connections open and withholds the database's responses. */
    stallResponses: () => {
      isStalled = true;
      clientSockets.forEach((socket) => socket.cork());
    },
    resumeForwarding: () => {
      isRefusing = false;
      isStalled = false;
      clientSockets.forEach((socket) => socket.uncork());
    },
    waitForRequest: () => once(events, 'request'),
    close: async () => {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
