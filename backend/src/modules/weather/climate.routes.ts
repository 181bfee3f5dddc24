import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getPlaceClimate } from './weather.service';

export const registerClimateRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.getPlaceClimate, {
    summary: 'Get the monthly climate of a place, with its best months and those to avoid',
    tags: ['climate'],
    handler: ({ params }) => getPlaceClimate(dependencies, params.id),
  });
};
