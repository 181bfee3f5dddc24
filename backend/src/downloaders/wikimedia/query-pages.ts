import { z } from 'zod';

import type { DownloadClient } from '../../infrastructure/download/download-client';
import { fetchResponse } from '../pipeline/fetch-response';

/** The most extracts that one response contains. */
export const TITLE_BATCH_SIZE = 20;
const MAX_REQUEST_COUNT = 2 * TITLE_BATCH_SIZE;

interface PageQuery<Page> {
  apiUrl: string;
  titles: readonly string[];
  parameters: Record<string, string>;
  pageSchema: z.ZodType<Page>;
  cacheDirectory: string;
}

/** Runs a query of the MediaWiki API with its continuations, and returns the pages by title. */
export async function queryPages<Page extends { title: string }>(
  client: DownloadClient,
  { apiUrl, titles, parameters, pageSchema, cacheDirectory }: PageQuery<Page>,
): Promise<Map<string, Page>> {
  const schema = z.object({
    continue: z.record(z.string(), z.coerce.string()).optional(),
    query: z.object({ pages: z.array(pageSchema).min(1) }),
  });
  const query = { action: 'query', format: 'json', formatversion: '2', titles: titles.join('|') };
  const pagesByTitle = new Map<string, Page>();
  let continuation: Record<string, string> = {};
  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount++) {
    const response = await fetchResponse(client, {
      url: apiUrl,
      parameters: { ...query, ...parameters, ...continuation },
      schema,
      cacheDirectory,
    });
    for (const page of response.query.pages) {
      pagesByTitle.set(page.title, { ...page, ...pagesByTitle.get(page.title) });
    }
    // `iistart` continues into the previous revisions of a single file.
    if (!response.continue || 'iistart' in response.continue) return pagesByTitle;
    continuation = response.continue;
  }
  throw new Error(`prop=${parameters.prop} is incomplete after ${MAX_REQUEST_COUNT} requests`);
}
