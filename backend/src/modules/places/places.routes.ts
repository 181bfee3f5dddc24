import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getCatalogueInfo } from './catalogue.service';
import { getPlace, listNearbyPlaces, searchPlaces } from './places.service';

export const registerPlaceRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'places', {
    searchPlaces: {
      summary: 'Search the published places',
      handler: ({ query }) => searchPlaces(dependencies, query),
    },
    getPlace: {
      summary: 'Get a place',
      description: 'The id of a place that was merged into another returns that other place.',
      handler: ({ params }) => getPlace(dependencies, params.id),
    },
    listNearbyPlaces: {
      summary: 'List places worth a visit near a place',
      handler: ({ params, query }) => listNearbyPlaces(dependencies, params.id, query),
    },
    getCatalogue: {
      summary: 'Get the size and the data credits of the catalogue',
      handler: () => getCatalogueInfo(dependencies),
    },
  });
};
