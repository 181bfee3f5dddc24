import { hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { z } from 'zod';

import { describeIssues } from '../../importers/files/field-schemas';
import { type DownloadClient, DownloadError } from '../../infrastructure/download/download-client';

interface ApiRequest<Response> {
  url: string;
  parameters?: Record<string, string>;
  mediaType?: string;
  schema: z.ZodType<Response>;
  /** Stores the valid response, so that a resumed run does not repeat the request. */
  cacheDirectory?: string;
}

/** Fetches JSON, and throws a `DownloadError` unless it matches `schema`. */
export async function fetchResponse<Response>(
  client: DownloadClient,
  { url, parameters, mediaType, schema, cacheDirectory }: ApiRequest<Response>,
): Promise<Response> {
  const requestUrl = parameters ? `${url}?${new URLSearchParams(parameters)}` : url;
  const cachePath = cacheDirectory && join(cacheDirectory, hash('sha256', requestUrl));

  async function sendRequest(): Promise<Response> {
    const body = await client.fetchJson(requestUrl, mediaType);
    const result = schema.safeParse(body, { reportInput: true });
    if (!result.success) {
      const message = `unexpected response: ${describeIssues(result.error)}`;
      throw new DownloadError(url, new Error(message));
    }
    if (cachePath) await writeFile(cachePath, JSON.stringify(body));
    return result.data;
  }

  if (!cachePath) return sendRequest();
  return readFile(cachePath, 'utf8')
    .then((text) => schema.parse(JSON.parse(text)))
    .catch(sendRequest);
}
