import { type Coordinates, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import type { MeasuredSegment } from './track';

/** A later pass replaces an earlier one only when it is closer by this distance. */
const PASS_TOLERANCE_M = 25;

export interface TrackLocation {
  /** From the start of the track. */
  distanceM: number;
  /** From the track to the located position. */
  offsetM: number;
}

/** Returns where a track passes closest to `position`: on the way out, for an out-and-back walk. */
export function locateOnTrack(
  segments: readonly MeasuredSegment[],
  position: Coordinates,
): TrackLocation {
  const metersPerLon = METERS_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  let nearest: TrackLocation = { distanceM: 0, offsetM: Infinity };
  let isSamePass = true;
  for (const { points, distancesM } of segments) {
    for (let index = 0; index < points.length - 1; index++) {
      const point = points[index]!;
      const next = points[index + 1]!;
      const x = (position.lon - point[0]) * metersPerLon;
      const y = (position.lat - point[1]) * METERS_PER_DEGREE;
      const stepX = (next[0] - point[0]) * metersPerLon;
      const stepY = (next[1] - point[1]) * METERS_PER_DEGREE;
      const projection = (x * stepX + y * stepY) / (stepX ** 2 + stepY ** 2 || 1);
      const ratio = clampValue(projection, 0, 1);
      const offsetM = Math.sqrt((x - ratio * stepX) ** 2 + (y - ratio * stepY) ** 2);
      if (offsetM < nearest.offsetM - (isSamePass ? 0 : PASS_TOLERANCE_M)) {
        const [startM = 0, endM = 0] = [distancesM[index], distancesM[index + 1]];
        nearest = { distanceM: startM + ratio * (endM - startM), offsetM };
        isSamePass = true;
      }
      const nextOffsetM = Math.sqrt((x - stepX) ** 2 + (y - stepY) ** 2);
      if (nextOffsetM > nearest.offsetM + PASS_TOLERANCE_M) isSamePass = false;
    }
  }
  return nearest;
}
