import { REPLIES_PER_HOUR } from '@vadrouille/domain/replies/reply';

import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { createReply, deleteOwnReply, listReviewReplies } from './replies.service';

export const registerReplyRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'replies', {
    listReplies: {
      summary: 'List the replies to a review, oldest first',
      description: "Includes the signed-in user's own hidden replies.",
      handler: ({ params, query, user }) =>
        listReviewReplies(dependencies, params.id, query, user?.id),
    },
    createReply: {
      summary: 'Reply to a review',
      description: "A user blocked by the review's author gets 403 `reply_not_allowed`.",
      rateLimit: { maxCount: REPLIES_PER_HOUR, windowS: 3600 },
      handler: ({ params, body, user }) => createReply(dependencies, user.id, params.id, body),
    },
    deleteReply: {
      summary: "Delete one of the signed-in user's replies",
      handler: ({ params, user }) => deleteOwnReply(dependencies, user.id, params.id),
    },
  });
};
