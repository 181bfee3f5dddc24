import type { ApiClient, UntypedSender } from '../api/apiClient';
import { getRegions, regionsStore } from '../regions/regionsStore';
import { HEALTH_CHECK_TIMEOUT_MS, isOfflineMode } from './offlineMode';
import { requestWithFallback } from './requestWithFallback';
import { hasSavedCursor } from './savedCursor';
import { findSavedImageUri } from './savedImages';
import type * as savedReplies from './savedReplies';

/** The readers include the table of areas and the query parser, which most sessions never need. */
export function loadReaders(): Promise<typeof savedReplies> {
  return import('./savedReplies');
}

const readSavedReply: typeof savedReplies.readSavedReply = async (endpoint, request) =>
  (await loadReaders()).readSavedReply(endpoint, request);

/** Loads the readers while the network works. After a failure, the next request tries again. */
function preloadReaders(): void {
  const { regions, downloads } = regionsStore.getState();
  if (regions.length + downloads.length > 0) loadReaders().catch(() => undefined);
}

/** Returns a client that reads the offline regions when the server does not respond. */
export function addOfflineFallback(api: ApiClient): ApiClient {
  const sendToServer = api.sendRequest as UntypedSender;

  const sendRequest: UntypedSender = async (endpoint, request = {}) => {
    preloadReaders();
    // On phones, the HEAD request of a tile is the only sign that a map's server is down.
    const isRead = endpoint.method === 'GET' || endpoint.method === 'HEAD';
    if (hasSavedCursor(request.query)) return readSavedReply(endpoint, request);
    if (!isRead || getRegions().length === 0) return sendToServer(endpoint, request);
    const timeoutMs = request.timeoutMs ?? (isOfflineMode() ? HEALTH_CHECK_TIMEOUT_MS : undefined);
    return requestWithFallback(api, {
      sendRequest: (signal) => sendToServer(endpoint, { ...request, signal, timeoutMs }),
      readFallback: () => readSavedReply(endpoint, request),
      signal: request.signal,
    });
  };

  return {
    sendRequest: sendRequest as ApiClient['sendRequest'],
    resolveApiUrl: (url) => (isOfflineMode() && findSavedImageUri(url)) || api.resolveApiUrl(url),
  };
}
