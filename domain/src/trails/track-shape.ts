import { locateOnTrack } from './locate-on-track';
import { findIndexAtDistance } from './series';
import {
  computePointDistanceM,
  getLengthM,
  type MeasuredSegment,
  sampleTrackPositions,
} from './track';
import type { TrailAttributes, TrailShape } from './trail-attributes';

/** Median distance between points above which a track is approximate. */
const PRECISE_TRACK_MAX_SPACING_M = 100;

/** A line with a declared tolerance up to this one is precise at any spacing. */
const PRECISE_TRACK_MAX_TOLERANCE_M = 10;

/** A loop ends within this distance of its start, and within this share of its length. */
const LOOP_MAX_GAP_M = 500;
const LOOP_MAX_GAP_SHARE = 0.1;

/** An out-and-back walk makes this share of its return within this distance of its way out. */
const RETRACED_MIN_SHARE = 0.7;
const RETRACED_MAX_OFFSET_M = 35;
const RETRACED_SAMPLE_COUNT = 20;

/** Tests whether the points are too far apart to follow. Repeated points are ignored. */
function isSparseTrack(segments: readonly MeasuredSegment[]): boolean {
  let [stepCount, longStepCount] = [0, 0];
  for (const { distancesM } of segments) {
    for (let index = 1; index < distancesM.length; index++) {
      const spacingM = (distancesM[index] ?? 0) - (distancesM[index - 1] ?? 0);
      if (spacingM > 0) stepCount++;
      if (Math.round(spacingM) > PRECISE_TRACK_MAX_SPACING_M) longStepCount++;
    }
  }
  return longStepCount > stepCount / 2;
}

export function isPreciseTolerance(toleranceM = Infinity): boolean {
  return toleranceM <= PRECISE_TRACK_MAX_TOLERANCE_M;
}

/** Tests whether a track is too coarse to follow. */
export function isApproximateTrack(
  segments: readonly MeasuredSegment[],
  { isSimplified = false, toleranceM }: TrailAttributes,
): boolean {
  return isSimplified || (!isPreciseTolerance(toleranceM) && isSparseTrack(segments));
}

/** Tests whether the track returns to its start, as an out-and-back walk also does. */
export function isLoopTrack(segments: readonly MeasuredSegment[]): boolean {
  const start = segments[0]?.points[0];
  const end = segments.at(-1)?.points.at(-1);
  if (!start || !end) return false;
  const maxGapM = Math.min(LOOP_MAX_GAP_M, LOOP_MAX_GAP_SHARE * getLengthM(segments));
  return computePointDistanceM(start, end) <= maxGapM;
}

function isRetracedTrack(segments: readonly MeasuredSegment[]): boolean {
  const lengthM = getLengthM(segments);
  const outboundSegments = segments.flatMap(({ points, distancesM }) => {
    if ((distancesM[0] ?? 0) >= lengthM / 2) return [];
    const pointCount = findIndexAtDistance(distancesM, lengthM / 2) + 2;
    return { points: points.slice(0, pointCount), distancesM };
  });
  // The two sides of a very short loop are close to each other everywhere.
  const maxOffsetM = Math.min(RETRACED_MAX_OFFSET_M, lengthM / 50);
  const returnPositions = sampleTrackPositions(segments, 2 * RETRACED_SAMPLE_COUNT).slice(
    RETRACED_SAMPLE_COUNT,
  );
  let retracedCount = RETRACED_SAMPLE_COUNT;
  return returnPositions.every((position) => {
    if (locateOnTrack(outboundSegments, position).offsetM > maxOffsetM) retracedCount--;
    return retracedCount >= RETRACED_MIN_SHARE * RETRACED_SAMPLE_COUNT;
  });
}

export function classifyTrackShape(segments: readonly MeasuredSegment[]): TrailShape {
  if (!isLoopTrack(segments)) return 'one_way';
  return isRetracedTrack(segments) ? 'out_and_back' : 'loop';
}
