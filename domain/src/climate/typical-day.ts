import type { DailyValues } from '../weather/weather';
import { getMonthDayCount, type MonthlyNormals } from './climate';

/** A day's highest mean wind speed from its mean over 24 hours, fitted to 138 stations in 2025. */
const PEAK_WIND = { ratio: 1.34, offsetKmh: 8 };

export function estimatePeakWindKmh(meanWindKmh: number): number {
  return meanWindKmh * PEAK_WIND.ratio + PEAK_WIND.offsetKmh;
}

/** Returns the average day of a month, for a date that no forecast covers. */
export function computeTypicalDay(normals: MonthlyNormals): DailyValues {
  return {
    minTemperatureC: normals.avgLowC,
    maxTemperatureC: normals.avgHighC,
    windKmh: estimatePeakWindKmh(normals.meanWindKmh),
    precipitationMm: normals.rainMm / getMonthDayCount(normals.month),
    cloudCover: 1 - normals.sunshineShare,
    rainShare: normals.rainShare,
  };
}
