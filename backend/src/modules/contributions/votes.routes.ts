import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { castVote, withdrawVote } from './votes.service';

export const registerVoteRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.castVote, {
    summary: 'Cast or change a vote on a photo, a review or a reply',
    tags: ['votes'],
    rateLimit: { maxCount: 300, windowS: 3600 },
    handler: ({ body, user }) => castVote(dependencies, user.id, body),
  });

  registerRoute(server, ENDPOINTS.withdrawVote, {
    summary: 'Withdraw a vote',
    tags: ['votes'],
    handler: ({ params, user }) => withdrawVote(dependencies, user.id, params),
  });
};
