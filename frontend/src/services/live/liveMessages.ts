import type { LiveMessage } from '@vadrouille/domain/notifications/live-protocol';

type Listener = (message: LiveMessage) => void;

const listeners = new Set<Listener>();

export function emitLiveMessage(message: LiveMessage): void {
  listeners.forEach((listener) => listener(message));
}

/** Returns the function that unsubscribes. */
export function subscribeToLiveMessages(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Calls `listener` when any danger changes, and on each connection, since one may have. */
export function subscribeToDangerChanges(listener: () => void): () => void {
  return subscribeToLiveMessages(({ type }) => {
    if (type === 'dangers_changed' || type === 'ready') listener();
  });
}
