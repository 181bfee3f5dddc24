import type { Feature, Position } from 'geojson';

import type { Database } from '../../../infrastructure/database/database';
import { PATH_MIN_ZOOM } from '../style/transport-layers';
import { removeOverlaps } from './remove-overlaps';
import { getPaddedBoundingBox, type Viewport } from './viewport';
import { listWalkLines } from './walk-lines.repository';

/** In Mercator metres, of about 0.7 m in France: two lines this close are one path. */
const SAME_PATH_DISTANCE_M = 28;
const SAME_PATH_MIN_DISTANCE_PX = 3;

/** A walk this close to a way of an extract follows it, whatever the error of either. */
const SAME_WAY_DISTANCE_M = 70;

const TOLERANCE_PX = 0.5;

/** Neighbouring metatiles must see the same overlaps along their common edge. */
const MARGIN_PX = 160;

/** Returns the catalogue's walks as a network in Web Mercator, with each path drawn once. */
export async function selectWalkLines(database: Database, viewport: Viewport): Promise<Feature[]> {
  const { zoom, metersPerPixel } = viewport;
  if (zoom < PATH_MIN_ZOOM) return [];
  const walkRadiusM = Math.max(SAME_PATH_DISTANCE_M, SAME_PATH_MIN_DISTANCE_PX * metersPerPixel);
  const wayRadiusM = Math.max(SAME_WAY_DISTANCE_M, walkRadiusM);
  const marginPx = Math.min(MARGIN_PX, (8 * wayRadiusM) / metersPerPixel);
  const { walks, ways } = await listWalkLines(database, getPaddedBoundingBox(viewport, marginPx), {
    toleranceM: TOLERANCE_PX * metersPerPixel,
    wayMarginM: wayRadiusM,
  });
  const coordinates: Position[][] = removeOverlaps(walks, ways, { walkRadiusM, wayRadiusM });
  if (coordinates.length === 0) return [];
  return [{ type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } }];
}
