import { computeDurationMin } from '../trails/duration';
import type { Trail } from '../trails/trail';
import type { WalkSummary } from '../walks/walk';

export const PACE_MIN_WALK_COUNT = 3;

/** Only the latest walks count, so that the pace follows the walker's fitness. */
const PACE_MAX_WALK_COUNT = 10;
const PACE_MIN_DISTANCE_KM = 0.5;

/** A ratio outside these bounds comes from a ride, or from a faulty recording. */
const MIN_PACE_RATIO = 0.3;
const MAX_PACE_RATIO = 3;

/**
 * Returns the median of moving time over the formula's duration, or null with too few walks.
 * `walks` are ordered from the most recent.
 */
export function computePaceRatio(walks: readonly WalkSummary[]): number | null {
  const ratios = walks
    .flatMap(({ outing, trail }) =>
      outing && trail?.durationMin && trail.distanceKm >= PACE_MIN_DISTANCE_KM
        ? outing.movingTimeS / 60 / trail.durationMin
        : [],
    )
    .filter((ratio) => ratio >= MIN_PACE_RATIO && ratio <= MAX_PACE_RATIO)
    .slice(0, PACE_MAX_WALK_COUNT)
    .sort((left, right) => left - right);
  if (ratios.length < PACE_MIN_WALK_COUNT) return null;
  const middleIndex = (ratios.length - 1) / 2;
  return ((ratios[Math.floor(middleIndex)] ?? 1) + (ratios[Math.ceil(middleIndex)] ?? 1)) / 2;
}

/** Scales the formula, never a publisher's duration. Null when the length or climb is unknown. */
export function computeOwnDurationMin(
  { distanceKm, gainM, lossM, isDistanceMinimum }: Trail,
  paceRatio: number,
): number | null {
  if (gainM === null || lossM === null || isDistanceMinimum) return null;
  return paceRatio * computeDurationMin(distanceKm, gainM, lossM);
}
