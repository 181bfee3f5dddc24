import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { projectCoordinates } from '@vadrouille/domain/map/mercator';

/** Byte offsets in a record of `readPointRecords`. */
const RECORD = { lon: 0, lat: 8, weatherScore: 16, id: 18, length: 34 } as const;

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

export function decodePointSet(records: Buffer): PointSet {
  const pointCount = records.length / RECORD.length;
  const view = new DataView(records.buffer, records.byteOffset, records.length);
  const lons = new Float64Array(pointCount);
  const lats = new Float64Array(pointCount);
  const xs = new Float64Array(pointCount);
  const ys = new Float64Array(pointCount);
  const weatherScores = new Int8Array(pointCount);
  let [minLon, minLat, maxLon, maxLat] = [Infinity, Infinity, -Infinity, -Infinity];

  for (let index = 0; index < pointCount; index++) {
    const offset = index * RECORD.length;
    const lon = view.getFloat64(offset + RECORD.lon);
    const lat = view.getFloat64(offset + RECORD.lat);
    const { x, y } = projectCoordinates({ lon, lat });
    lons[index] = lon;
    lats[index] = lat;
    xs[index] = x;
    ys[index] = y;
    weatherScores[index] = view.getInt16(offset + RECORD.weatherScore);
    minLon = Math.min(minLon, lon);
    minLat = Math.min(minLat, lat);
    maxLon = Math.max(maxLon, lon);
    maxLat = Math.max(maxLat, lat);
  }

  const getId = (index: number): string =>
    records
      .toString('hex', index * RECORD.length + RECORD.id, (index + 1) * RECORD.length)
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  const extent = pointCount > 0 ? ([minLon, minLat, maxLon, maxLat] as const) : null;
  return { lons, lats, xs, ys, weatherScores, extent, getId };
}
