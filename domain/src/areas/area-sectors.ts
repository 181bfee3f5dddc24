import { computeCircleBoundingBox } from '../geo/circle';
import { type BoundingBox, isInBoundingBox } from '../geo/coordinates';
import type { PlaceSummary } from '../places/place';

/** Half the side of a sector, which stays well under the size limit of an offline region. */
const SECTOR_RADIUS_M = 15_000;
const MAX_SECTOR_COUNT = 8;

export interface AreaSector {
  bbox: BoundingBox;
  /** The first one is the centre. */
  places: [PlaceSummary, ...PlaceSummary[]];
}

/** Covers `places`, sorted best first, with boxes that can be saved offline: the fullest first. */
export function listAreaSectors(places: readonly PlaceSummary[]): AreaSector[] {
  const sectors: AreaSector[] = [];
  for (const place of places) {
    const sector = sectors.find(({ bbox }) => isInBoundingBox(place, bbox));
    if (sector) sector.places.push(place);
    else sectors.push({ bbox: computeCircleBoundingBox(place, SECTOR_RADIUS_M), places: [place] });
  }
  return sectors
    .sort((left, right) => right.places.length - left.places.length)
    .slice(0, MAX_SECTOR_COUNT);
}
