import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { listNewPlaces } from './community.service';
import {
  getPublicProfile,
  listExplorerPhotos,
  listExplorerReviews,
  listExplorerWins,
} from './explorers.service';

export const registerExplorerRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'explorers', {
    getExplorer: {
      summary: "Get an explorer's public profile",
      handler: ({ params, user }) =>
        getPublicProfile(dependencies, { authorId: params.id, viewerId: user?.id }),
    },
    listExplorerPlaces: {
      summary: "List an explorer's public places, newest first",
      handler: ({ params, query, user }) =>
        listNewPlaces(dependencies, query, { authorId: params.id, viewerId: user?.id }),
    },
    listExplorerPhotos: {
      summary: "List an explorer's public photos, newest first",
      handler: ({ params, query, user }) =>
        listExplorerPhotos(dependencies, query, { authorId: params.id, viewerId: user?.id }),
    },
    listExplorerReviews: {
      summary: "List an explorer's public reviews, newest first",
      handler: ({ params, query, user }) =>
        listExplorerReviews(dependencies, query, { authorId: params.id, viewerId: user?.id }),
    },
    listExplorerWins: {
      summary: "List an explorer's public wins, newest first",
      handler: ({ params, query, user }) =>
        listExplorerWins(dependencies, query, { authorId: params.id, viewerId: user?.id }),
    },
  });
};
