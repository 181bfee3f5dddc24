import { readFile, writeFile } from 'node:fs/promises';

import { greatest } from 'd3-array';
import iconv from 'iconv-lite';

import {
  BATHING_FILE_ENCODING,
  parseBathingFile,
} from '../../importers/bathing/parse-bathing-file';
import type { DownloadContext, DownloadSource } from '../pipeline/download-source';
import { planRemoteFile } from '../pipeline/plan-remote-file';
import { verifySourceFile } from '../pipeline/verify-source-file';
import { listDatasetResources } from './data-gouv';

/** "Données de rapportage de la saison balnéaire", which gains several files each season. */
const DATASET_ID = '57fce28ac751df0e4079df72';

/** `titleText` is normalized. */
async function findNewestUrl(context: DownloadContext, titleText: string): Promise<string> {
  const resources = await listDatasetResources(context, DATASET_ID);
  const lists = resources.filter(
    ({ title, url }) => title.includes(titleText) && url.endsWith('.csv'),
  );
  const newestList = greatest(lists, ({ title }) => Number(/\b20\d\d\b/.exec(title)?.[0]));
  if (!newestList) throw new Error(`dataset ${DATASET_ID} has no CSV file titled "${titleText}"`);
  return newestList.url;
}

async function convertToUtf8(inputPath: string, outputPath: string): Promise<void> {
  // The TextDecoder of Node 20 reads this encoding as Latin-1, which lacks "œ" and "’".
  const text = iconv.decode(await readFile(inputPath), BATHING_FILE_ENCODING);
  if (!text.includes('Saison balnéaire')) {
    throw new Error(`expected ${BATHING_FILE_ENCODING} text with the column "Saison balnéaire"`);
  }
  await writeFile(outputPath, text);
}

export const BATHING_SITES_SOURCE: DownloadSource = {
  name: 'Bathing sites',
  planFiles: async (context) => [
    await planRemoteFile(context.client, {
      url: await findNewestUrl(context, 'liste des sites de baignade'),
      relativePath: 'places/bathing-sites.csv',
      convertFile: convertToUtf8,
      verifyFile: verifySourceFile,
    }),
  ],
};

const RESULT_FILES = [
  { titleText: 'caracteristiques des sites de baignade', relativePath: 'bathing/classes.csv' },
  { titleText: 'informations sur la saison', relativePath: 'bathing/seasons.csv' },
];

export const BATHING_RESULTS_SOURCE: DownloadSource = {
  name: 'Water classes and seasons',
  planFiles: (context) =>
    Promise.all(
      RESULT_FILES.map(async ({ titleText, relativePath }) =>
        planRemoteFile(context.client, {
          url: await findNewestUrl(context, titleText),
          relativePath,
          verifyFile: async (path) => (await parseBathingFile(path)).rows.length,
        }),
      ),
    ),
};
