import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { z } from 'zod';

import type { DownloadContext } from '../pipeline/download-source';
import { fetchResponse } from '../pipeline/fetch-response';

const datasetSchema = z.object({
  resources: z.array(
    z.object({ title: z.string().transform(normalizeSearchText), url: z.string() }),
  ),
});

/** Lists the files of a data.gouv.fr dataset, with normalized titles. */
export async function listDatasetResources(
  { client, config }: DownloadContext,
  datasetId: string,
): Promise<z.infer<typeof datasetSchema>['resources']> {
  const url = `${config.DATA_GOUV_API_URL}/datasets/${datasetId}/`;
  return (await fetchResponse(client, { url, schema: datasetSchema })).resources;
}
