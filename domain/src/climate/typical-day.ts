import type { DailyValues } from '../weather/weather';
import { getMonthDayCount, type MonthlyNormals } from './climate';

/** Assumed ratio of a day's highest mean wind speed to its mean over 24 hours. */
const PEAK_WIND_RATIO = 1.6;

/** Returns the average day of a month, for a date that no forecast covers. */
export function computeTypicalDay(normals: MonthlyNormals): DailyValues {
  return {
    minTemperatureC: normals.avgLowC,
    maxTemperatureC: normals.avgHighC,
    windKmh: normals.meanWindKmh * PEAK_WIND_RATIO,
    precipitationMm: normals.rainMm / getMonthDayCount(normals.month),
    cloudCover: 1 - normals.sunshineShare,
    rainShare: normals.rainShare,
  };
}
