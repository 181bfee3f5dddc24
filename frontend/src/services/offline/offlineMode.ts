import { onlineManager } from '@tanstack/react-query';
import { MAP_ENDPOINTS } from '@vadrouille/domain/api/maps';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { type ApiClient, omitReply } from '../api/apiClient';
import { ApiError } from '../api/ApiError';

export const HEALTH_CHECK_TIMEOUT_MS = 3000;
export const MODE_DEBOUNCE_MS = 1000;

export const useIsServerDown = create<boolean>(() => false);

let pendingHealthCheck: Promise<void> | undefined;

export function isServerFailure(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

async function sendHealthCheck(api: ApiClient): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), HEALTH_CHECK_TIMEOUT_MS);
  const isDown = await api
    .sendRequest(omitReply(MAP_ENDPOINTS.checkHealth), { signal: controller.signal })
    .then(
      () => false,
      (error: unknown) => controller.signal.aborted || isServerFailure(error),
    );
  clearTimeout(timer);
  pendingHealthCheck = undefined;
  useIsServerDown.setState(isDown);
}

/** Updates `useIsServerDown`. Concurrent calls share one request. */
export function checkServerHealth(api: ApiClient): Promise<void> {
  return (pendingHealthCheck ??= sendHealthCheck(api));
}

/** True without a network, and while the server fails its health check. */
export function isOfflineMode(): boolean {
  return !onlineManager.isOnline() || useIsServerDown.getState();
}

export function subscribeToOfflineMode(listener: () => void): () => void {
  const subscriptions = [onlineManager.subscribe(listener), useIsServerDown.subscribe(listener)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` once after a burst of changes, even if the mode ends as it began. */
export function subscribeToSettledMode(listener: (isOffline: boolean) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = subscribeToOfflineMode(() => {
    clearTimeout(timer);
    timer = setTimeout(() => listener(isOfflineMode()), MODE_DEBOUNCE_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function useIsOfflineMode(): boolean {
  return useSyncExternalStore(subscribeToOfflineMode, isOfflineMode);
}
