import { z } from 'zod';

/** Days in a weather report, starting today. */
export const WEATHER_DAY_COUNT = 7;

const weatherSourceSchema = z
  .enum(['forecast', 'climatology'])
  .describe('`climatology` is a typical day of the month, for a date that no forecast covers.');
export type WeatherSource = z.infer<typeof weatherSourceSchema>;

/** The database stores indexes into this list, so new conditions go at its end. */
export const SKY_CONDITIONS = [
  'clear',
  'partly_cloudy',
  'cloudy',
  'light_rain',
  'rain',
  'snow',
] as const;
export type SkyCondition = (typeof SKY_CONDITIONS)[number];

/** The risk of a thunderstorm, ascending. The database stores indexes into this list. */
export const STORM_RISKS = ['none', 'moderate', 'high'] as const;
type StormRisk = (typeof STORM_RISKS)[number];

/** The values of one day, as a forecast or the climate model gives them. */
export interface DailyValues {
  minTemperatureC: number;
  maxTemperatureC: number;
  /** The highest 10 m mean speed. */
  windKmh: number;
  precipitationMm: number;
  /** Daytime mean, from 0 to 1. */
  cloudCover: number;
  /** For a typical day, the share of the month's days that are wet. */
  rainShare?: number;
  stormRisk?: StormRisk;
}

export const weatherDaySchema = z.object({
  date: z.iso.date().describe('A calendar day in Europe/Paris.'),
  minTemperatureC: z.number(),
  maxTemperatureC: z.number(),
  windKmh: z.number().describe('The highest 10 m mean speed.'),
  precipitationMm: z.number(),
  uvIndex: z.number().describe('An estimate for solar noon.'),
  condition: z.enum(SKY_CONDITIONS),
  isFavorable: z.boolean(),
  source: weatherSourceSchema,
  sunrise: z.iso.datetime().nullable(),
  sunset: z.iso.datetime().nullable(),
  stormRisk: z.enum(STORM_RISKS).optional().describe("The highest of the day's hours, if known."),
  dryChancePct: z.int().optional().describe('For climatology: the share of days under 1 mm.'),
});
export type WeatherDay = z.infer<typeof weatherDaySchema>;

export const weatherReportSchema = z.object({
  days: z.array(weatherDaySchema),
  elevationM: z.int().describe('The altitude that the temperatures apply to.'),
  isElevationEstimated: z.boolean(),
  forecast: z
    .object({
      publishers: z.array(z.string()),
      updatedAt: z.iso.datetime().describe('The start time of the newest model run used.'),
      isDemo: z.boolean().describe('True for generated data.'),
    })
    .nullable()
    .describe('Null when every day is climatology.'),
});
export type WeatherReport = z.infer<typeof weatherReportSchema>;

/** The weather fields of a place in a list. */
export const weatherSummarySchema = z.object({
  weatherScore: z.int().describe('Favourable days among today and the next two.'),
  weatherToday: weatherDaySchema.pick({ condition: true, maxTemperatureC: true, source: true }),
});
export type WeatherSummary = z.infer<typeof weatherSummarySchema>;

export const weatherCoverageSchema = z.object({
  source: weatherSourceSchema.describe('`forecast` when one covers today and the next two days.'),
  isDemo: z.boolean().describe('True for generated data.'),
});
export type WeatherCoverage = z.infer<typeof weatherCoverageSchema>;
