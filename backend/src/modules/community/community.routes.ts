import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { listNewPlaces, listReviewQueue } from './community.service';

export const registerCommunityRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.listReviewQueue, {
    summary: "List other explorers' recent photos and reviews",
    tags: ['community'],
    handler: ({ query, user }) => listReviewQueue(dependencies, query, user?.id),
  });

  registerRoute(server, ENDPOINTS.listNewPlaces, {
    summary: 'List the published submissions, newest first',
    tags: ['community'],
    handler: ({ query, user }) => listNewPlaces(dependencies, query, { viewerId: user?.id }),
  });
};
