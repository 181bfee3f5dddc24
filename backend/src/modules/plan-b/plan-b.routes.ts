import { planBQuerySchema, planBSchema } from '@vadrouille/domain/planning/plan-b';

import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { getRoutingService } from '../routing/routing.service';
import { getPlanB } from './plan-b.service';

export const registerPlanBRoutes: RoutePlugin = async (server, dependencies) => {
  const routing = getRoutingService(server, dependencies);

  server.get(
    '/places/:id/plan-b',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List alternatives to a place for a day of bad weather',
        description: '`distanceKm` is measured from that place.',
        tags: ['places'],
        params: idParamsSchema,
        querystring: planBQuerySchema,
        response: { 200: planBSchema },
      },
    },
    (request) => getPlanB({ ...dependencies, routing }, request.params.id, request.query.date),
  );
};
