import {
  type BoundingBox,
  computeBoundingBox,
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import type { Feature, Polygon } from 'geojson';

/** Larger than Oléron, and smaller than Corsica. */
const ISLAND_MAX_EXTENT_M = 60_000;

export type IslandExtentFinder = (position: Coordinates) => number | undefined;

function computeExtentM([minLon, minLat, maxLon, maxLat]: BoundingBox): number {
  return computeDistanceM({ lon: minLon, lat: minLat }, { lon: maxLon, lat: maxLat });
}

/** The finder returns the diagonal of the smallest island whose box contains the position. */
export function createIslandExtentFinder(lands: readonly Feature<Polygon>[]): IslandExtentFinder {
  const islands = lands
    .map(({ geometry }) => computeBoundingBox(geometry.coordinates[0] as [number, number][]))
    .map((bbox) => ({ bbox, extentM: computeExtentM(bbox) }))
    .filter(({ extentM }) => extentM <= ISLAND_MAX_EXTENT_M)
    .sort((left, right) => left.extentM - right.extentM);
  return (position) => islands.find(({ bbox }) => isInBoundingBox(position, bbox))?.extentM;
}
