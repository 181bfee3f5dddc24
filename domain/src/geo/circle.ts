import {
  type BoundingBox,
  type Coordinates,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from './coordinates';

/** Metres added to a radius, so that rounding never excludes a point of the circle. */
const ROUNDING_MARGIN_M = 1;

/** Returns a box around a circle. It spans all longitudes over a pole or the antimeridian. */
export function computeCircleBoundingBox({ lon, lat }: Coordinates, radiusM: number): BoundingBox {
  const latDelta = (radiusM + ROUNDING_MARGIN_M) / METERS_PER_DEGREE;
  const polewardLat = Math.min(Math.abs(lat) + latDelta, 90);
  const lonDelta = latDelta / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return Math.abs(lon) + lonDelta > 180
    ? [-180, lat - latDelta, 180, lat + latDelta]
    : [lon - lonDelta, lat - latDelta, lon + lonDelta, lat + latDelta];
}
