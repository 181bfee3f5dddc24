import { z } from 'zod';

import { hourlyReportSchema } from '../weather/weather-hour';

const trailWeatherPointSchema = z.object({
  lon: z.number(),
  lat: z.number(),
  distanceM: z.number().describe('From the start. Estimated when the trail has no profile.'),
  elevationM: z.number(),
  hours: hourlyReportSchema.shape.hours,
});
export type TrailWeatherPoint = z.infer<typeof trailWeatherPointSchema>;

export const trailHoursSchema = hourlyReportSchema.pick({ date: true, forecast: true }).extend({
  points: z
    .array(trailWeatherPointSchema)
    .describe('The start, the highest point and a few others, in walking order.'),
});
export type TrailHours = z.infer<typeof trailHoursSchema>;
