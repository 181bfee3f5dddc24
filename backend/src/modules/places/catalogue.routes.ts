import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getCatalogueInfo } from './catalogue.service';

export const registerCatalogueRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.getCatalogue, {
    summary: 'Get the size and the data credits of the catalogue',
    tags: ['places'],
    handler: () => getCatalogueInfo(dependencies),
  });
};
