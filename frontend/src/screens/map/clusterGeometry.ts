import {
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import type { Cluster } from '@vadrouille/domain/map/clusters';

/** Places closer than this (m) would still share a marker at the highest zoom. */
const INSEPARABLE_DISTANCE_M = 30;

export function canSeparateCluster({ bbox: [minLon, minLat, maxLon, maxLat] }: Cluster): boolean {
  const diagonalM = computeDistanceM({ lon: minLon, lat: minLat }, { lon: maxLon, lat: maxLat });
  return diagonalM > INSEPARABLE_DISTANCE_M;
}

/** Returns the nearest cluster whose box contains `position`. */
export function findEnclosingCluster(
  clusters: readonly Cluster[],
  position: Coordinates,
): Cluster | undefined {
  return clusters
    .filter(({ bbox }) => isInBoundingBox(position, bbox))
    .sort((left, right) => computeDistanceM(left, position) - computeDistanceM(right, position))[0];
}
