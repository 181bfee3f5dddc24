import { routeQuerySchema, routeSchema } from '@vadrouille/domain/routing/route';
import { stopOrderRequestSchema, stopOrderSchema } from '@vadrouille/domain/trips/stop-order';
import type { FastifyReply } from 'fastify';

import type { RoutePlugin } from '../../server-dependencies';
import { getRoutingService } from './routing.service';

const STOP_ORDER_RATE_LIMIT = { maxCount: 60, windowS: 3600 };

export const registerRoutingRoutes: RoutePlugin = async (server, dependencies) => {
  const routingService = getRoutingService(server, dependencies);

  server.get(
    '/route',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get directions between two points, on foot or by car',
        tags: ['routing'],
        querystring: routeQuerySchema,
        response: { 200: routeSchema },
      },
    },
    // The cast allows a body that is already serialized.
    async ({ query }, reply) =>
      (reply as FastifyReply)
        .type('application/json; charset=utf-8')
        .send(await routingService.findRoute(query)),
  );

  server.post(
    '/route/stop-order',
    {
      config: { access: 'visitor', rateLimit: STOP_ORDER_RATE_LIMIT },
      schema: {
        summary: 'Find the quickest driving order of stops, keeping the first',
        tags: ['routing'],
        body: stopOrderRequestSchema,
        response: { 200: stopOrderSchema },
      },
    },
    (request) => routingService.orderStops(request.body),
  );
};
