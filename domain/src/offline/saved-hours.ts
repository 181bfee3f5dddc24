import { z } from 'zod';

import type { TrailHours } from '../departure/trail-hours';
import type { WeatherReport } from '../weather/weather';
import type { HourlyQuery, HourlyReport } from '../weather/weather-hour';
import { packedHoursSchema, packHours, unpackHours } from './packed-hours';

/** A week of hours at a place, and along its trail. The daily report has their source. */
export const savedHoursSchema = z.object({
  hours: packedHoursSchema,
  snowElevationM: z.int().nullable(),
  /** The `points` of the trail's reply. */
  trailPoints: z
    .array(
      z.object({
        lon: z.number(),
        lat: z.number(),
        distanceM: z.number(),
        elevationM: z.number(),
        hours: packedHoursSchema,
      }),
    )
    .optional(),
});
export type SavedHours = z.infer<typeof savedHoursSchema>;

export function createSavedHours(report: HourlyReport, trailHours?: TrailHours): SavedHours {
  return {
    hours: packHours(report.hours),
    snowElevationM: report.snowElevationM,
    trailPoints: trailHours?.points.map((point) => ({ ...point, hours: packHours(point.hours) })),
  };
}

export function readSavedHours(
  saved: SavedHours,
  { elevationM, isElevationEstimated, forecast }: WeatherReport,
  query: Required<HourlyQuery>,
): HourlyReport {
  const hours = unpackHours(saved.hours, query);
  return {
    date: query.date,
    hours,
    elevationM,
    isElevationEstimated,
    snowElevationM: saved.snowElevationM,
    forecast: hours.length > 0 ? forecast : null,
  };
}

export function readSavedTrailHours(
  { trailPoints }: SavedHours,
  { forecast }: WeatherReport,
  query: Required<HourlyQuery>,
): TrailHours | null {
  const points = trailPoints?.map((point) => ({
    ...point,
    hours: unpackHours(point.hours, query),
  }));
  if (!points) return null;
  return { date: query.date, points, forecast: points[0]?.hours[0] ? forecast : null };
}
