import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

interface ErrorResponse {
  statusCode: number;
  body: { message: string; field?: string };
}

/** Maps a thrown error to its response. A 5xx body never includes the error's own message. */
export function createErrorResponse(error: FastifyError): ErrorResponse {
  const [violation] = error.validation ?? [];
  if (violation) {
    const field = violation.instancePath.slice(1) || 'body';
    const message = `${field} ${violation.message ?? 'is invalid'}`;
    return { statusCode: 400, body: { message, field } };
  }

  // Besides schema validation, only the JSON body parser throws a 400.
  if (error.statusCode === 400) {
    return { statusCode: 400, body: { message: 'body must be valid JSON', field: 'body' } };
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return { statusCode: error.statusCode, body: { message: error.message } };
  }
  if (error instanceof DrizzleQueryError) {
    const message = 'Purchases are unavailable right now. Try again in a few minutes.';
    return { statusCode: 503, body: { message } };
  }
  return { statusCode: 500, body: { message: 'Something went wrong. Try again later.' } };
}

/** `retryDelay` is a duration in words, such as "15 minutes". The app displays the message. */
export function createRateLimitError(retryDelay: string): Error {
  return Object.assign(new Error(`Too many tries. Wait ${retryDelay} and try again.`), {
    statusCode: 429,
  });
}

export function sendJsonError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, body } = createErrorResponse(error);
  reply.code(statusCode).send(body);
}

/** The router rejects an undecodable URL before any hook runs, and would echo it by default. */
export function sendUrlError(
  _error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply
    .code(400)
    .headers({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' })
    .send({ message: 'url must be correctly percent-encoded', field: 'url' });
}
