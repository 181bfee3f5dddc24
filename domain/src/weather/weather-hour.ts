import { z } from 'zod';

import { STORM_RISKS, WEATHER_DAY_COUNT, weatherReportSchema } from './weather';

const weatherHourSchema = z.object({
  time: z.iso.datetime().describe('The start of the hour.'),
  temperatureC: z.number().describe('At `time`, like wind and cloud.'),
  feltTemperatureC: z.number().describe('In the shade, with wind and humidity.'),
  windKmh: z.number().describe('The 10 m mean speed.'),
  gustKmh: z.number().describe('The highest of the model step, or an estimate from `windKmh`.'),
  precipitationMm: z.number().describe('During the hour, as water.'),
  isSnow: z.boolean().describe('True when precipitation falls as snow at this altitude.'),
  cloudCover: z.number().nullable().describe('From 0 to 1. Null when the run has no cloud field.'),
  uvIndex: z.number().describe('An estimate.'),
  stormRisk: z.enum(STORM_RISKS).nullable().describe('Null when no run has an instability field.'),
  freezingLevelM: z.number().describe('The altitude of the 0 °C isotherm, to 100 m.'),
  snowDepthCm: z.number().nullable().describe('On the ground at `snowElevationM`, if known.'),
  stepHours: z.int().describe('The length of the model step, over which precipitation is spread.'),
  isInterpolated: z.boolean().describe('True when `time` is between two steps of the model.'),
});
export type WeatherHour = z.infer<typeof weatherHourSchema>;

export const hourlyQuerySchema = z.object({
  date: z.iso.date().optional().describe('A calendar day in Europe/Paris. Today by default.'),
  days: z.coerce.number().int().min(1).max(WEATHER_DAY_COUNT).default(1).describe('From `date`.'),
});
export type HourlyQuery = z.infer<typeof hourlyQuerySchema>;

export const hourlyReportSchema = weatherReportSchema
  .pick({ elevationM: true, isElevationEstimated: true, forecast: true })
  .extend({
    date: z.iso.date(),
    hours: z
      .array(weatherHourSchema)
      .describe('23 to 25 a day, less any that precede the first run. Empty without a forecast.'),
    snowElevationM: z.int().nullable().describe("The model's terrain, where snow depth applies."),
  });
export type HourlyReport = z.infer<typeof hourlyReportSchema>;
