import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';

export const registerOperatorRoutes: RoutePlugin = async (server, { operator }) => {
  registerRoute(server, ENDPOINTS.getOperator, {
    summary: "Get the operator's details, for the terms, privacy and contact pages",
    tags: ['accounts'],
    handler: () => operator,
  });
};
