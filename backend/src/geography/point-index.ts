import {
  computeDistanceM,
  type Coordinates,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import Flatbush from 'flatbush';

export interface Neighbor<T> {
  point: T;
  distanceM: number;
}

export interface PointIndex<T> {
  /** Returns up to `count` points, nearest first. */
  findNearest(center: Coordinates, count: number): Neighbor<T>[];
  /** Returns the points within `radiusM` that satisfy `predicate`, nearest first. */
  findWithin(
    center: Coordinates,
    radiusM: number,
    predicate?: (point: T) => boolean,
  ): Neighbor<T>[];
}

/** Cosine of France's middle latitude: makes both axes of the tree about the same scale. */
const LONGITUDE_SCALE = Math.cos(46.5 * RADIANS_PER_DEGREE);

/** Indexes points in France. Points at equal distance are returned in the order of `points`. */
export function createPointIndex<T extends Coordinates>(points: readonly T[]): PointIndex<T> {
  if (points.length === 0) return { findNearest: () => [], findWithin: () => [] };

  const tree = new Flatbush(points.length);
  for (const { lon, lat } of points) tree.add(lon * LONGITUDE_SCALE, lat);
  tree.finish();

  function sortByDistance(indexes: number[], center: Coordinates): Neighbor<T>[] {
    return indexes
      .map((index) => {
        const point = points[index] as T;
        return { index, point, distanceM: computeDistanceM(center, point) };
      })
      .sort((left, right) => left.distanceM - right.distanceM || left.index - right.index);
  }

  return {
    findNearest(center: Coordinates, count: number): Neighbor<T>[] {
      return sortByDistance(
        tree.neighbors(center.lon * LONGITUDE_SCALE, center.lat, count),
        center,
      );
    },
    findWithin(
      center: Coordinates,
      radiusM: number,
      predicate?: (point: T) => boolean,
    ): Neighbor<T>[] {
      const x = center.lon * LONGITUDE_SCALE;
      const y = center.lat;
      const halfHeight = radiusM / METERS_PER_DEGREE;
      const halfWidth = (halfHeight * LONGITUDE_SCALE) / Math.cos(y * RADIANS_PER_DEGREE);
      const indexes = tree.search(
        x - halfWidth,
        y - halfHeight,
        x + halfWidth,
        y + halfHeight,
        predicate && ((index): boolean => predicate(points[index] as T)),
      );
      return sortByDistance(indexes, center).filter(({ distanceM }) => distanceM <= radiusM);
    },
  };
}
