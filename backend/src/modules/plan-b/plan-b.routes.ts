import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getRoutingService } from '../routing/routing.service';
import { getPlanB } from './plan-b.service';

export const registerPlanBRoutes: RoutePlugin = async (server, dependencies) => {
  const routing = getRoutingService(server, dependencies);

  registerRoutes(server, 'places', {
    getPlanB: {
      summary: 'List alternatives to a place for a day of bad weather',
      description: '`distanceKm` is measured from that place.',
      handler: ({ params, query }) => getPlanB({ ...dependencies, routing }, params.id, query.date),
    },
  });
};
