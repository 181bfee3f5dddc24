import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getChallenge, listChallenges, listEntries } from './challenges.service';

const tags = ['challenges'];

export const registerChallengeRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.getCurrentChallenge, {
    summary: 'Get the open challenge, or else the last one',
    tags,
    handler: ({ user }) => getChallenge(dependencies, { viewerId: user?.id }),
  });

  registerRoute(server, ENDPOINTS.listPastChallenges, {
    summary: 'List the closed challenges that had a winner, latest first',
    tags,
    handler: ({ query, user }) =>
      listChallenges(dependencies, { hasWinner: true }, query, user?.id),
  });

  registerRoute(server, ENDPOINTS.getChallenge, {
    summary: 'Get a challenge',
    tags,
    handler: ({ params, user }) =>
      getChallenge(dependencies, { id: params.id, viewerId: user?.id }),
  });

  registerRoute(server, ENDPOINTS.listChallengeEntries, {
    summary: 'List the entries of a challenge, newest first',
    tags,
    handler: ({ params, query, user }) => listEntries(dependencies, params.id, query, user?.id),
  });
};
