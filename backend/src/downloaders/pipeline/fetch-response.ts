import { hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { z } from 'zod';

import { describeIssues } from '../../importers/files/field-schemas';
import type { DownloadClient } from '../../infrastructure/download/download-client';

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

  function parseBody(body: unknown): { body: unknown; data: Response } {
    const result = schema.safeParse(body, { reportInput: true });
    if (!result.success) throw new Error(`unexpected response: ${describeIssues(result.error)}`);
    return { body, data: result.data };
  }

  async function sendRequest(): Promise<Response> {
    const { body, data } = await client.fetchJson(requestUrl, parseBody, mediaType);
    if (cachePath) await writeFile(cachePath, JSON.stringify(body));
    return data;
  }

  if (!cachePath) return sendRequest();
  return readFile(cachePath, 'utf8')
    .then((text) => schema.parse(JSON.parse(text)))
    .catch(sendRequest);
}
