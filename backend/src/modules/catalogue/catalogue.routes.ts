import { catalogueInfoSchema } from '@vadrouille/domain/catalogue/catalogue-info';

import type { RoutePlugin } from '../../server-dependencies';
import { getCatalogueInfo } from './catalogue.service';

export const registerCatalogueRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/catalogue',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get the size and the data credits of the catalogue',
        tags: ['places'],
        response: { 200: catalogueInfoSchema },
      },
    },
    () => getCatalogueInfo(dependencies),
  );
};
