import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { DatabaseError } from 'pg';

import { createErrorResponse } from './errors';

export interface LogStream {
  write: (line: string) => void;
}

type SerializedError = Record<'type' | 'message' | 'stack', string>;

/**
 * Serializes `error` without query parameters, which are credentials. drizzle includes them in its
 * message and stack, and PostgreSQL quotes them in its message and detail.
 */
export function serializeError(error: Error): SerializedError {
  if (error instanceof DrizzleQueryError) {
    const reason = error.cause ? serializeError(error.cause).message : 'Unknown failure';
    return { type: 'DrizzleQueryError', message: `${reason} in query: ${error.query}`, stack: '' };
  }
  if (error instanceof DatabaseError) {
    return { type: 'DatabaseError', message: `SQLSTATE ${error.code ?? 'unknown'}`, stack: '' };
  }
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}

/** Logs each response by its route pattern. Fastify's own request log would include the URL. */
export function addRequestLogging(server: FastifyInstance): void {
  server.addHook('onError', (request, _reply, error, done) => {
    if (createErrorResponse(error).statusCode >= 500) {
      request.log.error({ err: error }, 'Request failed');
    }
    done();
  });

  server.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url ?? null,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });
}
