import { createPageSchema } from '@vadrouille/domain/http/pagination';
import { townSchema } from '@vadrouille/domain/towns/town';
import { townQuerySchema } from '@vadrouille/domain/towns/town-query';

import type { RoutePlugin } from '../../server-dependencies';
import { searchTowns } from './towns.service';

export const registerTownRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/towns',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Search towns by name',
        tags: ['towns'],
        querystring: townQuerySchema,
        response: { 200: createPageSchema(townSchema) },
      },
    },
    (request) => searchTowns(dependencies, request.query),
  );
};
