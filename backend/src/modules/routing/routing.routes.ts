import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getRoutingService } from './routing.service';

const STOP_ORDER_RATE_LIMIT = { maxCount: 60, windowS: 3600 };
const LOOP_RATE_LIMIT = { maxCount: 30, windowS: 60 };

export const registerRoutingRoutes: RoutePlugin = async (server, dependencies) => {
  const routingService = getRoutingService(server, dependencies);

  registerRoutes(server, 'routing', {
    getRoute: {
      summary: 'Get directions between two points, on foot or by car',
      handler: ({ query }, reply) => {
        reply.type('application/json; charset=utf-8');
        return routingService.findRoute(query);
      },
    },
    listLoops: {
      summary: 'List up to three walks of a given length or duration that end where they start',
      rateLimit: LOOP_RATE_LIMIT,
      handler: ({ query }) => routingService.listLoops(query),
    },
    orderStops: {
      summary: 'Find the quickest driving order of stops, keeping the first',
      rateLimit: STOP_ORDER_RATE_LIMIT,
      handler: ({ body }) => routingService.orderStops(body),
    },
  });
};
