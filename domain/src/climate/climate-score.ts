import { roundToTenth } from '../math/round-to-tenth';
import {
  type ClimateMonth,
  type ClimateSummary,
  getMonthDayCount,
  type MonthlyNormals,
} from './climate';

/** Comfort is 1 for an average high in the ideal range, and falls linearly to 0 at the limits. */
const COMFORT_C = { coldLimit: 8, idealMin: 20, idealMax: 26, heatLimit: 36 };

const SCORE_WEIGHTS = { comfort: 40, dryness: 35, sunshine: 25 };
const BEST_MONTH_COUNT = 3;

/** A month that scores less is to be avoided, even when it is among the top three. */
const MIN_ACCEPTABLE_SCORE = 35;

function computeComfort(avgHighC: number): number {
  const { coldLimit, idealMin, idealMax, heatLimit } = COMFORT_C;
  const coldSide = (avgHighC - coldLimit) / (idealMin - coldLimit);
  const hotSide = (heatLimit - avgHighC) / (heatLimit - idealMax);
  return Math.max(0, Math.min(1, coldSide, hotSide));
}

function createClimateMonth(normals: MonthlyNormals): ClimateMonth {
  const { month, avgHighC, avgLowC, rainMm, rainShare, sunshineShare } = normals;
  return {
    month,
    avgHighC: roundToTenth(avgHighC),
    avgLowC: roundToTenth(avgLowC),
    rainMm: roundToTenth(rainMm),
    rainyDays: Math.round(rainShare * getMonthDayCount(month)),
    sunnyDays: Math.round(sunshineShare * getMonthDayCount(month)),
    score: Math.round(computeScore(normals)),
  };
}

function computeScore({ avgHighC, rainShare, sunshineShare }: MonthlyNormals): number {
  const { comfort, dryness, sunshine } = SCORE_WEIGHTS;
  return comfort * computeComfort(avgHighC) + dryness * (1 - rainShare) + sunshine * sunshineShare;
}

/** Scores twelve months. The unrounded score breaks a tie for the best months. */
export function summarizeClimate(normals: readonly MonthlyNormals[]): ClimateSummary {
  const months = normals.map(createClimateMonth);
  const avoidMonths = months
    .filter(({ score }) => score < MIN_ACCEPTABLE_SCORE)
    .map(({ month }) => month);
  const bestMonths = normals
    .filter(({ month }) => !avoidMonths.includes(month))
    .sort((left, right) => computeScore(right) - computeScore(left))
    .slice(0, BEST_MONTH_COUNT)
    .map(({ month }) => month)
    .sort((left, right) => left - right);
  return { months, bestMonths, avoidMonths };
}
