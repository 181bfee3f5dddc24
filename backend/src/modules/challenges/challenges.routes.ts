import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getChallenge, listChallenges, listEntries } from './challenges.service';

export const registerChallengeRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'challenges', {
    getCurrentChallenge: {
      summary: 'Get the open challenge, or else the last one',
      handler: ({ user }) => getChallenge(dependencies, { viewerId: user?.id }),
    },
    listPastChallenges: {
      summary: 'List the closed challenges that had a winner, latest first',
      handler: ({ query, user }) =>
        listChallenges(dependencies, { hasWinner: true }, query, user?.id),
    },
    getChallenge: {
      summary: 'Get a challenge',
      handler: ({ params, user }) =>
        getChallenge(dependencies, { id: params.id, viewerId: user?.id }),
    },
    listChallengeEntries: {
      summary: 'List the entries of a challenge, newest first',
      handler: ({ params, query, user }) => listEntries(dependencies, params.id, query, user?.id),
    },
  });
};
