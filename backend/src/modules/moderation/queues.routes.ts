import { moderatedDangerSchema } from '@vadrouille/domain/dangers/moderated-danger';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@vadrouille/domain/http/pagination';
import { listingReportSchema } from '@vadrouille/domain/moderation/listing-report';
import { queueCountsSchema, suspendedUserSchema } from '@vadrouille/domain/moderation/queue';
import { userReportSchema } from '@vadrouille/domain/moderation/user-report';
import { queuedPhotoSchema } from '@vadrouille/domain/photos/photo';
import { replySchema } from '@vadrouille/domain/replies/reply';
import { reviewWithPlaceSchema } from '@vadrouille/domain/reviews/review';
import { submissionSchema } from '@vadrouille/domain/submissions/submission';
import type { z } from 'zod';

import { getSignedInUser } from '../../http/access';
import type { RoutePlugin, ServerDependencies } from '../../server-dependencies';
import { listModeratedDangers } from '../dangers/dangers.service';
import { listSubmissions } from '../submissions/submissions.service';
import {
  getQueueCounts,
  listQueuedPhotos,
  listQueuedReplies,
  listQueuedReports,
  listQueuedReviews,
  listSuspendedUsers,
} from './queues.service';
import { listQueuedUserReports } from './user-reports.service';

const tags = ['moderation'];

export const registerQueueRoutes: RoutePlugin = async (server, dependencies) => {
  function registerList<Item>(
    name: string,
    summary: string,
    itemSchema: z.ZodType<Item>,
    listItems: (dependencies: ServerDependencies, query: PageQuery) => Promise<Page<Item>>,
  ): void {
    const response = { 200: createPageSchema<unknown>(itemSchema) };
    server.get(
      `/moderation/${name}`,
      {
        config: { access: 'moderator' },
        schema: { summary, tags, querystring: pageQuerySchema, response },
      },
      (request) => listItems(dependencies, request.query),
    );
  }

  registerList('submissions', 'List flagged submissions', submissionSchema, (_, query) =>
    listSubmissions(dependencies, { isFlagged: true }, query),
  );
  registerList('dangers', 'List active dangers', moderatedDangerSchema, listModeratedDangers);
  registerList('photos', 'List hidden photos', queuedPhotoSchema, listQueuedPhotos);
  registerList('reviews', 'List hidden reviews', reviewWithPlaceSchema, listQueuedReviews);
  registerList('replies', 'List hidden replies', replySchema, listQueuedReplies);
  registerList('user-reports', 'List open user reports', userReportSchema, listQueuedUserReports);
  registerList('reports', 'List open listing reports', listingReportSchema, listQueuedReports);
  registerList('suspended-users', 'List suspended users', suspendedUserSchema, listSuspendedUsers);

  server.get(
    '/moderation/counts',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Count the items that await a decision',
        tags,
        response: { 200: queueCountsSchema },
      },
    },
    (request) => getQueueCounts(dependencies, getSignedInUser(request).id),
  );
};
