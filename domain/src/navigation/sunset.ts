import { getTimes } from 'suncalc';

import type { Coordinates } from '../geo/coordinates';
import { DAY_MS } from '../units/durations';

/**
 * Returns today's sunset for a flat horizon, or yesterday's when `etaMs` is before today's sunrise.
 * Null in a polar day or night.
 */
export function findSunsetMs(
  { lon, lat }: Coordinates,
  nowMs: number,
  etaMs: number,
): number | null {
  const today = getTimes(new Date(nowMs), lat, lon);
  const endsBeforeSunrise = etaMs < (today.sunrise?.getTime() ?? -Infinity);
  const { sunset } = endsBeforeSunrise ? getTimes(new Date(nowMs - DAY_MS), lat, lon) : today;
  return sunset?.getTime() ?? null;
}
