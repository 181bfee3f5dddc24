import { greatest } from 'd3-array';
import { z } from 'zod';

import { readGeoJson } from '../../importers/files/read-geojson';
import type { DownloadContext, DownloadSource, PlannedFile } from '../pipeline/download-source';
import { fetchResponse } from '../pipeline/fetch-response';
import { planRemoteFile } from '../pipeline/plan-remote-file';
import { verifySourceFile } from '../pipeline/verify-source-file';
import { type Feature, writeFeatureCollection } from '../pipeline/write-geojson';
import { GEOTREK_PRECISION } from './geotrek';

const SCHEMA_NAME = 'PnX-SI/schema_randonnee';
const PAGE_SIZE = 100;

/** By the licence id of data.gouv.fr. A dataset under any other licence is not downloaded. */
const OPEN_LICENSES = new Map([
  ['lov2', 'Licence Ouverte 2.0'],
  ['fr-lo', 'Licence Ouverte'],
  ['odc-odbl', 'ODbL 1.0'],
  ['cc-by', 'CC BY'],
  ['cc-zero', 'CC0'],
]);

const datasetSchema = z.object({
  id: z.string().regex(/^\w+$/),
  license: z.string().nullish(),
  resources: z.array(
    z.object({
      url: z.string(),
      format: z.string().nullish(),
      last_modified: z.string().nullish(),
      schema: z.object({ name: z.string().nullish() }).nullish(),
    }),
  ),
});
type Dataset = z.infer<typeof datasetSchema>;

const pageSchema = z.object({ data: z.array(datasetSchema), next_page: z.string().nullish() });

async function listDatasets({ client, config }: DownloadContext): Promise<Dataset[]> {
  const datasets: Dataset[] = [];
  for (let page = 1; ; page++) {
    const { data, next_page: nextPage } = await fetchResponse(client, {
      url: `${config.DATA_GOUV_API_URL}/datasets/`,
      parameters: { schema: SCHEMA_NAME, page: String(page), page_size: String(PAGE_SIZE) },
      schema: pageSchema,
    });
    datasets.push(...data);
    if (!nextPage || data.length === 0) return datasets;
  }
}

function findExportUrl({ resources }: Dataset): string | undefined {
  const exports = resources.filter(
    ({ schema, format }) => schema?.name === SCHEMA_NAME && /^(?:geo)?json$/i.test(format ?? ''),
  );
  return greatest(exports, (resource) => resource.last_modified ?? '')?.url;
}

function planExport(
  { client }: DownloadContext,
  datasetId: string,
  url: string,
  license: string,
): Promise<PlannedFile> {
  const relativePath = `trails/export-${datasetId}.geojson`;
  return planRemoteFile(client, {
    url,
    relativePath,
    // Each trail names its producer, but the schema has no field for the licence.
    async convertFile(inputPath, outputPath): Promise<void> {
      const features: Feature[] = [];
      await readGeoJson(inputPath, (feature) => features.push(feature as Feature));
      await writeFeatureCollection(outputPath, license, features, GEOTREK_PRECISION);
    },
    verifyFile: verifySourceFile,
    // The failure is reported with its file, so that one dead link stops no other export.
  }).catch((error: unknown) => ({
    relativePath,
    requestKey: 'unavailable',
    createFile: (): Promise<never> => Promise.reject(error as Error),
  }));
}

/** The datasets of data.gouv.fr in the national trail schema, which Geotrek exports. */
export const TRAIL_EXPORTS_SOURCE: DownloadSource = {
  name: 'Geotrek exports',
  async planFiles(context) {
    const files: PlannedFile[] = [];
    for (const dataset of await listDatasets(context)) {
      const [url, license] = [findExportUrl(dataset), OPEN_LICENSES.get(dataset.license ?? '')];
      if (url && license) files.push(await planExport(context, dataset.id, url, license));
    }
    return files;
  },
};
