import websocket from '@fastify/websocket';
import { LIVE_PATH } from '@vadrouille/domain/notifications/live-protocol';
import type { FastifyInstance } from 'fastify';

import { getClientNetwork } from '../../http/client-network';
import type { ServerDependencies } from '../../server-dependencies';
import { createLiveService } from './live.service';

const HANDSHAKE_MAX_BYTES = 1024;

/** `server` must be the root instance, so that the plugin also closes upgrades of other routes. */
export async function registerLiveRoute(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const liveService = createLiveService(dependencies);
  server.addHook('preClose', () => liveService.close());
  await server.register(websocket, { options: { maxPayload: HANDSHAKE_MAX_BYTES } });
  server.get(
    LIVE_PATH,
    { websocket: true, config: { access: 'visitor' }, schema: { hide: true } },
    (socket, request) => liveService.acceptSocket(socket, getClientNetwork(request)),
  );
}
