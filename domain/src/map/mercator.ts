import { type Coordinates, RADIANS_PER_DEGREE } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import { TILE_SIZE_PX } from '../tiles/limits';

/** A Web Mercator position from 0 to 1: `x` grows eastwards and `y` southwards. */
export interface MercatorPoint {
  x: number;
  y: number;
}

/** Web Mercator is a square that ends at this latitude. */
const MAX_LATITUDE = 85.051_128;

export function projectCoordinates({ lon, lat }: Coordinates): MercatorPoint {
  const latRadians = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: (lon + 180) / 360, y: (1 - Math.asinh(Math.tan(latRadians)) / Math.PI) / 2 };
}

export function unprojectPoint({ x, y }: MercatorPoint): Coordinates {
  return {
    lon: x * 360 - 180,
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
  };
}

/** Returns the side of the whole world at `zoom`, in logical pixels. */
export function computeWorldSize(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}
