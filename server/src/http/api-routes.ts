import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerConfig } from '../config/parse-config';
import type { BuyerRepository } from '../purchases/buyer-repository';
import {
  createLockedEntitlement,
  deriveEntitlement,
  entitlementSchema,
} from '../purchases/entitlement';
import { purchaseCodeSchema } from '../purchases/identifiers';

interface ApiRouteOptions {
  config: ServerConfig;
  repository: BuyerRepository;
}

const installationSchema = z.object(
  { installId: z.uuid('must be a UUID') },
  'must be a JSON object',
);

export const addApiRoutes: FastifyPluginCallbackZod<ApiRouteOptions> = (server, options, done) => {
  const { config, repository } = options;

  server.route({
    method: 'POST',
    url: '/purchases',
    config: { rateLimit: { max: 20, timeWindow: '1 hour' } },
    schema: {
      body: installationSchema,
      response: { 200: z.object({ checkoutUrl: z.string(), paymentRef: z.string() }) },
    },
    handler: async (request) => {
      const purchase = await repository.startPurchase(request.body.installId, config.price);
      return {
        checkoutUrl: `${config.publicBaseUrl}/checkout/${purchase.checkoutToken}`,
        paymentRef: purchase.paymentRef,
      };
    },
  });

  server.route({
    method: 'GET',
    url: '/entitlement/:installId',
    config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    schema: { params: installationSchema, response: { 200: entitlementSchema } },
    handler: async (request) => {
      const purchase = await repository.findByInstallId(request.params.installId);
      return purchase ? deriveEntitlement(purchase) : createLockedEntitlement(config.price);
    },
  });

  server.route({
    method: 'POST',
    url: '/restore',
    config: { rateLimit: { max: 10, timeWindow: '15 minutes' } },
    schema: {
      body: z.object({ purchaseCode: purchaseCodeSchema }, 'must be a JSON object'),
      response: { 200: entitlementSchema, 404: z.object({ message: z.string() }) },
    },
    handler: async (request, reply) => {
      const purchase = await repository.findByPurchaseCode(request.body.purchaseCode);
      if (purchase) return deriveEntitlement(purchase);
      return reply
        .code(404)
        .send({ message: "That code doesn't match a purchase. Check it and try again." });
    },
  });

  done();
};
