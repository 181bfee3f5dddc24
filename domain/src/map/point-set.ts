import type { BoundingBox, Coordinates } from '../geo/coordinates';
import { projectCoordinates } from './mercator';

export const UNKNOWN_WEATHER_SCORE = -1;

/** The places that match one filter, with one array per field so that a scan allocates nothing. */
export interface PointSet {
  lons: Float64Array;
  lats: Float64Array;
  /** Web Mercator positions. */
  xs: Float64Array;
  ys: Float64Array;
  weatherScores: Int8Array;
  extent: BoundingBox | null;
  getId: (index: number) => string;
}

export function createPointSet(
  pointCount: number,
  getPoint: (index: number) => Coordinates & { weatherScore?: number },
  getId: PointSet['getId'],
): PointSet {
  const lons = new Float64Array(pointCount);
  const lats = new Float64Array(pointCount);
  const xs = new Float64Array(pointCount);
  const ys = new Float64Array(pointCount);
  const weatherScores = new Int8Array(pointCount);
  let [minLon, minLat, maxLon, maxLat] = [Infinity, Infinity, -Infinity, -Infinity];

  for (let index = 0; index < pointCount; index++) {
    const { lon, lat, weatherScore = UNKNOWN_WEATHER_SCORE } = getPoint(index);
    const { x, y } = projectCoordinates({ lon, lat });
    lons[index] = lon;
    lats[index] = lat;
    xs[index] = x;
    ys[index] = y;
    weatherScores[index] = weatherScore;
    minLon = Math.min(minLon, lon);
    minLat = Math.min(minLat, lat);
    maxLon = Math.max(maxLon, lon);
    maxLat = Math.max(maxLat, lat);
  }

  const extent = pointCount > 0 ? ([minLon, minLat, maxLon, maxLat] as const) : null;
  return { lons, lats, xs, ys, weatherScores, extent, getId };
}
