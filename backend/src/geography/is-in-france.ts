import {
  type BoundingBox,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import type { Feature, MultiPolygon } from 'geojson';

import { readFranceOutline } from './bundled-geography';
import { createPolygonIndex, type PolygonIndex } from './polygon-index';

/** Contains metropolitan France and its territorial sea, and no overseas territory. */
export const METROPOLITAN_BBOX: BoundingBox = [-6, 41, 10.5, 51.5];

/** The lowest and highest ground. */
export const FRANCE_MIN_ELEVATION_M = -10;
export const FRANCE_MAX_ELEVATION_M = 4811;

let franceIndex: PolygonIndex<Feature<MultiPolygon>> | undefined;

/**
 * Tests for metropolitan France with Corsica, its islands and its territorial sea.
 *
 * The outline lists the Spanish enclave of Llívia as a French polygon inside the mainland's; the
 * even-odd rule of the index turns it into a hole.
 */
export function isInFrance(coordinates: Coordinates): boolean {
  if (!isInBoundingBox(coordinates, METROPOLITAN_BBOX)) return false;
  franceIndex ??= createPolygonIndex(readFranceOutline());
  return franceIndex.findContaining(coordinates) !== undefined;
}
