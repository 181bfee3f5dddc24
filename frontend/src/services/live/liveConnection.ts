import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_CLOSE_CODES,
  liveMessageSchema,
  parseMessage,
} from '@vadrouille/domain/notifications/live-protocol';
import { AppState } from 'react-native';

import { expireSession, getSession } from '../session/session';
import { emitLiveMessage } from './liveMessages';

const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const RETRY_BASE_DELAY_MS = 2000;
const RETRY_MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that clients do not all return at once after a restart. */
function computeRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(RETRY_BASE_DELAY_MS * 2 ** failureCount, RETRY_MAX_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Keeps a connection open for the current session or visitor. Returns the function that stops it. */
export function startLiveConnection(apiUrl: string): () => void {
  let socket: WebSocket | undefined;
  /** The idle timeout while `socket` exists, and the retry delay otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleRetry(): void {
    closeSocket();
    timer = setTimeout(openSocket, computeRetryDelayMs(failureCount++));
  }

  function resetIdleTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleRetry, IDLE_TIMEOUT_MS);
  }

  function openSocket(): void {
    const token = getSession()?.token ?? null;
    let isReady = false;
    resetIdleTimeout();
    socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + ACCOUNT_ENDPOINTS.connectLive.path);
    socket.onopen = (): void => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }): void => {
      resetIdleTimeout();
      isReady = true;
      failureCount = 0;
      const message = parseMessage(String(data), liveMessageSchema);
      if (message) emitLiveMessage(message);
    };
    socket.onclose = ({ code }): void => {
      scheduleRetry();
      // A ready connection also ends when this app deletes its account, which is no expiry.
      if (token && !isReady && code === LIVE_CLOSE_CODES.unauthorized) expireSession(token);
    };
  }

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active' && !socket) openSocket();
  });
  openSocket();
  return () => {
    appStateSubscription.remove();
    closeSocket();
  };
}
