import { newPlaceSchema, reviewQueueItemSchema } from '@vadrouille/domain/community/community';
import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';

import type { RoutePlugin } from '../../server-dependencies';
import { listNewPlaces, listReviewQueue } from './community.service';

export const registerCommunityRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/review-queue',
    {
      config: { access: 'visitor' },
      schema: {
        summary: "List other explorers' recent photos and reviews",
        tags: ['community'],
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(reviewQueueItemSchema) },
      },
    },
    (request) => listReviewQueue(dependencies, request.query, request.user?.id),
  );

  server.get(
    '/places/new',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the published submissions, newest first',
        tags: ['community'],
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(newPlaceSchema) },
      },
    },
    (request) => listNewPlaces(dependencies, request.query, { viewerId: request.user?.id }),
  );
};
