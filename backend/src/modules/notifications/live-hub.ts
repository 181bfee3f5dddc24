import type { WebSocket } from '@fastify/websocket';
import { LIVE_CLOSE_CODES, type LiveMessage } from '@vadrouille/domain/notifications/live-protocol';
import { LRUCache } from 'lru-cache';

import type { SessionUser } from '../../http/session-user';
import type { LiveEvent } from './live-events.repository';

export const USER_MAX_CONNECTION_COUNT = 20;
/** A mobile carrier puts many visitors behind one address. */
const NETWORK_MAX_CONNECTION_COUNT = 500;
/** A client with more unsent data is dropped, and resynchronizes when it reconnects. */
const MAX_BUFFERED_BYTES = 65_536;
/** Each broadcast makes every client refetch, so a burst is coalesced. */
const BROADCAST_MIN_INTERVAL_MS = 1000;

interface Connection {
  socket: WebSocket;
  sessionId: string | undefined;
}

function sendMessage(connections: Iterable<Connection>, message: LiveMessage): void {
  const text = JSON.stringify(message);
  for (const { socket } of connections) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(text);
  }
}

/** Routes events to the connections of this process that have completed their handshake. */
export class LiveHub {
  private readonly connections = new Set<Connection>();
  /** By user id, or by network for visitors. */
  private readonly connectionsByClient = new Map<string, Set<Connection>>();
  /** A session can end between the check of its token and `addConnection`. */
  private readonly endedSessionIds = new LRUCache<string, true>({ max: 1000 });
  private broadcastTimer: NodeJS.Timeout | undefined;
  private readonly pendingBroadcasts = new Map<string, LiveMessage>();

  addConnection(socket: WebSocket, user: SessionUser | null, network: string): void {
    if (socket.readyState !== socket.OPEN) return;
    if (user && this.endedSessionIds.has(user.sessionId)) {
      return socket.close(LIVE_CLOSE_CODES.unauthorized);
    }
    const clientKey = user?.id ?? network;
    const clientConnections = this.connectionsByClient.get(clientKey) ?? new Set();
    const maxCount = user ? USER_MAX_CONNECTION_COUNT : NETWORK_MAX_CONNECTION_COUNT;
    if (clientConnections.size >= maxCount) return socket.close(LIVE_CLOSE_CODES.tryAgainLater);

    const connection = { socket, sessionId: user?.sessionId };
    this.connections.add(connection);
    this.connectionsByClient.set(clientKey, clientConnections.add(connection));
    socket.once('close', () => {
      this.connections.delete(connection);
      clientConnections.delete(connection);
      if (clientConnections.size === 0) this.connectionsByClient.delete(clientKey);
    });
    sendMessage([connection], { type: 'ready' });
  }

  dispatchEvent(event: LiveEvent): void {
    if ('endedSessionId' in event) return this.closeSession(event.userId, event.endedSessionId);
    if (event.userIds) return sendMessage(this.listConnections(event.userIds), event.message);
    this.pendingBroadcasts.set(event.message.type, event.message);
    if (!this.broadcastTimer) this.flushBroadcasts();
  }

  /** Browsers do not expose ping frames, so clients need a message to detect a dead connection. */
  sendHeartbeat(): void {
    sendMessage(this.connections, { type: 'heartbeat' });
  }

  private listConnections(userIds: string[]): Connection[] {
    return userIds.flatMap((userId) => [...(this.connectionsByClient.get(userId) ?? [])]);
  }

  private closeSession(userId: string, endedSessionId: string): void {
    this.endedSessionIds.set(endedSessionId, true);
    for (const { socket, sessionId } of this.listConnections([userId])) {
      if (sessionId === endedSessionId) socket.close(LIVE_CLOSE_CODES.unauthorized);
    }
  }

  private flushBroadcasts(): void {
    this.broadcastTimer = undefined;
    if (this.pendingBroadcasts.size === 0) return;
    this.pendingBroadcasts.forEach((message) => sendMessage(this.connections, message));
    this.pendingBroadcasts.clear();
    this.broadcastTimer = setTimeout(() => this.flushBroadcasts(), BROADCAST_MIN_INTERVAL_MS);
    this.broadcastTimer.unref();
  }
}
