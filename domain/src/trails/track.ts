import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import { findIndexAtDistance } from './series';

export type TrackPoint = [lon: number, lat: number, elevationM?: number];

/** A continuous run of at least two points. */
export type TrackSegment = TrackPoint[];

/** The gap between two segments counts for neither distance nor elevation, and is not drawn. */
export type Track = TrackSegment[];

export function getCoordinates(point: TrackPoint): Coordinates {
  return { lon: point[0], lat: point[1] };
}

export function computePointDistanceM(from: TrackPoint, to: TrackPoint): number {
  return computeDistanceM(getCoordinates(from), getCoordinates(to));
}

export interface MeasuredSegment {
  points: TrackSegment;
  /** The distance of each point from the start of the track. */
  distancesM: number[];
}

/** Adds cumulative distances, which continue from one segment to the next. */
export function measureTrack(track: Track): MeasuredSegment[] {
  let distanceM = 0;
  return track.map((points) => ({
    points,
    distancesM: points.map((point, index) => {
      if (index > 0) distanceM += computePointDistanceM(points[index - 1] ?? point, point);
      return distanceM;
    }),
  }));
}

export function getLengthM(segments: readonly MeasuredSegment[]): number {
  return segments.at(-1)?.distancesM.at(-1) ?? 0;
}

/** Returns the middles of `sampleCount` parts of equal length, in the order of the track. */
export function sampleTrackPositions(
  segments: readonly MeasuredSegment[],
  sampleCount: number,
): Coordinates[] {
  const spacingM = getLengthM(segments) / sampleCount;
  const positions: Coordinates[] = [];
  for (const { points, distancesM } of segments) {
    while (positions.length < sampleCount) {
      const distanceM = (positions.length + 0.5) * spacingM;
      const index = findIndexAtDistance(distancesM, distanceM);
      const [from, to] = [points[index], points[index + 1]];
      if (!from || !to) break;
      const startM = distancesM[index] ?? 0;
      const ratio = (distanceM - startM) / ((distancesM[index + 1] ?? 0) - startM);
      positions.push({
        lon: from[0] + ratio * (to[0] - from[0]),
        lat: from[1] + ratio * (to[1] - from[1]),
      });
    }
  }
  return positions;
}

export function reverseSegments<Point>(segments: Point[][]): Point[][] {
  return segments.map((points) => [...points].reverse()).reverse();
}
