import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getRoutingService } from '../routing/routing.service';
import { getPlanB } from './plan-b.service';

export const registerPlanBRoutes: RoutePlugin = async (server, dependencies) => {
  const routing = getRoutingService(server, dependencies);

  registerRoute(server, ENDPOINTS.getPlanB, {
    summary: 'List alternatives to a place for a day of bad weather',
    description: '`distanceKm` is measured from that place.',
    tags: ['places'],
    handler: ({ params, query }) => getPlanB({ ...dependencies, routing }, params.id, query.date),
  });
};
