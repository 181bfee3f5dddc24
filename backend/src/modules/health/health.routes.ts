import { z } from 'zod';

import { StorageFullError } from '../../http/http-error';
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
        description: '`status` is `storage_full` while reads work and uploads fail.',
        tags: ['operations'],
        response: { 200: z.object({ status: z.enum(['ok', 'storage_full']) }) },
      },
    },
    async (_request, reply) => {
      await pingDatabase(database);
      const status = (await server.storageMonitor.getStatus()).isFull ? 'storage_full' : 'ok';
      return reply.header('Cache-Control', 'no-store').send({ status });
    },
  );

  server.get(
    '/health/storage',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Check that storage has free space',
        tags: ['operations'],
        response: statusResponse,
      },
    },
    async (_request, reply) => {
      if ((await server.storageMonitor.getStatus()).isFull) throw new StorageFullError();
      return reply.header('Cache-Control', 'no-store').send({ status: 'ok' });
    },
  );

  server.get(
    '/health/live',
    {
      config: { access: 'visitor', isNeverShed: true },
      schema: {
        summary: 'Check liveness: the process answers',
        tags: ['operations'],
        response: statusResponse,
      },
    },
    async (_request, reply) => reply.header('Cache-Control', 'no-store').send({ status: 'ok' }),
  );
};
