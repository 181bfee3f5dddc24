import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { sum } from 'd3-array';

import { removeContacts } from '../../importers/catalogue/text/remove-contacts';
import {
  type CsvCells,
  findCsvHeader,
  normalizeColumnName,
  readCsvRows,
} from '../../importers/files/read-csv';
import { DATATOURISME_LAYOUT } from '../../importers/places/csv-layouts';
import {
  findListingWebsite,
  parseListing,
} from '../../importers/places/datatourisme/parse-listing';
import type { DownloadContext, DownloadSource, PlannedFile } from '../pipeline/download-source';
import { planRemoteFile } from '../pipeline/plan-remote-file';
import { verifySourceFile } from '../pipeline/verify-source-file';
import { listDatasetResources } from './data-gouv';

const DATASET_ID = '5b598be088ee387c0c353714';

/** The markets are in the file of events. */
const RESOURCE_TITLES = ['datatourisme-place.csv', 'datatourisme-fma.csv'];

/** The columns that the import reads. The postal address is left out. */
const COLUMNS = [
  'Nom_du_POI',
  'Categories_de_POI',
  'Latitude',
  'Longitude',
  'Code_postal_et_commune',
  'Periodes_regroupees',
  'Createur_de_la_donnee',
  'Date_de_mise_a_jour',
  'Contacts_du_POI',
  'Classements_du_POI',
  'Description',
  'URI_ID_du_POI',
];
const COLUMN_KEYS = COLUMNS.map(normalizeColumnName);

/** Formats a row without its telephone numbers and email addresses. */
function formatRow(cells: CsvCells): string {
  const publicCells: CsvCells = {
    ...cells,
    nomdupoi: removeContacts(cells.nomdupoi ?? ''),
    createurdeladonnee: removeContacts(cells.createurdeladonnee ?? ''),
    contactsdupoi: `#${findListingWebsite(cells) ?? ''}`,
    description: removeContacts(cells.description ?? ''),
  };
  return COLUMN_KEYS.map((key) => `"${(publicCells[key] ?? '').replaceAll('"', '""')}"`).join(',');
}

/** Keeps the first row of each sight and regular market: under a tenth of the publisher's rows. */
async function convertFiles(inputPaths: readonly string[], outputPath: string): Promise<void> {
  const linesByUri = new Map<string | undefined, string>();
  for (const path of inputPaths) {
    await readCsvRows(
      path,
      await findCsvHeader(path, [DATATOURISME_LAYOUT]),
      ({ cells, error }) => {
        if (error || linesByUri.has(cells.uriiddupoi) || !('record' in parseListing(cells))) return;
        linesByUri.set(cells.uriiddupoi, `${formatRow(cells)}\n`);
      },
    );
  }
  await writeFile(outputPath, [`${COLUMNS.join(',')}\n`, ...linesByUri.values()].join(''));
}

/** One file holds both, so that the markets that end with a season are no mass removal. */
async function planListingFile(context: DownloadContext): Promise<PlannedFile> {
  const resources = await listDatasetResources(context, DATASET_ID);
  const inputs = await Promise.all(
    RESOURCE_TITLES.map((title) => {
      const url = resources.find((resource) => resource.title === normalizeSearchText(title))?.url;
      if (!url) throw new Error(`dataset ${DATASET_ID} has no file titled "${title}"`);
      return planRemoteFile(context.client, {
        url,
        relativePath: title,
        verifyFile: async (path) => void (await findCsvHeader(path, [DATATOURISME_LAYOUT])),
      });
    }),
  );
  return {
    relativePath: 'places/datatourisme.csv',
    byteCount: sum(inputs, ({ byteCount }) => byteCount) || undefined,
    requestKey: inputs.map(({ requestKey }) => requestKey).join(),
    validator: inputs.every(({ validator }) => validator)
      ? inputs.map(({ validator }) => validator).join()
      : undefined,
    async createFile(staging) {
      const getInputPath = ({ relativePath }: PlannedFile): string =>
        join(staging.directory, relativePath);
      for (const input of inputs)
        await input.createFile({ ...staging, outputPath: getInputPath(input) });
      await convertFiles(inputs.map(getInputPath), staging.outputPath);
      return verifySourceFile(staging.outputPath);
    },
  };
}

export const DATATOURISME_SOURCE: DownloadSource = {
  name: 'DATAtourisme',
  planFiles: async (context) => [await planListingFile(context)],
};
