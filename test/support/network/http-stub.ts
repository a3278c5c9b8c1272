import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { create as createHttpClient } from 'axios';

import { registerCleanup } from '../cleanup';

/** Serves one fixed response on loopback, and returns a client with that `baseURL`. */
export async function startHttpStub(status: number, body: unknown, headers = {}) {
  const receivedRequests: string[] = [];
  const server = createServer(async (request, response) => {
    receivedRequests.push(`${request.method} ${request.url} ${await readText(request)}`.trim());
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());

  const baseURL = `http://127.0.0.1:${server.address().port}`;
  return { httpClient: createHttpClient({ baseURL, proxy: false }), receivedRequests };
}
