import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';
import { REPLIES_PER_HOUR, replyInputSchema, replySchema } from '@vadrouille/domain/replies/reply';

import { getSignedInUser } from '../../http/access';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { createReply, deleteOwnReply, listReviewReplies } from './replies.service';

const tags = ['replies'];

export const registerReplyRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/reviews/:id/replies',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the replies to a review, oldest first',
        description: "Includes the signed-in user's own hidden replies.",
        tags,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(replySchema) },
      },
    },
    ({ params, query, user }) => listReviewReplies(dependencies, params.id, query, user?.id),
  );

  server.post(
    '/reviews/:id/replies',
    {
      config: { access: 'explorer', rateLimit: { maxCount: REPLIES_PER_HOUR, windowS: 3600 } },
      schema: {
        summary: 'Reply to a review',
        description: "A user blocked by the review's author gets 403 `reply_not_allowed`.",
        tags,
        params: idParamsSchema,
        body: replyInputSchema,
        response: { 201: replySchema },
      },
    },
    (request, reply) => {
      reply.status(201);
      const userId = getSignedInUser(request).id;
      return createReply(dependencies, userId, request.params.id, request.body);
    },
  );

  server.delete(
    '/replies/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: "Delete one of the signed-in user's replies",
        tags,
        params: idParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await deleteOwnReply(dependencies, getSignedInUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
};
