import type { PlaceCategory } from '../places/category';
import type { ClimateSummary } from './climate';
import { COMFORT_C } from './climate-score';

const SUITABLE_MIN_SCORE = 60;
const BEACH_MIN_HIGH_C = 20;

/** Lists the months for which the month filter keeps a place. */
export function listSuitableMonths(
  category: PlaceCategory,
  { months, bestMonths }: ClimateSummary,
): number[] {
  return months
    .filter(({ month, score }) => bestMonths.includes(month) || score >= SUITABLE_MIN_SCORE)
    .filter(({ avgHighC }) => category !== 'beach' || avgHighC >= BEACH_MIN_HIGH_C)
    .map(({ month }) => month);
}

/** Returns the whole degrees between `avgHighC` and the ideal range. The mildest place has fewest. */
export function computeComfortGapC(avgHighC: number): number {
  const highC = Math.round(avgHighC);
  return Math.max(0, COMFORT_C.idealMin - highC, highC - COMFORT_C.idealMax);
}
