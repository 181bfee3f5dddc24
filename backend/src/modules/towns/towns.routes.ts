import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { searchTowns } from './towns.service';

export const registerTownRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'towns', {
    searchTowns: {
      summary: 'Search towns by name',
      handler: ({ query }) => searchTowns(dependencies, query),
    },
  });
};
