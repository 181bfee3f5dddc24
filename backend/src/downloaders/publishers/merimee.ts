import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { SourceRecord } from '../../importers/catalogue/source-record';
import { type CsvCells, findCsvHeader, readCsvRows } from '../../importers/files/read-csv';
import type { DownloadSource } from '../pipeline/download-source';
import { planRemoteFile } from '../pipeline/plan-remote-file';
import { verifySourceFile } from '../pipeline/verify-source-file';
import { createPointFeature, writeFeatureCollection } from '../pipeline/write-geojson';

const ATTRIBUTION = 'Ministère de la Culture, base Mérimée, Licence Ouverte 2.0';

const CSV_LAYOUT = {
  name: 'Mérimée',
  requiredColumns: [
    'reference',
    'titreeditorialdelanotice',
    'statutjuridiquedeledifice',
    'coordonneesauformatwgs84',
  ],
};

/** Precedes the noun of a normalized title, as in "restes de l ancien chateau". */
const TITLE_PREFIX = /^(?:(?:ancien(?:ne)?s?|ruines?|restes|vestiges|vieux|d[eu]?|des|l[ae]?) )+/;

/** The register is mostly houses, parish churches and wayside crosses, which match no pattern. */
const CATEGORY_PATTERNS: [PlaceCategory, RegExp][] = [
  ['castle', /^(?:chateau|manoir|fort|forteresse|citadelle|donjon|maison forte)\b/],
  ['cave', /^grottes?\b/],
  ['market', /^halles?\b/],
  ['monument', /^(?:abbaye|prieure|chartreuse|cathedrale|basilique|collegiale)\b/],
  ['monument', /^(?:phare|pont|viaduc|aqueduc|beffroi|tour|remparts?|porte de ville)\b/],
  ['monument', /^(?:dolmen|menhir|allee couverte|site archeologique|oppidum|amphitheatre)\b/],
];

function findCategory(title = ''): PlaceCategory | undefined {
  const text = normalizeSearchText(title).replace(TITLE_PREFIX, '');
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

function convertRow(cells: CsvCells): Partial<SourceRecord> | undefined {
  const reference = cells.reference?.trim();
  const name = cells.titreeditorialdelanotice;
  const category = findCategory(name) ?? findCategory(cells.denominationdeledifice);
  if (!reference || !category) return undefined;
  const numbers = cells.coordonneesauformatwgs84?.match(/-?\d+\.\d+/g) ?? [];
  const [lat, lon] = numbers.map(Number);
  return {
    id: `merimee:${reference}`,
    name,
    category,
    lat,
    lon,
    commune: cells.communeformeeditoriale,
    descriptionFr: cells.historique,
    privatelyOwned: /priv/i.test(cells.statutjuridiquedeledifice ?? ''),
  };
}

/** Converts the register's CSV to Place GeoJSON. */
async function convertMerimeeFile(inputPath: string, outputPath: string): Promise<void> {
  const places: Partial<SourceRecord>[] = [];
  await readCsvRows(inputPath, await findCsvHeader(inputPath, [CSV_LAYOUT]), ({ cells, error }) => {
    const place = error ? undefined : convertRow(cells);
    if (place) places.push(place);
  });
  await writeFeatureCollection(outputPath, ATTRIBUTION, places.map(createPointFeature));
}

export const MERIMEE_SOURCE: DownloadSource = {
  name: 'Mérimée',
  planFiles: async ({ client, config }) => [
    await planRemoteFile(client, {
      url: `${config.CULTURE_BASE_URL}/merimee.csv`,
      relativePath: 'places/merimee.geojson',
      convertFile: convertMerimeeFile,
      verifyFile: verifySourceFile,
    }),
  ],
};
