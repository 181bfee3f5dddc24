import {
  createdDangerSchema,
  dangerAreaQuerySchema,
  dangerInputSchema,
  dangerSchema,
} from '@vadrouille/domain/dangers/danger';
import { DANGER_REPORTS_PER_HOUR } from '@vadrouille/domain/dangers/limits';
import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';

import { getSignedInUser } from '../../http/access';
import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { createDanger } from './danger-creation.service';
import { listDangers, listPlaceDangers, resolveDanger } from './dangers.service';

const tags = ['dangers'];
const pageResponse = { 200: createPageSchema(dangerSchema) };

export const registerDangerRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/dangers',
    {
      config: {
        access: 'explorer',
        rateLimit: { maxCount: DANGER_REPORTS_PER_HOUR, windowS: 3600 },
      },
      schema: {
        summary: 'Report a danger',
        tags,
        body: dangerInputSchema,
        response: { 201: createdDangerSchema },
      },
    },
    async (request, reply) => {
      const danger = await createDanger(dependencies, getSignedInUser(request).id, request.body);
      return reply.status(201).send(danger);
    },
  );

  server.get(
    '/dangers',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the active dangers in a box, newest first',
        tags,
        querystring: dangerAreaQuerySchema,
        response: pageResponse,
      },
    },
    (request) => listDangers(dependencies, request.query, request.user?.id),
  );

  server.get(
    '/places/:id/dangers',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the active dangers reported on a place or close to its track, newest first',
        tags,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: pageResponse,
      },
    },
    (request) => listPlaceDangers(dependencies, request.params.id, request.query, request.user?.id),
  );

  server.post(
    '/dangers/:id/resolve',
    {
      config: { access: 'explorer' },
      schema: {
        summary: 'Mark a danger as resolved, as its author or a moderator',
        tags,
        params: idParamsSchema,
        response: { 200: dangerSchema },
      },
    },
    (request) => resolveDanger(dependencies, getSignedInUser(request), request.params.id),
  );
};
