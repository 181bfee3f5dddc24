import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { searchTowns } from './towns.service';

export const registerTownRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.searchTowns, {
    summary: 'Search towns by name',
    tags: ['towns'],
    handler: ({ query }) => searchTowns(dependencies, query),
  });
};
