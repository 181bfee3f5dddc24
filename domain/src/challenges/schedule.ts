import { addDays, getParisDate, getParisDayStart } from '../weather/paris-days';
import type { ChallengeStatus } from './challenge';

/** Includes `startsAt` and excludes `endsAt`. */
export interface ChallengePeriod {
  startsAt: Date;
  endsAt: Date;
}

export function getParisMonth(instant: Date): string {
  return getParisDate(instant).slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function getMonthPeriod(month: string): ChallengePeriod {
  return {
    startsAt: getParisDayStart(`${month}-01`),
    endsAt: getParisDayStart(`${addMonths(month, 1)}-01`),
  };
}

/** A challenge may run into the first half of the next month. */
export function getLatestEnd(month: string): Date {
  return getParisDayStart(`${addMonths(month, 1)}-16`);
}

/** A challenge may open at most one month before its own. */
export function canOpenEarly(month: string, now: Date): boolean {
  return month <= addMonths(getParisMonth(now), 1);
}

/** Returns the last Paris date, as YYYY-MM-DD, on which a challenge is open. */
export function getLastDate(endsAt: Date): string {
  return getParisDate(new Date(endsAt.getTime() - 1));
}

export function getDateEnd(date: string): Date {
  return getParisDayStart(addDays(date, 1));
}

export function getChallengeStatus(
  { startsAt, endsAt }: ChallengePeriod,
  now: Date,
): ChallengeStatus {
  if (now >= endsAt) return 'closed';
  return now >= startsAt ? 'open' : 'upcoming';
}
