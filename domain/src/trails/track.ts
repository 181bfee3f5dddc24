import { computeDistanceM, type Coordinates } from '../geo/coordinates';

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
