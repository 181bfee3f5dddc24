import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { router } from 'expo-router';

let visibleArea: BoundingBox | undefined;

/** Rounds to about a meter. */
export function roundBoundingBox([minLon, minLat, maxLon, maxLat]: BoundingBox): BoundingBox {
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(5));
  return [roundDegrees(minLon), roundDegrees(minLat), roundDegrees(maxLon), roundDegrees(maxLat)];
}

/** Records the viewport of the Map tab, which is where a new region starts. */
export function setVisibleArea(bbox: BoundingBox): void {
  visibleArea = roundBoundingBox(bbox);
}

export function openNewRegion(): void {
  router.push({
    pathname: '/offline-maps/new',
    params: visibleArea && { bbox: visibleArea.join() },
  });
}

/** Leaves the new region's screen for the list, whichever screen opened it. */
export function showRegionList(): void {
  router.dismissTo('/offline-maps');
}
