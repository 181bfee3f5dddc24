import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { sort } from 'd3-array';

import { BUNDLED_TOWNS_PATH } from '../../geography/bundled-geography';
import { createGeography } from '../../geography/create-geography';
import { buildCatalogue } from '../../importers/catalogue/build-catalogue';
import { parseGeoNames } from '../../importers/gazetteer/parse-geonames';
import { cleanSourceRows } from '../../importers/sources/clean-source-rows';
import { parseSourceFile } from '../../importers/sources/parse-source-file';
import { WIKIDATA_PATH } from './wikidata-source';

export interface PhotoCandidate {
  id: string;
  commonsFile: string;
}

/** Lists the Wikidata rows that have an image, as the catalogue filters and ranks them. */
export async function listPhotoCandidates(dataDirectory: string): Promise<PhotoCandidate[]> {
  const path = join(dataDirectory, WIKIDATA_PATH);
  if (!existsSync(path)) throw new Error(`${WIKIDATA_PATH} is missing: it lists the photos`);
  const { rows } = await parseSourceFile(path);
  const illustratedRows = rows.filter((row) => 'record' in row && row.record.commonsFile);
  const records = cleanSourceRows({ rows: illustratedRows }, () => undefined).map(
    ({ record }) => record,
  );
  const gazetteer = await parseGeoNames(BUNDLED_TOWNS_PATH, () => undefined);
  const geography = createGeography({ gazetteer, departments: [], regions: [] });
  const { places } = buildCatalogue(records, geography, new Set());

  const fileNamesById = new Map(records.map(({ id, commonsFile }) => [id, commonsFile]));
  return sort(places, ({ notability }) => -notability).flatMap(({ sourceIds: [id = ''] }) => {
    const commonsFile = fileNamesById.get(id);
    return commonsFile ? { id, commonsFile } : [];
  });
}
