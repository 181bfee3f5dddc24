import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';
import { placeSchema, placeSummarySchema } from '@vadrouille/domain/places/place';
import { placePageSchema, placeQuerySchema } from '@vadrouille/domain/places/place-query';
import { removeVillageAdjective } from '@vadrouille/domain/search/remove-village-adjective';

import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { getPlace, listNearbyPlaces, searchPlaces } from './places.service';

export const registerPlaceRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/places',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Search the published places',
        tags: ['places'],
        querystring: placeQuerySchema,
        response: { 200: placePageSchema },
      },
    },
    (request) => searchPlaces(dependencies, removeVillageAdjective(request.query)),
  );

  server.get(
    '/places/:id',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get a place',
        description: 'The id of a place that was merged into another returns that other place.',
        tags: ['places'],
        params: idParamsSchema,
        response: { 200: placeSchema },
      },
    },
    (request) => getPlace(dependencies, request.params.id),
  );

  server.get(
    '/places/:id/nearby',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List places worth a visit near a place',
        tags: ['places'],
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(placeSummarySchema) },
      },
    },
    (request) => listNearbyPlaces(dependencies, request.params.id, request.query),
  );
};
