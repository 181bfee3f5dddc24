import { z } from 'zod';

import type { RoutePlugin } from '../../server-dependencies';
import { pingDatabase } from './health.repository';

export const registerHealthRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/health',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Check that the database answers',
        tags: ['operations'],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (_request, reply) => {
      await pingDatabase(database);
      return reply.header('Cache-Control', 'no-store').send({ status: 'ok' });
    },
  );
};
