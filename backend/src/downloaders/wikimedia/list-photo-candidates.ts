import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { sort } from 'd3-array';

import { BUNDLED_TOWNS_PATH } from '../../geography/bundled-geography';
import { createGeography } from '../../geography/create-geography';
import { buildCatalogue } from '../../importers/catalogue/build-catalogue';
import type { CleanRecord } from '../../importers/catalogue/source-record';
import { parseGeoNames } from '../../importers/gazetteer/parse-geonames';
import { listDataFiles } from '../../importers/pipeline/data-directory';
import { cleanSourceRows } from '../../importers/sources/clean-source-rows';
import { parseSourceFile } from '../../importers/sources/parse-source-file';
import { nameFileInErrors } from '../../infrastructure/import-error';
import { WIKIDATA_PATH } from './wikidata-source';

const PLACE_FILE_PATTERN = /^places\/.+\.(geo)?json(\.gz)?$/i;

export interface PhotoCandidate {
  id: string;
  commonsFile: string;
}

async function readIllustratedRecords(dataDirectory: string): Promise<CleanRecord[]> {
  const recordsByFile: CleanRecord[][] = [];
  for (const { path, relativePath } of await listDataFiles(dataDirectory)) {
    if (!PLACE_FILE_PATTERN.test(relativePath)) continue;
    const { rows } = await nameFileInErrors(relativePath, () => parseSourceFile(path));
    const illustratedRows = rows.filter((row) => 'record' in row && row.record.commonsFile);
    const cleanRows = cleanSourceRows({ rows: illustratedRows }, () => undefined);
    recordsByFile.push(cleanRows.map(({ record }) => record));
  }
  return recordsByFile.flat();
}

/** Lists one image for each place that names one, as the catalogue filters and ranks the places. */
export async function listPhotoCandidates(dataDirectory: string): Promise<PhotoCandidate[]> {
  if (!existsSync(join(dataDirectory, WIKIDATA_PATH))) {
    throw new Error(`${WIKIDATA_PATH} is missing: it lists the photos`);
  }
  const records = await readIllustratedRecords(dataDirectory);
  const gazetteer = await parseGeoNames(BUNDLED_TOWNS_PATH, () => undefined);
  const geography = createGeography({ gazetteer, departments: [], regions: [] });
  const { places } = buildCatalogue(records, geography);

  const fileNamesById = new Map(records.map(({ id, commonsFile }) => [id, commonsFile]));
  return sort(places, ({ notability }) => -notability).flatMap(({ sourceIds: [id = ''] }) => {
    const commonsFile = fileNamesById.get(id);
    return commonsFile ? { id, commonsFile } : [];
  });
}
