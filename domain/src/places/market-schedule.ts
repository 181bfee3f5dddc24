import { z } from 'zod';

/** Days of the year as `MM-DD`, both included. A range whose end is earlier spans the new year. */
export interface AnnualRange {
  start: string;
  end: string;
}

export const MARKET_SEASONS = [
  'christmas',
  'monthly',
  'summer',
  'winter',
  'spring',
  'autumn',
  'seasonal',
  'night',
] as const;
export type MarketSeason = (typeof MARKET_SEASONS)[number];

export const marketPeriodSchema = z.object({
  weekdays: z.array(z.int()).describe('Empty when unknown.'),
  start: z.string().describe('`MM-DD`.'),
  end: z.string().describe('`MM-DD`, included. Earlier than `start` across the new year.'),
  closedDays: z.array(z.string()).optional().describe('Exceptions, as `MM-DD`.'),
});
export type MarketPeriod = z.infer<typeof marketPeriodSchema>;

export const marketScheduleSchema = z.object({
  periods: z.array(marketPeriodSchema).describe('When the market is known to be held.'),
  season: z
    .enum(MARKET_SEASONS)
    .optional()
    .describe('Present when `periods` are assumed from the name, and so incomplete.'),
});
export type MarketSchedule = z.infer<typeof marketScheduleSchema>;

export const WHOLE_YEAR: AnnualRange = { start: '01-01', end: '12-31' };

/** Converts `YYYY-MM-DD` to `MM-DD`. */
export function getAnnualDay(date: string): string {
  return date.slice(5);
}

export function isInAnnualRange(annualDay: string, { start, end }: AnnualRange): boolean {
  return start <= end
    ? annualDay >= start && annualDay <= end
    : annualDay >= start || annualDay <= end;
}

/** Keeps the `periods` that contain `date`, whatever their weekdays. */
export function listCurrentPeriods<Period extends MarketPeriod>(
  periods: readonly Period[],
  date: string,
): Period[] {
  const annualDay = getAnnualDay(date);
  return periods.filter(
    (period) => isInAnnualRange(annualDay, period) && !period.closedDays?.includes(annualDay),
  );
}

/** Returns the days from the first of `firstMonth` to the last of `lastMonth`. */
export function createMonthRange(firstMonth: number, lastMonth: number): AnnualRange {
  const formatDay = (monthIndex: number, day: number): string =>
    // A leap year, so that February ends on the 29th.
    new Date(Date.UTC(2024, monthIndex, day)).toISOString().slice(5, 10);
  return { start: formatDay(firstMonth - 1, 1), end: formatDay(lastMonth, 0) };
}
