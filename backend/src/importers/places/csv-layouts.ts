import type { BeachType } from '../../modules/places/descriptions/select-subject';
import { type CsvCells, type CsvLayout, normalizeColumnName } from '../files/read-csv';
import type { RowResult } from '../sources/source-row';
import { LISTING_COLUMNS, parseListing } from './datatourisme/parse-listing';
import { parsePlaceFields, PLACE_FIELD_NAMES } from './place-fields';

export interface PlaceCsvLayout extends CsvLayout {
  attribution?: string;
  convertRow: (cells: CsvCells) => RowResult;
}

const COLUMNS_BY_FIELD = PLACE_FIELD_NAMES.map(
  (field) => [field, normalizeColumnName(field)] as const,
);

export const BATHING_ATTRIBUTION = 'Ministère de la Santé, sites de baignade, Licence Ouverte 2.0';
export const BATHING_SITE_ID_COLUMN = 'codeuniquedidentificationdusitedebaignade';

const BEACH_TYPES_BY_WATER: Record<string, BeachType> = {
  eaucotiere: 'sea',
  lac: 'lake',
  riviere: 'river',
};

function prefixId(prefix: string, id: string | undefined): string | undefined {
  return id?.trim() ? `${prefix}:${id.trim()}` : undefined;
}

function convertPlaceRow(cells: CsvCells): RowResult {
  return parsePlaceFields(
    Object.fromEntries(COLUMNS_BY_FIELD.map(([field, column]) => [field, cells[column]])),
  );
}

function convertMuseumRow(cells: CsvCells): RowResult {
  // Newer exports have one "lat, lon" column.
  const [lat, lon] = cells.coordonnees?.match(/-?\d+[.,]\d+/g) ?? [cells.latitude, cells.longitude];
  return parsePlaceFields({
    id: prefixId('museofile', cells.identifiant),
    name: cells.nomofficiel || cells.nomusage,
    category: 'museum',
    lat,
    lon,
    commune: cells.ville,
    descriptionFr: cells.atout || cells.histoire,
    labels: ['museum_of_france'],
  });
}

function convertBathingSiteRow(cells: CsvCells): RowResult {
  // The column's name changes each season: "Evolution 2024 vs. 2023".
  const change = Object.entries(cells).find(([column]) => column.startsWith('evolution'))?.[1];
  const id = prefixId('baignade', cells[BATHING_SITE_ID_COLUMN]);
  if (change && /supprim/i.test(change)) {
    return { reason: 'closed_site', message: change, sourceId: id };
  }
  return parsePlaceFields({
    id,
    name: cells.nomdusitedebaignade,
    category: 'beach',
    lat: cells.latitudeetrs89,
    lon: cells.longitudeetrs89,
    commune: cells.nomdelacommune,
    beachType: BEACH_TYPES_BY_WATER[normalizeColumnName(cells.typedeau ?? '')],
  });
}

const MUSEOFILE = {
  name: 'Muséofile',
  attribution: 'Ministère de la Culture, base Muséofile, Licence Ouverte 2.0',
  convertRow: convertMuseumRow,
};

export const DATATOURISME_LAYOUT: PlaceCsvLayout = {
  name: 'DATAtourisme',
  attribution: 'DATAtourisme, Licence Ouverte 2.0',
  requiredColumns: LISTING_COLUMNS,
  convertRow: parseListing,
};

export const PLACE_CSV_LAYOUTS: readonly PlaceCsvLayout[] = [
  {
    name: 'Place CSV',
    requiredColumns: ['id', 'name', 'category', 'lat', 'lon'],
    convertRow: convertPlaceRow,
  },
  DATATOURISME_LAYOUT,
  { ...MUSEOFILE, requiredColumns: ['identifiant', 'nomofficiel', 'latitude', 'longitude'] },
  { ...MUSEOFILE, requiredColumns: ['identifiant', 'nomofficiel', 'coordonnees'] },
  {
    name: 'bathing sites',
    attribution: BATHING_ATTRIBUTION,
    requiredColumns: [
      BATHING_SITE_ID_COLUMN,
      'nomdusitedebaignade',
      'latitudeetrs89',
      'longitudeetrs89',
    ],
    convertRow: convertBathingSiteRow,
  },
];
