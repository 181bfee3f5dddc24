import { computeDurationMin } from './duration';
import { getTrailShape } from './hike-filter';
import type { Trail } from './trail';

/** A longer walk takes several days. */
export const DAY_HIKE_MAX_DURATION_MIN = 14 * 60;

/** A line that ends this far above its start leads to a summit, a pass or a lake. */
const CLIMB_MIN_NET_GAIN_M = 200;

export interface RoundTrip {
  distanceKm: number;
  gainM: number;
  durationMin: number;
  /** True when the line ends so high that its walker must be expected to come back down. */
  isExpected: boolean;
}

/** True for a one-way line that no stage continues. */
export function lacksReturn(trail: Trail): boolean {
  return getTrailShape(trail) === 'one_way' && !trail.longRoute;
}

/**
 * Returns the statistics of a one-way line walked out and back, if that fits in a day. A partial
 * line supports none, and a publisher's duration may already include the return.
 */
export function computeRoundTrip(trail: Trail): RoundTrip | undefined {
  const { distanceKm, gainM, lossM, durationMin: outboundMin } = trail;
  if (!lacksReturn(trail) || trail.isDistanceMinimum || trail.isDurationPublished) return undefined;
  if (gainM === null || lossM === null || outboundMin === null) return undefined;
  const durationMin = outboundMin + Math.round(computeDurationMin(distanceKm, lossM, gainM));
  if (durationMin > DAY_HIKE_MAX_DURATION_MIN) return undefined;
  return {
    distanceKm: 2 * distanceKm,
    gainM: gainM + lossM,
    durationMin,
    isExpected: gainM - lossM >= CLIMB_MIN_NET_GAIN_M,
  };
}
