import type { Cluster } from './clusters';
import { unprojectPoint } from './mercator';

export const UNKNOWN_WEATHER_SCORE = -1;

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
  getId: (sourceIndex: number) => string;
}

/** The totals of the points in one grid cell or tree node, and of the groups merged into it. */
export class PointGroup {
  pointCount = 0;
  minLon = Infinity;
  minLat = Infinity;
  maxLon = -Infinity;
  maxLat = -Infinity;
  private cellPointCount = 0;
  private xSum = 0;
  private ySum = 0;
  private scoreSum = 0;
  private scoreCount = 0;
  /** With `idIndex`, the westernmost of the cell's own points, which gives the cluster its id. */
  private idPoints: PointArrays | null = null;
  private idIndex = 0;

  /** With `y`, the centroid of the cell's own points. A merge keeps it, so groups stay apart. */
  get x(): number {
    return this.xSum / this.cellPointCount;
  }

  get y(): number {
    return this.ySum / this.cellPointCount;
  }

  addPoint(points: PointArrays, index: number): void {
    const lon = points.lons[index]!;
    const lat = points.lats[index]!;
    const score = points.weatherScores[index]!;
    this.pointCount++;
    this.cellPointCount++;
    if (lon < this.minLon) {
      this.idPoints = points;
      this.idIndex = points.sourceIndexes[index]!;
    }
    this.xSum += points.xs[index]!;
    this.ySum += points.ys[index]!;
    this.extendBounds(lon, lat);
    if (score === UNKNOWN_WEATHER_SCORE) return;
    this.scoreSum += score;
    this.scoreCount++;
  }

  /** Equivalent to `addPoint` for each point of `other`. */
  addGroup(other: PointGroup): void {
    if (other.minLon < this.minLon) {
      this.idPoints = other.idPoints;
      this.idIndex = other.idIndex;
    }
    this.mergeGroup(other);
    this.cellPointCount += other.cellPointCount;
    this.xSum += other.xSum;
    this.ySum += other.ySum;
  }

  mergeGroup(other: PointGroup): void {
    this.pointCount += other.pointCount;
    this.scoreSum += other.scoreSum;
    this.scoreCount += other.scoreCount;
    this.extendBounds(other.minLon, other.minLat);
    this.extendBounds(other.maxLon, other.maxLat);
  }

  createCluster(): Cluster {
    const { lon, lat } =
      this.pointCount === 1 ? { lon: this.minLon, lat: this.minLat } : unprojectPoint(this);
    return {
      id: this.idPoints!.getId(this.idIndex),
      lon,
      lat,
      placeCount: this.pointCount,
      bbox: [this.minLon, this.minLat, this.maxLon, this.maxLat],
      weatherScore: this.scoreCount > 0 ? Math.round(this.scoreSum / this.scoreCount) : undefined,
    };
  }

  private extendBounds(lon: number, lat: number): void {
    if (lon < this.minLon) this.minLon = lon;
    if (lon > this.maxLon) this.maxLon = lon;
    if (lat < this.minLat) this.minLat = lat;
    if (lat > this.maxLat) this.maxLat = lat;
  }
}
