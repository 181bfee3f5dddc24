import { routeQuerySchema, routeSchema } from '@vadrouille/domain/routing/route';

import type { RoutePlugin } from '../../server-dependencies';
import { createRoutingService } from './routing.service';

export const registerRoutingRoutes: RoutePlugin = async (server, dependencies) => {
  const routingService = createRoutingService(dependencies);
  server.addHook('onClose', () => routingService.close());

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
    (request) => routingService.findRoute(request.query),
  );
};
