import { challengeSchema } from '@vadrouille/domain/challenges/challenge';
import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';
import { uploadedPhotoSchema } from '@vadrouille/domain/photos/photo';

import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { getChallenge, listChallenges, listEntries } from './challenges.service';

const tags = ['challenges'];

export const registerChallengeRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/challenges/current',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get the open challenge, or else the last one',
        tags,
        response: { 200: challengeSchema },
      },
    },
    ({ user }) => getChallenge(dependencies, { viewerId: user?.id }),
  );

  server.get(
    '/challenges/past',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the closed challenges that had a winner, latest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(challengeSchema) },
      },
    },
    ({ query, user }) => listChallenges(dependencies, { hasWinner: true }, query, user?.id),
  );

  server.get(
    '/challenges/:id',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get a challenge',
        tags,
        params: idParamsSchema,
        response: { 200: challengeSchema },
      },
    },
    ({ params, user }) => getChallenge(dependencies, { id: params.id, viewerId: user?.id }),
  );

  server.get(
    '/challenges/:id/entries',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the entries of a challenge, newest first',
        tags,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(uploadedPhotoSchema) },
      },
    },
    ({ params, query, user }) => listEntries(dependencies, params.id, query, user?.id),
  );
};
