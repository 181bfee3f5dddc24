import websocket from '@fastify/websocket';
import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import { getClientNetwork } from '../../http/client-network';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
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
  const { path, access } = ENDPOINTS.connectLive;
  server.get(
    path,
    { websocket: true, config: { access }, schema: { hide: true } },
    (socket, request) => liveService.acceptSocket(socket, getClientNetwork(request)),
  );
}
