import { findDaylight, getDaylightStatus } from '../departure/plan-departure';
import type { Coordinates } from '../geo/coordinates';
import { isAvailableOnDate, isClosedOnDate } from '../places/market-days';
import { getDayOpening, type TimeRange } from '../places/opening-periods';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units/durations';
import { addDays, getParisDayStart } from '../weather/paris-days';
import { BREAK_FACTOR, type Outing, type Period, type Reason } from './outing';

/** The time that the weather must allow at any place but a hike. */
const VISIT_DURATION_MS = 2 * HOUR_MS;

export interface VisitTimes {
  /** The part of the day in which the visit can still take place. */
  period: Period;
  durationMs: number;
  reasons: Reason[];
}

export function getDaylight({ place, date }: { place: Coordinates; date: string }): Period {
  const noonMs = Date.parse(date) + DAY_MS / 2;
  const { sunriseMs = noonMs, sunsetMs = noonMs } = findDaylight(place, date) ?? {};
  return { startMs: sunriseMs, endMs: sunsetMs };
}

/** Counts back from the next midnight, since the UTC offset changes before any visit. */
export function getClockTimeMs(date: string, minutes: number): number {
  return getParisDayStart(addDays(date, 1)).getTime() - DAY_MS + minutes * MINUTE_MS;
}

export function getHikeDurationMs({ place }: Pick<Outing, 'place'>): number | undefined {
  const durationMin = place.trail?.durationMin;
  return durationMin ? durationMin * BREAK_FACTOR * MINUTE_MS : undefined;
}

function assessOpening({ place, date, isIndoor }: Outing): Reason | undefined {
  const opening = getDayOpening(place, date);
  const isMarket = place.category === 'market';
  if (isClosedOnDate(place, date)) return { kind: 'no_market', severity: 'avoid' };
  if (opening.status === 'open') return { kind: 'open', times: opening.times, severity: 'info' };
  if (opening.status === 'closed') {
    return { kind: isMarket ? 'no_market' : 'closed', severity: 'avoid' };
  }
  if (isMarket && isAvailableOnDate(place, date))
    return { kind: 'open', times: [], severity: 'info' };
  const hasGate = isIndoor || ['market', 'museum', 'castle', 'cave'].includes(place.category);
  return hasGate && place.access !== 'exterior_only'
    ? { kind: 'hours_unknown', severity: 'gap' }
    : undefined;
}

function assessDaylight(outing: Outing, { startMs, endMs: sunsetMs }: Period): Reason {
  if (sunsetMs <= Math.max(startMs, outing.nowMs)) {
    return {
      kind: 'dark',
      sunsetMs,
      severity: outing.place.category === 'trail' ? 'avoid' : 'caution',
    };
  }
  const durationMin = outing.place.trail?.durationMin;
  const status = durationMin
    ? getDaylightStatus(durationMin * MINUTE_MS, { sunriseMs: startMs, sunsetMs }, outing.nowMs)
    : 'possible';
  if (status === 'possible') return { kind: 'sunset', sunsetMs, severity: 'info' };
  // A long route is walked in parts, so its length does not rule the day out.
  return { kind: status, sunsetMs, severity: status === 'too_long' ? 'caution' : 'avoid' };
}

function getOpeningPeriod(date: string, times: readonly TimeRange[]): Period {
  return {
    startMs: getClockTimeMs(date, Math.min(...times.map(([start]) => start))),
    endMs: getClockTimeMs(date, Math.max(...times.map(([, end]) => end))),
  };
}

/** Opening times bound a visit where they are known, and daylight does otherwise. */
export function assessVisitTimes(outing: Outing): VisitTimes {
  const { date, nowMs, isIndoor } = outing;
  const opening = assessOpening(outing);
  const reasons = opening ? [opening] : [];
  const times = opening?.kind === 'open' ? opening.times : [];
  // A place that is open day and night has no useful opening times.
  const hasTimes =
    times.length > 0 && !times.some(([start, end]) => (end - start) * MINUTE_MS >= DAY_MS);
  const bounds = hasTimes ? getOpeningPeriod(date, times) : getDaylight(outing);
  if (hasTimes && bounds.endMs <= nowMs)
    reasons.push({ kind: 'already_closed', severity: 'avoid' });
  if (!hasTimes && !isIndoor) reasons.push(assessDaylight(outing, bounds));

  const startMs = Math.min(bounds.endMs, Math.max(bounds.startMs, nowMs));
  const durationMs = Math.min(
    getHikeDurationMs(outing) ?? VISIT_DURATION_MS,
    bounds.endMs - startMs,
  );
  return { period: { startMs, endMs: bounds.endMs }, durationMs, reasons };
}
