import { computePointDistanceM, getLengthM, type MeasuredSegment } from './track';

/** Median distance between points above which a track is approximate. */
const PRECISE_TRACK_MAX_SPACING_M = 100;

/** A loop ends within this distance of its start, and within this share of its length. */
const LOOP_MAX_GAP_M = 500;
const LOOP_MAX_GAP_SHARE = 0.1;

/** Tests whether the points are too far apart to follow. Repeated points are ignored. */
export function isSparseTrack(segments: readonly MeasuredSegment[]): boolean {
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

/** Tests whether the track returns to its start, as an out-and-back walk also does. */
export function isLoopTrack(segments: readonly MeasuredSegment[]): boolean {
  const start = segments[0]?.points[0];
  const end = segments.at(-1)?.points.at(-1);
  if (!start || !end) return false;
  const maxGapM = Math.min(LOOP_MAX_GAP_M, LOOP_MAX_GAP_SHARE * getLengthM(segments));
  return computePointDistanceM(start, end) <= maxGapM;
}
