import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getPlaceTides } from '../tides/tides.service';
import { getPlaceConditions } from './conditions.service';

export const registerConditionRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'conditions', {
    getPlaceConditions: {
      summary: 'Get the official bulletins that concern a place, and whether it has tides',
      handler: ({ params }) => getPlaceConditions(dependencies, params.id),
    },
    getPlaceTides: {
      summary: 'Predict the tides of a place on the Channel or the Atlantic. Not for navigation',
      handler: ({ params, query }) => getPlaceTides(dependencies, params.id, query),
    },
  });
};
