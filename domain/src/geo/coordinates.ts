/** A WGS 84 position in degrees. */
export interface Coordinates {
  lon: number;
  lat: number;
}

export type BoundingBox = readonly [minLon: number, minLat: number, maxLon: number, maxLat: number];

/** Mean radius of the sphere that PostGIS uses, so both sides compute the same distances. */
export const EARTH_RADIUS_M = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Length of one degree of latitude. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle (haversine) distance in metres. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat ** 2 + cosProduct * sinHalfLon ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** `positions` must not be empty. */
export function computeBoundingBox(
  positions: readonly (readonly [lon: number, lat: number, ...rest: unknown[]])[],
): BoundingBox {
  let [minLon, minLat, maxLon, maxLat] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions) {
    minLon = Math.min(minLon, lon);
    minLat = Math.min(minLat, lat);
    maxLon = Math.max(maxLon, lon);
    maxLat = Math.max(maxLat, lat);
  }
  return [minLon, minLat, maxLon, maxLat];
}

export function isInBoundingBox({ lon, lat }: Coordinates, bbox: BoundingBox): boolean {
  // Destructuring `bbox` would allocate an iterator in each of the import's millions of calls.
  return lon >= bbox[0] && lon <= bbox[2] && lat >= bbox[1] && lat <= bbox[3];
}

/** Returns the position `eastM` and `northM` from `origin`, for distances of a few kilometres. */
export function offsetCoordinates(origin: Coordinates, eastM: number, northM: number): Coordinates {
  const metersPerLon = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return { lon: origin.lon + eastM / metersPerLon, lat: origin.lat + northM / METERS_PER_DEGREE };
}
