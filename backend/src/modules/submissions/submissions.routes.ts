import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';
import {
  duplicatePlaceSchema,
  duplicateQuerySchema,
  submissionInputSchema,
  submissionSchema,
} from '@vadrouille/domain/submissions/submission';
import { SUBMITTED_GPX_MAX_BYTES } from '@vadrouille/domain/trails/limits';

import { getSignedInUser } from '../../http/access';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { submitPlace } from './submission-creation.service';
import { findDuplicates, listSubmissions, withdrawSubmission } from './submissions.service';

export const registerSubmissionRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/places',
    {
      config: { access: 'explorer', rateLimit: { maxCount: 30, windowS: 3600 } },
      // JSON escapes the quotes, tabs and line ends of `gpx`.
      bodyLimit: 1.5 * SUBMITTED_GPX_MAX_BYTES,
      schema: {
        summary: 'Submit a place',
        description: 'The place is pending until the automatic check or a moderator decides.',
        tags: ['submissions'],
        body: submissionInputSchema,
        response: { 201: submissionSchema },
      },
    },
    (request, reply) => {
      reply.status(201);
      return submitPlace(dependencies, getSignedInUser(request), request.body);
    },
  );

  server.get(
    '/places/duplicates',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the published places that a submission at this position may duplicate',
        tags: ['submissions'],
        querystring: duplicateQuerySchema,
        response: { 200: createPageSchema(duplicatePlaceSchema) },
      },
    },
    (request) => findDuplicates(dependencies, request.query),
  );

  server.get(
    '/me/submissions',
    {
      config: { access: 'account' },
      schema: {
        summary: "List the signed-in user's submissions",
        tags: ['submissions'],
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(submissionSchema) },
      },
    },
    (request) =>
      listSubmissions(dependencies, { userId: getSignedInUser(request).id }, request.query),
  );

  server.delete(
    '/me/submissions/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Delete a pending or rejected submission',
        tags: ['submissions'],
        params: idParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await withdrawSubmission(dependencies, getSignedInUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
};
