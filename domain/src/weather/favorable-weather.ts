import type { DailyValues } from './weather';

/** Precipitation and wind must stay below their limits. Both bounds of the high are included. */
export const FAVORABLE_LIMITS = {
  precipitationMm: 2,
  windKmh: 30,
  minHighC: 12,
  maxHighC: 30,
} as const;

/** The score covers today and the next two days, so this is also the highest score. */
export const SCORED_DAY_COUNT = 3;

export function isFavorableDay(
  day: Pick<DailyValues, 'precipitationMm' | 'windKmh' | 'maxTemperatureC'>,
): boolean {
  return (
    day.precipitationMm < FAVORABLE_LIMITS.precipitationMm &&
    day.windKmh < FAVORABLE_LIMITS.windKmh &&
    day.maxTemperatureC >= FAVORABLE_LIMITS.minHighC &&
    day.maxTemperatureC <= FAVORABLE_LIMITS.maxHighC
  );
}

/** `days` starts today. */
export function computeWeatherScore(days: readonly { isFavorable: boolean }[]): number {
  return days.slice(0, SCORED_DAY_COUNT).filter((day) => day.isFavorable).length;
}
