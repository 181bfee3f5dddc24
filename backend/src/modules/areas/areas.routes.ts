import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getAreaGuide, getTownGuide, listAreaSuggestions, listPlaceAreas } from './areas.service';

export const registerAreaRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'areas', {
    suggestAreas: {
      summary: 'Suggest areas and towns by name',
      handler: ({ query }) => listAreaSuggestions(dependencies, query.q),
    },
    getAreaGuide: {
      summary: 'Get the essential places of an area',
      handler: ({ params }) => getAreaGuide(dependencies, params.id),
    },
    getTownGuide: {
      summary: 'Get the essential places around a town',
      handler: ({ params }) => getTownGuide(dependencies, params.id),
    },
    listPlaceAreas: {
      summary: 'List the town and the areas of a place',
      handler: ({ params }) => listPlaceAreas(dependencies, params.id),
    },
  });
};
