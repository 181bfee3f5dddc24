import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { listNearbyAmenities } from '../amenities/amenities.service';
import { getPublishedPlace } from './places.service';

export const registerPlaceAmenityRoutes: RoutePlugin = async (server, { database }) => {
  registerRoutes(server, 'places', {
    listPlaceAmenities: {
      summary: 'List the nearest amenities of each kind around a place, nearest first',
      description: 'Water that is known to be unsafe is left out.',
      handler: async ({ params, query }) =>
        listNearbyAmenities(database, await getPublishedPlace(database, params.id), query),
    },
  });
};
