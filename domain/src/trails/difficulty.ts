import { TRAIL_DIFFICULTIES, type TrailDifficulty } from './trail-attributes';

/** For each measure, the values from which a trail is moderate, hard and expert. */
const EFFORT_THRESHOLDS = [9, 17, 28];
const SUSTAINED_SLOPE_THRESHOLDS_PCT = [15, 35];
const SAC_SCALE_THRESHOLDS = [2, 3, 4];

/** The climb that costs the same effort as one kilometre. */
const GAIN_PER_EFFORT_KM_M = 100;

interface DifficultyMeasures {
  distanceKm: number;
  gainM?: number;
  /** Undefined without an elevation profile. */
  sustainedSlopePct?: number;
  sacScale?: number;
  publishedDifficulty?: TrailDifficulty;
}

function computeGrade(thresholds: readonly number[], value = 0): number {
  return thresholds.filter((threshold) => value >= threshold).length;
}

/**
 * Returns the highest of the four grades. Without a profile or a published grade, the others are
 * only a lower bound, so the result is null unless they already reach the highest difficulty.
 */
export function gradeDifficulty(measures: DifficultyMeasures): TrailDifficulty | null {
  const { distanceKm, gainM, sustainedSlopePct, sacScale, publishedDifficulty } = measures;
  const effort = gainM === undefined ? undefined : distanceKm + gainM / GAIN_PER_EFFORT_KM_M;
  const grade = Math.max(
    computeGrade(EFFORT_THRESHOLDS, effort),
    computeGrade(SUSTAINED_SLOPE_THRESHOLDS_PCT, sustainedSlopePct),
    computeGrade(SAC_SCALE_THRESHOLDS, sacScale),
    TRAIL_DIFFICULTIES.indexOf(publishedDifficulty ?? 'easy'),
  );
  const difficulty = TRAIL_DIFFICULTIES[grade] ?? null;
  const isLowerBound = sustainedSlopePct === undefined && !publishedDifficulty;
  return isLowerBound && difficulty !== 'expert' ? null : difficulty;
}
