import { z } from 'zod';

/** Month numbers, from 1 for January. */
export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

/** Mean lengths over a cycle of leap years. */
const MONTH_DAY_COUNTS = [31, 28.25, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Few stations stand higher, so the model extrapolates above this altitude. */
export const EXTRAPOLATION_ELEVATION_M = 2100;

/** The long-term means of one month at one point. */
export interface MonthlyNormals {
  month: number;
  avgHighC: number;
  avgLowC: number;
  rainMm: number;
  /** Share of the days with at least 1 mm, from 0 to 1. */
  rainShare: number;
  /** Sunshine hours divided by daylight hours. */
  sunshineShare: number;
  meanWindKmh: number;
}

export function getMonthDayCount(month: number): number {
  const dayCount = MONTH_DAY_COUNTS[month - 1];
  if (dayCount === undefined) throw new RangeError(`month (${month}) must be from 1 to 12`);
  return dayCount;
}

const monthSchema = z.int().min(1).max(12);

const climateMonthSchema = z.object({
  month: monthSchema,
  avgHighC: z.number(),
  avgLowC: z.number(),
  rainMm: z.number(),
  rainyDays: z.int().describe('Days with at least 1 mm.'),
  sunnyDays: z.int().describe('Days in the month × sunshine hours ÷ daylight hours.'),
  score: z.int().describe('From 0 to 100.'),
});
export type ClimateMonth = z.infer<typeof climateMonthSchema>;

const climateSummarySchema = z.object({
  months: z.array(climateMonthSchema).length(MONTHS.length),
  bestMonths: z.array(monthSchema).describe('Up to three, in calendar order.'),
  avoidMonths: z.array(monthSchema),
});
export type ClimateSummary = z.infer<typeof climateSummarySchema>;

export const placeClimateSchema = climateSummarySchema.extend({
  elevationM: z.int().describe('The altitude that the values apply to.'),
  isElevationEstimated: z.boolean(),
});
export type PlaceClimate = z.infer<typeof placeClimateSchema>;
