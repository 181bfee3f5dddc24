import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { listNewPlaces } from './community.service';
import {
  getPublicProfile,
  listExplorerPhotos,
  listExplorerReviews,
  listExplorerWins,
} from './explorers.service';

const tags = ['explorers'];

export const registerExplorerRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.getExplorer, {
    summary: "Get an explorer's public profile",
    tags,
    handler: ({ params, user }) =>
      getPublicProfile(dependencies, { authorId: params.id, viewerId: user?.id }),
  });

  registerRoute(server, ENDPOINTS.listExplorerPlaces, {
    summary: "List an explorer's public places, newest first",
    tags,
    handler: ({ params, query, user }) =>
      listNewPlaces(dependencies, query, { authorId: params.id, viewerId: user?.id }),
  });

  registerRoute(server, ENDPOINTS.listExplorerPhotos, {
    summary: "List an explorer's public photos, newest first",
    tags,
    handler: ({ params, query, user }) =>
      listExplorerPhotos(dependencies, query, { authorId: params.id, viewerId: user?.id }),
  });

  registerRoute(server, ENDPOINTS.listExplorerReviews, {
    summary: "List an explorer's public reviews, newest first",
    tags,
    handler: ({ params, query, user }) =>
      listExplorerReviews(dependencies, query, { authorId: params.id, viewerId: user?.id }),
  });

  registerRoute(server, ENDPOINTS.listExplorerWins, {
    summary: "List an explorer's public wins, newest first",
    tags,
    handler: ({ params, query, user }) =>
      listExplorerWins(dependencies, query, { authorId: params.id, viewerId: user?.id }),
  });
};
