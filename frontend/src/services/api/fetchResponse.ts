import type { ApiClient } from './apiClient';
import { createRequestContext, REQUEST_TIMEOUT_MS } from './requestContext';

interface StreamOptions {
  headers?: Record<string, string>;
  /** Lets the caller abort the request, also while it reads the body. */
  controller?: AbortController;
}

/** Gets a body too large for memory, which axios cannot stream. The timeout covers the headers. */
export async function fetchResponse(
  { resolveApiUrl }: ApiClient,
  path: string,
  { headers: extraHeaders, controller = new AbortController() }: StreamOptions = {},
): Promise<{ status: number; body: ReadableStream<Uint8Array> }> {
  const { headers, createConnectionError, handleErrorResponse } = createRequestContext(
    `GET ${path}`,
  );
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(resolveApiUrl(path), {
    headers: { ...headers, ...extraHeaders },
    signal: controller.signal,
  })
    .catch(() => Promise.reject(createConnectionError(controller.signal.aborted)))
    .finally(() => clearTimeout(timer));
  if (response.ok && response.body) return { status: response.status, body: response.body };
  const errorBody: unknown = await response.json().catch(() => null);
  throw handleErrorResponse(response.status, errorBody, response.headers.get('Retry-After'));
}
