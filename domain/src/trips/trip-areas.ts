import type { SavedPlace } from '../checklists/saved-place';
import { type BoundingBox, computeBoundingBox, type Coordinates } from '../geo/coordinates';
import { expandBoundingBox } from '../geo/expand-bounding-box';
import { countRegionTiles } from '../offline/region-tiles';

/** Saved around the stops and legs, for a car park or a detour. */
const TRIP_AREA_MARGIN_M = 1000;

/** About 50 km square. It is well under a region's tile limit, so as to stay under its size limit. */
const WHOLE_TRIP_MAX_TILE_COUNT = 20_000;

/** About 25 km square. */
const STOP_GROUP_MAX_TILE_COUNT = 5000;

export interface TripArea {
  name: string;
  bbox: BoundingBox;
}

/** `points` must not be empty. */
function computeBounds(points: readonly Coordinates[], marginM: number): BoundingBox {
  return expandBoundingBox(computeBoundingBox(points.map(({ lon, lat }) => [lon, lat])), marginM);
}

/** Returns one area for a compact trip, or else one per group of nearby stops, in travel order. */
export function listTripAreas(
  tripName: string,
  places: SavedPlace[],
  roadPoints: Coordinates[],
): TripArea[] {
  const bbox = computeBounds([...places, ...roadPoints], TRIP_AREA_MARGIN_M);
  if (countRegionTiles(bbox) <= WHOLE_TRIP_MAX_TILE_COUNT) return [{ name: tripName, bbox }];

  const groups: [SavedPlace, ...SavedPlace[]][] = [];
  for (const place of places) {
    const group = groups.find(
      (members) =>
        countRegionTiles(computeBounds([...members, place], TRIP_AREA_MARGIN_M)) <=
        STOP_GROUP_MAX_TILE_COUNT,
    );
    if (group) group.push(place);
    else groups.push([place]);
  }
  return groups.map((group) => ({
    name: group[0].commune ?? group[0].name,
    bbox: computeBounds(group, TRIP_AREA_MARGIN_M),
  }));
}
