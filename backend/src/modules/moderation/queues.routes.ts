import { registerRoutes, type RoutePlugin } from '../../http/register-route';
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

export const registerQueueRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'moderation', {
    listQueuedSubmissions: {
      summary: 'List flagged submissions',
      handler: ({ query }) => listSubmissions(dependencies, { isFlagged: true }, query),
    },
    listModeratedDangers: {
      summary: 'List active dangers',
      handler: ({ query }) => listModeratedDangers(dependencies, query),
    },
    listQueuedPhotos: {
      summary: 'List hidden photos',
      handler: ({ query }) => listQueuedPhotos(dependencies, query),
    },
    listQueuedReviews: {
      summary: 'List hidden reviews',
      handler: ({ query }) => listQueuedReviews(dependencies, query),
    },
    listQueuedReplies: {
      summary: 'List hidden replies',
      handler: ({ query }) => listQueuedReplies(dependencies, query),
    },
    listQueuedUserReports: {
      summary: 'List open user reports',
      handler: ({ query }) => listQueuedUserReports(dependencies, query),
    },
    listQueuedReports: {
      summary: 'List open listing reports',
      handler: ({ query }) => listQueuedReports(dependencies, query),
    },
    listSuspendedUsers: {
      summary: 'List suspended users',
      handler: ({ query }) => listSuspendedUsers(dependencies, query),
    },
    getQueueCounts: {
      summary: 'Count the items that await a decision',
      handler: ({ user }) => getQueueCounts(dependencies, user.id),
    },
  });
};
