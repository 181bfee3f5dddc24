import { interpolateLinearly } from '../math/interpolate-linearly';
import { getLengthM, measureTrack, type Track, type TrackPoint } from '../trails/track';

/** Length (m) that can be removed from each end of a published walk, which may be a home. */
export const PRIVATE_END_LENGTH_M = 200;

function interpolatePoint(from: TrackPoint, to: TrackPoint, fraction: number): TrackPoint {
  const lon = interpolateLinearly(from[0], to[0], fraction);
  const lat = interpolateLinearly(from[1], to[1], fraction);
  return from[2] === undefined || to[2] === undefined
    ? [lon, lat]
    : [lon, lat, interpolateLinearly(from[2], to[2], fraction)];
}

/** Removes `PRIVATE_END_LENGTH_M` from both ends. A track that is too short becomes empty. */
export function trimTrackEnds(track: Track): Track {
  const segments = measureTrack(track);
  const [minM, maxM] = [PRIVATE_END_LENGTH_M, getLengthM(segments) - PRIVATE_END_LENGTH_M];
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
