import { voteInputSchema, voteResultSchema, voteTargetSchema } from '@vadrouille/domain/votes/vote';

import { getSignedInUser } from '../../http/access';
import { noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { castVote, withdrawVote } from './votes.service';

export const registerVoteRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/votes',
    {
      config: { access: 'explorer', rateLimit: { maxCount: 300, windowS: 3600 } },
      schema: {
        summary: 'Cast or change a vote on a photo, a review or a reply',
        tags: ['votes'],
        body: voteInputSchema,
        response: { 200: voteResultSchema },
      },
    },
    (request) => castVote(dependencies, getSignedInUser(request).id, request.body),
  );

  server.delete(
    '/votes/:targetType/:targetId',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Withdraw a vote',
        tags: ['votes'],
        params: voteTargetSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await withdrawVote(dependencies, getSignedInUser(request).id, request.params);
      return reply.status(204).send();
    },
  );
};
