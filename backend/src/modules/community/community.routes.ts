import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { listNewPlaces, listReviewQueue } from './community.service';

export const registerCommunityRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'community', {
    listReviewQueue: {
      summary: "List other explorers' recent photos and reviews",
      handler: ({ query, user }) => listReviewQueue(dependencies, query, user?.id),
    },
    listNewPlaces: {
      summary: 'List the published submissions, newest first',
      handler: ({ query, user }) => listNewPlaces(dependencies, query, { viewerId: user?.id }),
    },
  });
};
