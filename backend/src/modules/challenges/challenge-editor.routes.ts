import {
  challengeChangesSchema,
  challengeInputSchema,
  challengeSchema,
} from '@vadrouille/domain/challenges/challenge';
import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';

import { idParamsSchema, noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import {
  closeChallenge,
  createChallenge,
  deletePlannedChallenge,
  editChallenge,
  openChallenge,
} from './challenge-editor.service';
import { listChallenges } from './challenges.service';

const tags = ['moderation'];

export const registerChallengeEditorRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/moderation/challenges',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'List every challenge, latest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(challengeSchema) },
      },
    },
    ({ query }) => listChallenges(dependencies, {}, query),
  );

  server.post(
    '/moderation/challenges',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Plan the challenge of a month',
        tags,
        body: challengeInputSchema,
        response: { 201: challengeSchema },
      },
    },
    ({ body }, reply) => {
      reply.status(201);
      return createChallenge(dependencies, body);
    },
  );

  server.patch(
    '/moderation/challenges/:id',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Edit a challenge',
        tags,
        params: idParamsSchema,
        body: challengeChangesSchema,
        response: { 200: challengeSchema },
      },
    },
    ({ params, body }) => editChallenge(dependencies, params.id, body),
  );

  server.delete(
    '/moderation/challenges/:id',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Delete an upcoming challenge',
        tags,
        params: idParamsSchema,
        response: noContentResponse,
      },
    },
    async ({ params }, reply) => {
      await deletePlannedChallenge(dependencies, params.id);
      return reply.status(204).send();
    },
  );

  server.post(
    '/moderation/challenges/:id/open',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Open an upcoming challenge now',
        tags,
        params: idParamsSchema,
        response: { 200: challengeSchema },
      },
    },
    ({ params }) => openChallenge(dependencies, params.id),
  );

  server.post(
    '/moderation/challenges/:id/close',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Close an open challenge now and record its winner',
        tags,
        params: idParamsSchema,
        response: { 200: challengeSchema },
      },
    },
    ({ params }) => closeChallenge(dependencies, params.id),
  );
};
