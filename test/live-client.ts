import { once } from 'node:events';

import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import type { LiveMessage } from '@vadrouille/domain/notifications/live-protocol';
import { WebSocket } from 'ws';

/** Sends a handshake, and resolves once the server has accepted it or closed the connection. */
export async function connectLiveClient(origin: string, token: unknown = null) {
  const socket = new WebSocket(origin.replace(/^http/, 'ws') + ENDPOINTS.connectLive.path);
  const messages: LiveMessage[] = [];
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString()) as LiveMessage));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { socket, messages, closeCode };
}
