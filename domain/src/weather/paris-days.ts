import { DAY_MS, HOUR_MS } from '../units/durations';

/** Weather dates are calendar days in this time zone, written YYYY-MM-DD. */
export const WEATHER_TIME_ZONE = 'Europe/Paris';

// Only the hour is read from Intl, since date patterns differ between Hermes and V8.
const hourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: WEATHER_TIME_ZONE,
  hour: 'numeric',
  hour12: false,
});

function getUtcOffsetMs(instant: Date): number {
  const parisHour = Number.parseInt(hourFormat.format(instant), 10);
  return ((parisHour - instant.getUTCHours() + 24) % 24) * HOUR_MS;
}

function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function getParisDate(instant: Date): string {
  return formatUtcDate(instant.getTime() + getUtcOffsetMs(instant));
}

/** Returns the minutes since midnight on a clock in Paris. */
export function getParisMinute(instant: Date): number {
  return Math.floor(((instant.getTime() + getUtcOffsetMs(instant)) % DAY_MS) / 60_000);
}

/** Returns the instant of Paris midnight. A day lasts 23, 24 or 25 hours. */
export function getParisDayStart(date: string): Date {
  // The offset changes at 01:00 UTC, so it is the same at Paris midnight and at UTC midnight.
  const utcMidnight = new Date(date);
  return new Date(utcMidnight.getTime() - getUtcOffsetMs(utcMidnight));
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns 1 for January. */
export function getMonth(date: string): number {
  return Number(date.slice(5, 7));
}

/** Returns 1 for Monday and 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
