import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const ASSETS = [
  {
    url: '/checkout.css',
    contentType: 'text/css; charset=utf-8',
    filePath: path.join(__dirname, 'assets/checkout.css'),
  },
  {
    url: '/checkout.js',
    contentType: 'text/javascript; charset=utf-8',
    filePath: path.join(__dirname, 'assets/checkout.js'),
  },
  {
    url: '/icons.svg',
    contentType: 'image/svg+xml',
    filePath: path.join(__dirname, 'assets/icons.svg'),
  },
  {
    url: '/inter.woff2',
    contentType: 'font/woff2',
    filePath: require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  },
];

/** Serves all that the checkout page loads, so that it contacts no other host. */
export async function addAssetRoutes(server: FastifyInstance): Promise<void> {
  for (const { url, contentType, filePath } of ASSETS) {
    const content = await readFile(filePath);
    server.get(url, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'public, max-age=3600').send(content),
    );
  }
}
