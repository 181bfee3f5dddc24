import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { listModeratedDangers } from '../dangers/dangers.service';
import { listSubmissions } from '../submissions/submissions.service';
import {
  getQueueCounts,
  listQueuedPhotos,
  listQueuedReplies,
  listQueuedReviews,
  listSuspendedUsers,
} from './queues.service';
import { listQueuedReports, listQueuedUserReports } from './reports.service';

const tags = ['moderation'];

export const registerQueueRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.listQueuedSubmissions, {
    summary: 'List flagged submissions',
    tags,
    handler: ({ query }) => listSubmissions(dependencies, { isFlagged: true }, query),
  });

  registerRoute(server, ENDPOINTS.listModeratedDangers, {
    summary: 'List active dangers',
    tags,
    handler: ({ query }) => listModeratedDangers(dependencies, query),
  });

  registerRoute(server, ENDPOINTS.listQueuedPhotos, {
    summary: 'List hidden photos',
    tags,
    handler: ({ query }) => listQueuedPhotos(dependencies, query),
  });

  registerRoute(server, ENDPOINTS.listQueuedReviews, {
    summary: 'List hidden reviews',
    tags,
    handler: ({ query }) => listQueuedReviews(dependencies, query),
  });

  registerRoute(server, ENDPOINTS.listQueuedReplies, {
    summary: 'List hidden replies',
    tags,
    handler: ({ query }) => listQueuedReplies(dependencies, query),
  });

  registerRoute(server, ENDPOINTS.listQueuedUserReports, {
    summary: 'List open user reports',
    tags,
    handler: ({ query }) => listQueuedUserReports(dependencies, query),
  });

  registerRoute(server, ENDPOINTS.listQueuedReports, {
    summary: 'List open listing reports',
    tags,
    handler: ({ query }) => listQueuedReports(dependencies, query),
  });

  registerRoute(server, ENDPOINTS.listSuspendedUsers, {
    summary: 'List suspended users',
    tags,
    handler: ({ query }) => listSuspendedUsers(dependencies, query),
  });

  registerRoute(server, ENDPOINTS.getQueueCounts, {
    summary: 'Count the items that await a decision',
    tags,
    handler: ({ user }) => getQueueCounts(dependencies, user.id),
  });
};
