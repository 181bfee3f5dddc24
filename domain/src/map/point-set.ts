import type { BoundingBox, Coordinates } from '../geo/coordinates';
import { projectCoordinates } from './mercator';
import { UNKNOWN_WEATHER_SCORE } from './point-group';
import { buildPointTree, type PointNode } from './point-tree';

/** One array per field, so that a scan allocates nothing. */
export interface PointArrays {
  lons: Float64Array;
  lats: Float64Array;
  /** Web Mercator positions. */
  xs: Float64Array;
  ys: Float64Array;
  weatherScores: Int8Array;
  /** The index of each point in the input, which `getId` takes. */
  sourceIndexes: Uint32Array;
}

/** The places that match one filter. */
export interface PointSet extends PointArrays {
  rootNode: PointNode;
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
  const sourceIndexes = new Uint32Array(pointCount);

  for (let index = 0; index < pointCount; index++) {
    const { lon, lat, weatherScore = UNKNOWN_WEATHER_SCORE } = getPoint(index);
    const { x, y } = projectCoordinates({ lon, lat });
    lons[index] = lon;
    lats[index] = lat;
    xs[index] = x;
    ys[index] = y;
    weatherScores[index] = weatherScore;
    sourceIndexes[index] = index;
  }

  const arrays = { lons, lats, xs, ys, weatherScores, sourceIndexes };
  const rootNode = buildPointTree(arrays);
  const { minLon, minLat, maxLon, maxLat } = rootNode.totals;
  const extent = pointCount > 0 ? ([minLon, minLat, maxLon, maxLat] as const) : null;
  return { ...arrays, rootNode, extent, getId };
}
