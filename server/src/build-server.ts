import fastifyRateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { maxHeaderSize } from 'node:http';

import { addAssetRoutes } from './checkout/asset-routes';
import { addCheckoutRoutes } from './checkout/checkout-routes';
import type { ServerConfig } from './config/parse-config';
import { openDatabase } from './database/open-database';
import { addApiRoutes } from './http/api-routes';
import { createRateLimitError, sendJsonError, sendUrlError } from './http/errors';
import { addRequestLogging, serializeError, type LogStream } from './http/logging';
import { addResponseHeaders } from './http/response-headers';
import { createBuyerRepository } from './purchases/buyer-repository';

const BODY_LIMIT_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 10_000;

/** Builds the server without listening. Closing it also closes its database connections. */
export async function buildServer(
  config: ServerConfig,
  logStream: LogStream,
): Promise<FastifyInstance> {
  const server = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    return503OnClosing: false,
    frameworkErrors: sendUrlError,
    // Lets an overlong path parameter reach its schema, whose error names the field.
    routerOptions: { maxParamLength: maxHeaderSize },
    logger: { stream: logStream, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
  });

  const database = openDatabase(config.databaseUrl, (error) => {
    server.log.warn({ err: error }, 'Idle database connection failed');
  });
  server.addHook('onClose', () => database.$client.end());

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendJsonError);
  server.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Not found' }));

  addRequestLogging(server);
  await addResponseHeaders(server);
  await server.register(fastifyRateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) => createRateLimitError(after),
  });

  const repository = createBuyerRepository(database);
  await server.register(addApiRoutes, { config, repository });
  await server.register(addAssetRoutes, { prefix: '/assets' });
  await server.register(addCheckoutRoutes, {
    prefix: '/checkout',
    paymentInstructions: config.paymentInstructions,
    repository,
  });
  server.get('/health', async () => {
    await database.execute(sql`select 1`);
    return { status: 'ok' };
  });

  return server;
}
