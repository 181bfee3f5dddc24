import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import type { Track, TrackPoint, TrackSegment } from './track';

/** Less than the width of a path, and well within the accuracy of a phone's position. */
const DEFAULT_TOLERANCE_M = 1;

/** Bounds the algorithm's quadratic worst case, at the cost of one kept point per range. */
const RANGE_MAX_POINT_COUNT = 500;

/** Rounds the position and the elevation to about 0.1 m. */
export function roundPoint([lon, lat, elevationM]: TrackPoint): TrackPoint {
  const point: TrackPoint = [Math.round(lon * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
  if (elevationM !== undefined) point.push(Math.round(elevationM * 10) / 10);
  return point;
}

/** Returns the index between two others that is farthest from their chord, if beyond `toleranceM`. */
function findFarthestIndex(
  points: TrackSegment,
  [firstIndex, lastIndex]: [number, number],
  toleranceM: number,
): number | undefined {
  const [first, last] = [points[firstIndex], points[lastIndex]];
  if (!first || !last) return undefined;
  const lonScale = Math.cos(first[1] * RADIANS_PER_DEGREE);
  const chordX = (last[0] - first[0]) * lonScale;
  const chordY = last[1] - first[1];
  const squaredChord = chordX ** 2 + chordY ** 2;
  let maxSquaredOffset = (toleranceM / METERS_PER_DEGREE) ** 2;
  let farthestIndex: number | undefined;
  for (let index = firstIndex + 1; index < lastIndex; index++) {
    const point = points[index] ?? first;
    const x = (point[0] - first[0]) * lonScale;
    const y = point[1] - first[1];
    // Clamping to the chord keeps the turning point of an out-and-back line.
    const ratio = squaredChord && clampValue((x * chordX + y * chordY) / squaredChord, 0, 1);
    const squaredOffset = (x - ratio * chordX) ** 2 + (y - ratio * chordY) ** 2;
    if (squaredOffset > maxSquaredOffset) {
      maxSquaredOffset = squaredOffset;
      farthestIndex = index;
    }
  }
  return farthestIndex;
}

/**
 * Drops the points that lie within `toleranceM` of the remaining line (Douglas–Peucker), and rounds
 * the others. Only the horizontal shape is kept: statistics and exports need the original track.
 */
export function simplifyTrack(track: Track, toleranceM = DEFAULT_TOLERANCE_M): Track {
  return track.map((points) => {
    const isKept = points.map((_, index) => index === points.length - 1);
    const ranges: [number, number][] = [];
    for (let index = 0; index < points.length; index += RANGE_MAX_POINT_COUNT) {
      isKept[index] = true;
      ranges.push([index, Math.min(index + RANGE_MAX_POINT_COUNT, points.length - 1)]);
    }
    for (let range = ranges.pop(); range; range = ranges.pop()) {
      const index = findFarthestIndex(points, range, toleranceM);
      if (index === undefined) continue;
      isKept[index] = true;
      ranges.push([range[0], index], [index, range[1]]);
    }
    return points.filter((_, index) => isKept[index]).map(roundPoint);
  });
}
