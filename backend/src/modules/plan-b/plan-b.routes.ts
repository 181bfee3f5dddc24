import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getRoutingService } from '../routing/routing.service';
import { findPlanB, getPlanB } from './plan-b.service';

export const registerPlanBRoutes: RoutePlugin = async (server, dependencies) => {
  const routing = getRoutingService(server, dependencies);

  registerRoutes(server, 'places', {
    getPlanB: {
      summary: 'List alternatives to a place for a day of bad weather',
      description: '`distanceKm` is measured from that place.',
      handler: ({ params, query }) => getPlanB({ ...dependencies, routing }, params.id, query.date),
    },
    getWalkPlanB: {
      summary: 'List alternatives to a private walk for a day of bad weather',
      description: '`near` is the start of the walk. It is neither stored nor logged.',
      handler: ({ query: { near, date, ...trail } }) =>
        findPlanB({ ...dependencies, routing }, { ...near, category: 'trail', trail }, date),
    },
  });
};
