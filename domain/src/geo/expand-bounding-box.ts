import { type BoundingBox, offsetCoordinates } from './coordinates';

/** Adds `marginM`, of a few kilometres at most, on each side. */
export function expandBoundingBox(
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  marginM: number,
): BoundingBox {
  const min = offsetCoordinates({ lon: minLon, lat: minLat }, -marginM, -marginM);
  const max = offsetCoordinates({ lon: maxLon, lat: maxLat }, marginM, marginM);
  return [min.lon, min.lat, max.lon, max.lat];
}
