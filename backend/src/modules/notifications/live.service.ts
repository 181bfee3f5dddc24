import type { WebSocket } from '@fastify/websocket';
import {
  handshakeSchema,
  HEARTBEAT_INTERVAL_MS,
  LIVE_CLOSE_CODES,
  parseMessage,
} from '@vadrouille/domain/notifications/live-protocol';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { authenticateToken } from '../auth/sessions.service';
import { type EventSubscription, subscribeToEvents } from './live-events.repository';
import { LiveHub } from './live-hub';

const PROCESS_MAX_CONNECTION_COUNT = 10_000;
const NETWORK_MAX_HANDSHAKE_COUNT = 200;
const HANDSHAKE_TIMEOUT_MS = 10_000;

interface LiveService {
  acceptSocket(socket: WebSocket, network: string): void;
  close(): Promise<void>;
}

export function createLiveService(dependencies: ServerDependencies): LiveService {
  const { database, logger } = dependencies;
  const hub = new LiveHub();
  const sockets = new Set<WebSocket>();
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  /** The network of each socket that has not sent its handshake. */
  const pendingNetworks = new Map<WebSocket, string>();
  let subscription: Promise<EventSubscription | undefined> | undefined;

  /** Events are lost without the subscription, so clients must reconnect and resynchronize. */
  function handleSubscriptionError(error: unknown): undefined {
    logger.warn({ err: error }, 'Live event subscription lost');
    subscription = undefined;
    for (const socket of sockets) socket.close(LIVE_CLOSE_CODES.tryAgainLater);
  }

  async function completeHandshake(
    socket: WebSocket,
    text: string,
    network: string,
  ): Promise<void> {
    const handshake = parseMessage(text, handshakeSchema);
    if (!handshake) return socket.close(LIVE_CLOSE_CODES.policyViolation, 'Expected { token }');
    subscription ??= subscribeToEvents(
      database,
      (event) => hub.dispatchEvent(event),
      handleSubscriptionError,
    ).catch(handleSubscriptionError);
    if (!(await subscription)) return;
    if (handshake.token === null) return hub.addConnection(socket, null, network);
    const user = await authenticateToken(dependencies, handshake.token);
    if (user) hub.addConnection(socket, user, network);
    else socket.close(LIVE_CLOSE_CODES.unauthorized);
  }

  function acceptSocket(socket: WebSocket, network: string): void {
    const handshakeCount = [...pendingNetworks.values()].filter((key) => key === network).length;
    if (
      sockets.size >= PROCESS_MAX_CONNECTION_COUNT ||
      handshakeCount >= NETWORK_MAX_HANDSHAKE_COUNT
    ) {
      return socket.terminate();
    }
    const handshakeTimer = setTimeout(() => socket.terminate(), HANDSHAKE_TIMEOUT_MS);
    const clearPendingState = (): void => {
      clearTimeout(handshakeTimer);
      pendingNetworks.delete(socket);
    };
    sockets.add(socket);
    pendingNetworks.set(socket, network);
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    socket.once('close', () => {
      clearPendingState();
      sockets.delete(socket);
    });
    socket.once('message', (data: Buffer) => {
      clearPendingState();
      socket.once('message', () => socket.terminate());
      completeHandshake(socket, data.toString(), network).catch((error: unknown) => {
        logger.warn({ err: error }, 'Live handshake failed');
        socket.close(LIVE_CLOSE_CODES.tryAgainLater);
      });
    });
  }

  const heartbeatTimer = setInterval(() => {
    for (const socket of sockets) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      socketsAwaitingPong.add(socket);
    }
    hub.sendHeartbeat();
    void subscription?.then((current) => current?.checkConnection());
  }, HEARTBEAT_INTERVAL_MS).unref();

  async function close(): Promise<void> {
    clearInterval(heartbeatTimer);
    for (const socket of sockets) {
      socket.close(LIVE_CLOSE_CODES.goingAway);
      // An unreachable client would delay the shutdown by the 30 s close timeout of `ws`.
      socket.terminate();
    }
    await (await subscription)?.close();
  }

  return { acceptSocket, close };
}
