import { placeClimateSchema } from '@vadrouille/domain/climate/climate';

import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { getPlaceClimate } from './climate.service';

export const registerClimateRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/places/:id/climate',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get the monthly climate of a place, with its best months and those to avoid',
        tags: ['climate'],
        params: idParamsSchema,
        response: { 200: placeClimateSchema },
      },
    },
    (request) => getPlaceClimate(dependencies, request.params.id),
  );
};
