import { operatorSchema } from '@vadrouille/domain/accounts/operator';

import type { RoutePlugin } from '../../server-dependencies';

export const registerOperatorRoutes: RoutePlugin = async (server, { operator }) => {
  server.get(
    '/operator',
    {
      config: { access: 'visitor' },
      schema: {
        summary: "Get the operator's details, for the terms, privacy and contact pages",
        tags: ['accounts'],
        response: { 200: operatorSchema },
      },
    },
    () => operator,
  );
};
