import { Eta } from 'eta';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import path from 'node:path';
import { z } from 'zod';

import { createErrorResponse } from '../http/errors';
import type { BuyerRepository } from '../purchases/buyer-repository';
import { checkoutTokenSchema } from '../purchases/identifiers';

interface CheckoutRouteOptions {
  paymentInstructions: string;
  repository: BuyerRepository;
}

/** Serves the checkout page. A buyer reads these responses in a browser, so errors are HTML too. */
export const addCheckoutRoutes: FastifyPluginCallbackZod<CheckoutRouteOptions> = (
  server,
  { paymentInstructions, repository },
  done,
) => {
  const templates = new Eta({ views: path.join(__dirname, 'templates'), cache: true });

  function sendPage(reply: FastifyReply, templateName: string, data: object = {}): FastifyReply {
    return reply.type('text/html; charset=utf-8').send(templates.render(templateName, data));
  }

  function sendNotFoundPage(reply: FastifyReply): FastifyReply {
    return sendPage(reply.code(404), 'not-found');
  }

  server.setNotFoundHandler((_request, reply) => sendNotFoundPage(reply));

  server.setErrorHandler<FastifyError>((error, _request, reply) => {
    if (error.validation) return sendNotFoundPage(reply);
    const { statusCode, body } = createErrorResponse(error);
    return sendPage(
      reply.code(statusCode),
      statusCode === 429 ? 'rate-limited' : 'unavailable',
      body,
    );
  });

  server.route({
    method: 'GET',
    url: '/:checkoutToken',
    config: { rateLimit: { max: 30, timeWindow: '1 minute' } },
    schema: { params: z.object({ checkoutToken: checkoutTokenSchema }) },
    handler: async (request, reply) => {
      const purchase = await repository.findByCheckoutToken(request.params.checkoutToken);
      if (!purchase) return sendNotFoundPage(reply);
      return sendPage(reply, purchase.status, { purchase, paymentInstructions });
    },
  });

  done();
};
