import { getTimes } from 'suncalc';

import type { Coordinates } from '../geo/coordinates';
import { HOUR_MS } from '../units/durations';
import { getMonthDayCount } from './climate';

/** Any year gives the same day lengths within a few minutes. */
const REFERENCE_YEAR = 2005;

/** Returns the hours from sunrise to sunset, summed over `month`. NaN in a polar day or night. */
export function computeMonthDaylightHours({ lat, lon }: Coordinates, month: number): number {
  const dayCount = getMonthDayCount(month);
  const midMonth = new Date(Date.UTC(REFERENCE_YEAR, month - 1, Math.ceil(dayCount / 2), 12));
  const { sunrise, sunset } = getTimes(midMonth, lat, lon);
  return sunrise && sunset ? (dayCount * (sunset.getTime() - sunrise.getTime())) / HOUR_MS : NaN;
}
