import { BREAK_FACTOR } from '../conditions/outing';
import { computeDurationMin } from '../trails/duration';
import { computeRoundTrip, DAY_HIKE_MAX_DURATION_MIN, lacksReturn } from '../trails/round-trip';
import type { Trail } from '../trails/trail';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units/durations';
import { getParisDayStart } from '../weather/paris-days';
import { roundUpToStep, USUAL_START_HOUR } from './plan-departure';

/** The contact is asked to act this long after the expected return. */
export const OVERDUE_DELAY_MS = HOUR_MS;

/** Before this hour, the user is taken to be planning the morning. */
const EARLIEST_START_HOUR = 4;

/** Walking time and breaks in each day of a hike of several days. */
const STAGE_DURATION_MS = 8 * HOUR_MS;

/** True when the length or the climb is unknown, so that the hike takes longer than estimated. */
export function isDurationMinimum(trail: Trail): boolean {
  return trail.durationMin === null || (!!trail.isDistanceMinimum && !trail.isDurationPublished);
}

function getOutboundMin({ durationMin, distanceKm }: Trail): number {
  return durationMin ?? computeDurationMin(distanceKm, 0, 0);
}

function getRoundTripMin(trail: Trail): number {
  return computeRoundTrip(trail)?.durationMin ?? 2 * getOutboundMin(trail);
}

/** True for a one-way hike that can be walked out and back in a day. */
export function isReturnAssumed(trail: Trail): boolean {
  return lacksReturn(trail) && getRoundTripMin(trail) <= DAY_HIKE_MAX_DURATION_MIN;
}

/** Returns the time from the start to the end, with breaks and nights, in whole steps. */
export function estimateAbsenceMs(trail: Trail, { hasReturn }: { hasReturn: boolean }): number {
  const walkingMin = hasReturn ? getRoundTripMin(trail) : getOutboundMin(trail);
  const durationMs = Math.max(1, walkingMin) * BREAK_FACTOR * MINUTE_MS;
  const nightCount =
    walkingMin > DAY_HIKE_MAX_DURATION_MIN ? Math.ceil(durationMs / STAGE_DURATION_MS) - 1 : 0;
  return roundUpToStep(durationMs + nightCount * (DAY_MS - STAGE_DURATION_MS));
}

/** Returns the next step after `nowMs` once `date` is under way, and else its usual hour. */
export function getDefaultStartMs(date: string, nowMs: number): number {
  const dayStartMs = getParisDayStart(date).getTime();
  return nowMs >= dayStartMs + EARLIEST_START_HOUR * HOUR_MS
    ? roundUpToStep(nowMs)
    : dayStartMs + USUAL_START_HOUR * HOUR_MS;
}
