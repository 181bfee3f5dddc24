import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { removeVillageAdjective } from '@vadrouille/domain/search/remove-village-adjective';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getCatalogueInfo } from './catalogue.service';
import { getPlace, listNearbyPlaces, searchPlaces } from './places.service';

export const registerPlaceRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.searchPlaces, {
    summary: 'Search the published places',
    tags: ['places'],
    handler: ({ query }) => searchPlaces(dependencies, removeVillageAdjective(query)),
  });

  registerRoute(server, ENDPOINTS.getPlace, {
    summary: 'Get a place',
    description: 'The id of a place that was merged into another returns that other place.',
    tags: ['places'],
    handler: ({ params }) => getPlace(dependencies, params.id),
  });

  registerRoute(server, ENDPOINTS.listNearbyPlaces, {
    summary: 'List places worth a visit near a place',
    tags: ['places'],
    handler: ({ params, query }) => listNearbyPlaces(dependencies, params.id, query),
  });

  registerRoute(server, ENDPOINTS.getCatalogue, {
    summary: 'Get the size and the data credits of the catalogue',
    tags: ['places'],
    handler: () => getCatalogueInfo(dependencies),
  });
};
