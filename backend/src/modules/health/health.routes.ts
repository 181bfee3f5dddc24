import { StorageFullError } from '../../http/http-error';
import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { pingDatabase } from './health.repository';

export const registerHealthRoutes: RoutePlugin = async (server, { database }) => {
  registerRoutes(server, 'operations', {
    checkHealth: {
      summary: 'Check readiness: the database answers',
      description: '`status` is `storage_full` while reads work and uploads fail.',
      handler: async (_request, reply) => {
        await pingDatabase(database);
        const { isFull } = await server.storageMonitor.getStatus();
        reply.header('Cache-Control', 'no-store');
        return { status: isFull ? 'storage_full' : 'ok' } as const;
      },
    },
    checkStorage: {
      summary: 'Check that storage has free space',
      handler: async (_request, reply) => {
        if ((await server.storageMonitor.getStatus()).isFull) throw new StorageFullError();
        reply.header('Cache-Control', 'no-store');
        return { status: 'ok' } as const;
      },
    },
    checkLiveness: {
      summary: 'Check liveness: the process answers',
      isNeverShed: true,
      handler: (_request, reply) => {
        reply.header('Cache-Control', 'no-store');
        return { status: 'ok' } as const;
      },
    },
  });
};
