import type { ApiClient } from './apiClient';
import { createRequestContext, REQUEST_TIMEOUT_MS } from './requestContext';

/** Gets a body too large for memory, which axios cannot stream. The timeout covers the headers. */
export async function fetchStream(
  { resolveApiUrl }: ApiClient,
  path: string,
): Promise<ReadableStream<Uint8Array>> {
  const { headers, createConnectionError, handleRefusal } = createRequestContext(`GET ${path}`);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(resolveApiUrl(path), { headers, signal: controller.signal })
    .catch(() => Promise.reject(createConnectionError(controller.signal.aborted)))
    .finally(() => clearTimeout(timer));
  if (response.ok && response.body) return response.body;
  const errorBody: unknown = await response.json().catch(() => null);
  throw handleRefusal(response.status, errorBody, response.headers.get('Retry-After'));
}
