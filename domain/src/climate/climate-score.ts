import { clampValue } from '../math/clamp-value';
import { roundToTenth } from '../math/round-to-tenth';
import {
  type ClimateMonth,
  type ClimateSummary,
  getMonthDayCount,
  type MonthlyNormals,
} from './climate';

/** Comfort is 1 for an average high in the ideal range, and falls linearly to 0 at the limits. */
export const COMFORT_C = { coldLimit: 8, idealMin: 20, idealMax: 26, heatLimit: 36 };

/** Where the warmest month's high is lower, every high is raised by the difference. */
const COLD_PLACE_HIGH_C = 14;

/** Below 0 °C, comfort falls on linearly to `minComfort` at `limitC`. */
const FROST = { limitC: -6, minComfort: -0.5 };

const SCORE_WEIGHTS = { comfort: 40, dryness: 35, sunshine: 25 };
const BEST_MONTH_COUNT = 3;

/** A month that scores less is to be avoided, even when it is among the top three. */
const MIN_ACCEPTABLE_SCORE = 35;

type ScoredNormals = Omit<MonthlyNormals, 'meanWindKmh'>;

function computeComfort(highC: number): number {
  if (highC < 0) return FROST.minComfort * Math.min(1, highC / FROST.limitC);
  const { coldLimit, idealMin, idealMax, heatLimit } = COMFORT_C;
  const coldSide = (highC - coldLimit) / (idealMin - coldLimit);
  const hotSide = (heatLimit - highC) / (heatLimit - idealMax);
  return Math.max(0, Math.min(1, coldSide, hotSide));
}

function computeScore(normals: ScoredNormals, highOffsetC: number): number {
  const { comfort, dryness, sunshine } = SCORE_WEIGHTS;
  const score =
    comfort * computeComfort(normals.avgHighC + highOffsetC) +
    dryness * (1 - normals.rainShare) +
    sunshine * normals.sunshineShare;
  return clampValue(score, 0, 100);
}

function createClimateMonth(normals: ScoredNormals, highOffsetC: number): ClimateMonth {
  const { month, avgHighC, avgLowC, rainMm, rainShare, sunshineShare } = normals;
  return {
    month,
    avgHighC: roundToTenth(avgHighC),
    avgLowC: roundToTenth(avgLowC),
    rainMm: roundToTenth(rainMm),
    rainyDays: Math.round(rainShare * getMonthDayCount(month)),
    sunnyDays: Math.round(sunshineShare * getMonthDayCount(month)),
    score: Math.round(computeScore(normals, highOffsetC)),
  };
}

function computeHighOffsetC(months: readonly { avgHighC: number }[]): number {
  return Math.max(0, COLD_PLACE_HIGH_C - Math.max(...months.map(({ avgHighC }) => avgHighC)));
}

/** Scores twelve months. The unrounded score breaks a tie for the best months. */
export function summarizeClimate(normals: readonly ScoredNormals[]): ClimateSummary {
  const highOffsetC = computeHighOffsetC(normals);
  const months = normals.map((monthNormals) => createClimateMonth(monthNormals, highOffsetC));
  const avoidMonths = months
    .filter(({ score }) => score < MIN_ACCEPTABLE_SCORE)
    .map(({ month }) => month);
  const bestMonths = normals
    .filter(({ month }) => !avoidMonths.includes(month))
    .sort((left, right) => computeScore(right, highOffsetC) - computeScore(left, highOffsetC))
    .slice(0, BEST_MONTH_COUNT)
    .map(({ month }) => month)
    .sort((left, right) => left - right);
  return { months, bestMonths, avoidMonths };
}

/**
 * Scores a cold place again from its stored values, which are rounded, so within 2 points of
 * `summarizeClimate`. Any other `climate` is returned as it is.
 */
export function rescoreColdClimate<Climate extends ClimateSummary>(climate: Climate): Climate {
  const { months } = climate;
  const isCold = computeHighOffsetC(months) > 0 || months.some(({ avgHighC }) => avgHighC < 0);
  if (!isCold) return climate;
  const normals = months.map((values) => ({
    ...values,
    rainShare: values.rainyDays / getMonthDayCount(values.month),
    sunshineShare: values.sunnyDays / getMonthDayCount(values.month),
  }));
  return { ...climate, ...summarizeClimate(normals) };
}
