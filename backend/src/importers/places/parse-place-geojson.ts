import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { z } from 'zod';

import { listRings } from '../../geography/list-rings';
import { type AreaGeometry, geometrySchema } from '../files/geometry-schemas';
import { readGeoJson } from '../files/read-geojson';
import { isLoopName } from '../catalogue/hikes/parse-stage-name';
import {
  identifyRejection,
  MISSING_POSITION,
  type ParsedSourceFile,
  type RowResult,
  type SourceRow,
  validateRow,
} from '../sources/source-row';
import { closeLollipop } from '../trails/close-lollipop';
import {
  convertNationalTrail,
  findNationalTrailId,
  isNationalTrail,
} from '../trails/national-trail-schema';
import { readPublishedFigures } from '../trails/published-attributes';
import {
  applyDeclaredPrecision,
  computeBoundingBoxCenter,
  convertLineGeometry,
  createTrackFields,
} from '../trails/track';
import { parsePlaceFields } from './place-fields';

const identifiedFeatureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()),
});
const featureSchema = z.compile(
  identifiedFeatureSchema.extend({ geometry: geometrySchema.nullish() }),
);

/** Uses the most detailed outline, so that a remote islet does not move the centre. */
function computeAreaCenter(geometry: AreaGeometry): Coordinates {
  const rings = listRings(geometry);
  const outline = rings.reduce((longest, ring) => (ring.length > longest.length ? ring : longest));
  return computeBoundingBoxCenter(outline);
}

function convertFeature(feature: z.infer<typeof featureSchema>): RowResult {
  const { id, geometry, properties } = feature;
  if (!geometry) return MISSING_POSITION;
  if (isNationalTrail(properties)) return convertNationalTrail(feature);

  properties.id ??= id;
  switch (geometry.type) {
    case 'Point': {
      const [lon, lat] = geometry.coordinates;
      return parsePlaceFields(Object.assign(properties, { lon, lat }));
    }
    case 'LineString':
    case 'MultiLineString': {
      const { lon, lat, elevationM, track } = createTrackFields(
        closeLollipop({
          track: convertLineGeometry(geometry),
          isDeclaredLoop: isLoopName(properties.name) || undefined,
          isDemo: properties.isDemo === true || undefined,
          ...readPublishedFigures(properties),
        }),
      );
      if (elevationM !== undefined) properties.elevationM ??= elevationM;
      return parsePlaceFields(Object.assign(properties, { lon, lat }), track);
    }
    case 'Polygon':
    case 'MultiPolygon':
      return parsePlaceFields(Object.assign(properties, computeAreaCenter(geometry)));
  }
}

function findFeatureId(feature: unknown): unknown {
  const { id, properties = {} } = identifiedFeatureSchema.safeParse(feature).data ?? {};
  return isNationalTrail(properties) ? findNationalTrailId(properties) : (properties.id ?? id);
}

/** Reads Place GeoJSON, or GeoJSON in the national trail schema. */
export async function parsePlaceGeoJson(path: string): Promise<ParsedSourceFile> {
  const rows: SourceRow[] = [];
  const { attribution, isSimplified, toleranceM } = await readGeoJson(path, (feature, position) => {
    const result = validateRow(featureSchema, feature, convertFeature);
    if ('record' in result) rows.push({ position, ...result });
    else rows.push({ position, ...identifyRejection(result, findFeatureId(feature)) });
  });
  if (isSimplified || typeof toleranceM === 'number') {
    const precision = {
      isSimplified: isSimplified ?? undefined,
      toleranceM: toleranceM ?? undefined,
    };
    for (const row of rows) {
      if ('record' in row && row.record.track) {
        row.record.track = applyDeclaredPrecision(row.record.track, precision);
      }
    }
  }
  return { rows, attribution };
}
