import type { z } from 'zod';

import type { ApiClient, RequestOptions } from '../api/apiClient';
import { getRegions } from '../regions/regionsStore';
import { HEALTH_CHECK_TIMEOUT_MS, isOfflineMode } from './offlineMode';
import { requestWithFallback } from './requestWithFallback';
import { findSavedImageUri } from './savedImages';
import { hasSavedCursor, readSavedReply, serializeParams } from './savedReplies';

/** Returns a client that reads the offline regions when the server does not answer. */
export function addOfflineFallback(api: ApiClient): ApiClient {
  async function sendRead<Result>(
    method: 'get' | 'head',
    path: string,
    schema: z.ZodType<Result>,
    options?: RequestOptions,
  ): Promise<Result> {
    const query = serializeParams(options?.params);
    if (hasSavedCursor(query)) return schema.parse(await readSavedReply(path, query));
    if (getRegions().length === 0) return api[method](path, schema, options);
    const timeoutMs = options?.timeoutMs ?? (isOfflineMode() ? HEALTH_CHECK_TIMEOUT_MS : undefined);
    return requestWithFallback<Result>(api, {
      sendRequest: (signal) => api[method](path, schema, { ...options, signal, timeoutMs }),
      readFallback: async () => {
        const reply = await readSavedReply(path, query);
        return reply && schema.parse(reply);
      },
      signal: options?.signal,
    });
  }

  return {
    ...api,
    get: (...parameters) => sendRead('get', ...parameters),
    // On phones, the HEAD request of a tile is the only sign that a map's server is down.
    head: (...parameters) => sendRead('head', ...parameters),
    resolveApiUrl: (url) => (isOfflineMode() && findSavedImageUri(url)) || api.resolveApiUrl(url),
  };
}
