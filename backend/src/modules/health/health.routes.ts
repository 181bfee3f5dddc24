import { z } from 'zod';

import type { RoutePlugin } from '../../server-dependencies';
import { pingDatabase } from './health.repository';

const statusResponse = { 200: z.object({ status: z.literal('ok') }) };

export const registerHealthRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/health',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Check readiness: the database answers',
        tags: ['operations'],
        response: statusResponse,
      },
    },
    async (_request, reply) => {
      await pingDatabase(database);
      return reply.header('Cache-Control', 'no-store').send({ status: 'ok' });
    },
  );

  server.get(
    '/health/live',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Check liveness: the process answers',
        tags: ['operations'],
        response: statusResponse,
      },
    },
    async (_request, reply) => reply.header('Cache-Control', 'no-store').send({ status: 'ok' }),
  );
};
