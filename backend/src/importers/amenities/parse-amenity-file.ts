import { type Amenity, amenityKindSchema } from '@vadrouille/domain/amenities/amenity';
import { z } from 'zod';

import { isInFrance } from '../../geography/is-in-france';
import { ImportError } from '../../infrastructure/import-error';
import { assertAxisOrder } from '../files/assert-axis-order';
import {
  allowBlank,
  allowNumericText,
  describeIssues,
  identifier,
  latitude,
  longitude,
  optionalText,
  webUrl,
} from '../files/field-schemas';
import { findCsvHeader, readCsvRows } from '../files/read-csv';
import { readGeoJson } from '../files/read-geojson';
import type { RowRejection } from '../sources/source-row';
import { cleanAmenity } from './clean-amenity';

const STATIONS_ATTRIBUTION = 'SNCF Gares & Connexions, gares de voyageurs, ODbL 1.0';
const STATIONS_LAYOUT = { name: 'SNCF stations', requiredColumns: ['nom', 'positiongeographique'] };

const optionalFlag = allowBlank(z.boolean());

const rowSchema = z.compile(
  z.object({
    id: identifier,
    kind: amenityKindSchema,
    lon: longitude,
    lat: latitude,
    name: optionalText,
    isDrinkable: optionalFlag,
    hasFee: optionalFlag,
    isWheelchairAccessible: optionalFlag,
    capacity: allowBlank(allowNumericText(z.int32().min(0))),
    elevationM: allowBlank(allowNumericText(z.number().min(-500).max(9000))),
    website: allowBlank(webUrl),
  }),
);

const featureSchema = z.compile(
  z.object({
    id: z.unknown().optional(),
    properties: z.record(z.string(), z.unknown()),
    geometry: z.object({ type: z.literal('Point'), coordinates: z.array(z.unknown()) }),
  }),
);

type AmenityRejection = RowRejection & { position: string };

interface ParsedAmenityFile {
  amenities: Amenity[];
  rejections: AmenityRejection[];
  attribution?: string;
}

/** Receives the fields of a row, or the reason why it has none. */
type RowHandler = (position: string, fields: object | string) => void;

async function readFeatures(path: string, onRow: RowHandler): Promise<string | undefined> {
  const { attribution } = await readGeoJson(path, (feature, position) => {
    const { data, error } = featureSchema.safeParse(feature, { reportInput: true });
    if (error) return onRow(position, describeIssues(error));
    const [lon, lat] = data.geometry.coordinates;
    data.properties.id ??= data.id;
    onRow(position, Object.assign(data.properties, { lon, lat }));
  });
  return attribution;
}

async function readStations(path: string, onRow: RowHandler): Promise<string> {
  const header = await findCsvHeader(path, [STATIONS_LAYOUT]);
  await readCsvRows(path, header, ({ position, cells, error }) => {
    const [lat, lon] = cells.positiongeographique?.match(/-?\d+[.,]\d+/g) ?? [];
    const id = `sncf:${(cells.codesuic || cells.id || cells.nom || '').trim()}`;
    onRow(position, error ?? { id, kind: 'station', name: cells.nom, lat, lon });
  });
  return STATIONS_ATTRIBUTION;
}

/** Reads Amenity GeoJSON or the SNCF's CSV. Throws when the file as a whole is unusable. */
export async function parseAmenityFile(path: string): Promise<ParsedAmenityFile> {
  const amenities: Amenity[] = [];
  const foreignAmenities: Amenity[] = [];
  const rejections: AmenityRejection[] = [];
  const readRows = /\.[ct]sv(\.gz)?$/i.test(path) ? readStations : readFeatures;

  const attribution = await readRows(path, (position, fields) => {
    const rejectRow = (reason: RowRejection['reason'], message: string): void => {
      rejections.push({ position, reason, message });
    };
    if (typeof fields === 'string') return rejectRow('invalid_row', fields);
    const { data, error } = rowSchema.safeParse(fields, { reportInput: true });
    if (error) return rejectRow('invalid_row', describeIssues(error));
    const { website, ...facts } = data;
    const amenity = cleanAmenity(Object.assign(facts, { websiteUrl: website }));
    if (!amenity) return rejectRow('closed_site', `${data.id} is private or out of use`);
    if (isInFrance(amenity)) return void amenities.push(amenity);
    foreignAmenities.push(amenity);
    rejectRow('outside_france', `${data.id} at lat ${data.lat}, lon ${data.lon}`);
  });

  if (foreignAmenities.length > amenities.length) {
    assertAxisOrder([...foreignAmenities, ...amenities]);
  }
  if (amenities.length === 0 && rejections.every(({ reason }) => reason === 'invalid_row')) {
    const [first] = rejections;
    throw new ImportError(first ? `no valid row; ${first.position}: ${first.message}` : 'no rows');
  }
  return { amenities, rejections, attribution };
}
