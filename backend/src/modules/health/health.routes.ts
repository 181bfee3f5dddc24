import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { StorageFullError } from '../../http/http-error';
import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { pingDatabase } from './health.repository';

export const registerHealthRoutes: RoutePlugin = async (server, { database }) => {
  registerRoute(server, ENDPOINTS.checkHealth, {
    summary: 'Check readiness: the database answers',
    description: '`status` is `storage_full` while reads work and uploads fail.',
    tags: ['operations'],
    handler: async (_request, reply) => {
      await pingDatabase(database);
      const { isFull } = await server.storageMonitor.getStatus();
      reply.header('Cache-Control', 'no-store');
      return { status: isFull ? 'storage_full' : 'ok' } as const;
    },
  });

  registerRoute(server, ENDPOINTS.checkStorage, {
    summary: 'Check that storage has free space',
    tags: ['operations'],
    handler: async (_request, reply) => {
      if ((await server.storageMonitor.getStatus()).isFull) throw new StorageFullError();
      reply.header('Cache-Control', 'no-store');
      return { status: 'ok' } as const;
    },
  });

  registerRoute(server, ENDPOINTS.checkLiveness, {
    summary: 'Check liveness: the process answers',
    tags: ['operations'],
    isNeverShed: true,
    handler: (_request, reply) => {
      reply.header('Cache-Control', 'no-store');
      return { status: 'ok' } as const;
    },
  });
};
