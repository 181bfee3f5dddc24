import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { castVote, withdrawVote } from './votes.service';

export const registerVoteRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'votes', {
    castVote: {
      summary: 'Cast or change a vote on a photo, a review or a reply',
      rateLimit: { maxCount: 300, windowS: 3600 },
      handler: ({ body, user }) => castVote(dependencies, user.id, body),
    },
    withdrawVote: {
      summary: 'Withdraw a vote',
      handler: ({ params, user }) => withdrawVote(dependencies, user.id, params),
    },
  });
};
