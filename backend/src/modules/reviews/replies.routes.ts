import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { REPLIES_PER_HOUR } from '@vadrouille/domain/replies/reply';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { createReply, deleteOwnReply, listReviewReplies } from './replies.service';

const tags = ['replies'];

export const registerReplyRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.listReplies, {
    summary: 'List the replies to a review, oldest first',
    description: "Includes the signed-in user's own hidden replies.",
    tags,
    handler: ({ params, query, user }) =>
      listReviewReplies(dependencies, params.id, query, user?.id),
  });

  registerRoute(server, ENDPOINTS.createReply, {
    summary: 'Reply to a review',
    description: "A user blocked by the review's author gets 403 `reply_not_allowed`.",
    tags,
    rateLimit: { maxCount: REPLIES_PER_HOUR, windowS: 3600 },
    handler: ({ params, body, user }) => createReply(dependencies, user.id, params.id, body),
  });

  registerRoute(server, ENDPOINTS.deleteReply, {
    summary: "Delete one of the signed-in user's replies",
    tags,
    handler: ({ params, user }) => deleteOwnReply(dependencies, user.id, params.id),
  });
};
