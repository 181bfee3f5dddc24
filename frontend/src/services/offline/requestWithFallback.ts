import type { ApiClient } from '../api/apiClient';
import {
  checkServerHealth,
  isOfflineMode,
  isServerFailure,
  subscribeToOfflineMode,
} from './offlineMode';

/** A request that is pending for this long starts a health check. */
const SLOW_REQUEST_MS = 1500;

interface FallbackRequest<Result> {
  sendRequest: (signal?: AbortSignal) => Promise<Result>;
  /** Resolves with null when the device stores no result. */
  readFallback: () => Promise<Result | null>;
  signal?: AbortSignal;
}

/**
 * Returns the server's result, or the fallback in offline mode and after a server failure. Without
 * a fallback, the request settles as it would alone.
 */
export async function requestWithFallback<Result>(
  api: ApiClient,
  { sendRequest, readFallback, signal }: FallbackRequest<Result>,
): Promise<Result> {
  if (isOfflineMode()) return (await readFallback()) ?? sendRequest(signal);

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  const timer = setTimeout(() => void checkServerHealth(api), SLOW_REQUEST_MS);
  let unsubscribe: (() => void) | undefined;
  const fallbackOnceOffline = new Promise<Result>((resolve, reject) => {
    unsubscribe = subscribeToOfflineMode(() => {
      if (!isOfflineMode()) return;
      readFallback().then((result) => {
        if (result === null) return;
        resolve(result);
        abortRequest();
      }, reject);
    });
  });

  try {
    return await Promise.race([fallbackOnceOffline, sendRequest(controller.signal)]);
  } catch (error) {
    if (!isServerFailure(error)) throw error;
    const healthCheck = checkServerHealth(api);
    const result = await readFallback();
    if (result === null) throw error;
    // Screens then render the result in the right mode.
    await healthCheck;
    return result;
  } finally {
    clearTimeout(timer);
    unsubscribe?.();
    signal?.removeEventListener('abort', abortRequest);
  }
}
