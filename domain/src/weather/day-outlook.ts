import { z } from 'zod';

import { FAVORABLE_LIMITS } from './favorable-weather';
import { type WeatherDay, weatherDaySchema } from './weather';

/** The start of Beaufort force 4. */
const MODERATE_WIND_MIN_KMH = 20;

/** The values that describe a day in a few words. */
export const dayOutlookSchema = weatherDaySchema
  .pick({ date: true, source: true, condition: true, maxTemperatureC: true })
  .extend({ windLevel: z.enum(['light', 'moderate', 'strong']) });
export type DayOutlook = z.infer<typeof dayOutlookSchema>;

export function classifyWind(windKmh: number): DayOutlook['windLevel'] {
  if (windKmh < MODERATE_WIND_MIN_KMH) return 'light';
  return windKmh < FAVORABLE_LIMITS.windKmh ? 'moderate' : 'strong';
}

export function createDayOutlook(
  day: Omit<DayOutlook, 'windLevel'> & Pick<WeatherDay, 'windKmh'>,
): DayOutlook {
  const { date, source, condition, maxTemperatureC, windKmh } = day;
  return { date, source, condition, maxTemperatureC, windLevel: classifyWind(windKmh) };
}
