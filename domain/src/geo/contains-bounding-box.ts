import { type BoundingBox, isInBoundingBox } from './coordinates';

export function containsBoundingBox(
  outer: BoundingBox,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
): boolean {
  return (
    isInBoundingBox({ lon: minLon, lat: minLat }, outer) &&
    isInBoundingBox({ lon: maxLon, lat: maxLat }, outer)
  );
}
