import { interpolateLinearly } from '../math/interpolate-linearly';
import {
  computePointDistanceM,
  getLengthM,
  measureTrack,
  reverseSegments,
  type Track,
  type TrackPoint,
} from '../trails/track';

/** Length (m) that can be removed from each end of a published walk, which may be a home. */
export const PRIVATE_END_LENGTH_M = 200;

/** A walker who comes back within this radius (m) of an end, as for a forgotten key, reveals it. */
const PRIVATE_RADIUS_M = 50;
/** Such a return is searched for over this length (m), and at most a third of the track. */
const RETURN_SEARCH_LENGTH_M = 1000;

/** Returns the length to remove from the start of `track`, counted from the last return to it. */
function computeTrimLengthM(track: Track): number {
  const start = track[0]?.[0];
  const segments = measureTrack(track);
  const searchLengthM = Math.min(RETURN_SEARCH_LENGTH_M, getLengthM(segments) / 3);
  let trimLengthM = PRIVATE_END_LENGTH_M;
  for (const { points, distancesM } of segments) {
    for (const [index, point] of points.entries()) {
      const distanceM = distancesM[index] ?? 0;
      if (!start || distanceM > searchLengthM) return trimLengthM;
      const offsetM = computePointDistanceM(start, point);
      if (offsetM < PRIVATE_RADIUS_M && distanceM > 2 * PRIVATE_RADIUS_M) {
        trimLengthM = Math.max(trimLengthM, distanceM - offsetM + PRIVATE_END_LENGTH_M);
      }
    }
  }
  return trimLengthM;
}

function interpolatePoint(from: TrackPoint, to: TrackPoint, fraction: number): TrackPoint {
  const lon = interpolateLinearly(from[0], to[0], fraction);
  const lat = interpolateLinearly(from[1], to[1], fraction);
  return from[2] === undefined || to[2] === undefined
    ? [lon, lat]
    : [lon, lat, interpolateLinearly(from[2], to[2], fraction)];
}

/** Removes at least `PRIVATE_END_LENGTH_M` from both ends. A short track becomes empty. */
export function trimTrackEnds(track: Track): Track {
  const segments = measureTrack(track);
  const minM = computeTrimLengthM(track);
  const maxM = getLengthM(segments) - computeTrimLengthM(reverseSegments(track));
  return segments.flatMap(({ points, distancesM }) => {
    const keptPoints: TrackPoint[] = [];
    points.forEach((to, index) => {
      const from = points[index - 1];
      const [fromM = 0, toM = 0] = [distancesM[index - 1], distancesM[index]];
      const [startM, endM] = [Math.max(fromM, minM), Math.min(toM, maxM)];
      if (!from || startM >= endM) return;
      for (const distanceM of keptPoints.length === 0 ? [startM, endM] : [endM]) {
        keptPoints.push(interpolatePoint(from, to, (distanceM - fromM) / (toM - fromM)));
      }
    });
    return keptPoints.length > 0 ? [keptPoints] : [];
  });
}
