import { FAVORABLE_LIMITS } from '../weather/favorable-weather';
import type { WeatherDay } from '../weather/weather';

/** A summit is often below the favourable range, so only a high below this is a problem there. */
const FREEZING_HIGH_C = 0;
const IDEAL_HIGH_C = 22;

/** Penalty points per unit. They rank the days whose problems are equally severe. */
const PENALTY_WEIGHTS = { precipitationMm: 10, windKmh: 0.3, temperatureC: 1 } as const;

/** The weather of a place on one date. `highestPoint` is that of a hike's highest point. */
export interface PlanDay extends WeatherDay {
  highestPoint?: WeatherDay;
}

export interface WeatherProblem {
  kind: 'storm' | 'storm_risk' | 'rain' | 'snow' | 'wind' | 'heat' | 'cold';
  /** In mm, km/h or °C, according to `kind`. A storm has none. */
  value: number;
  isAtHighestPoint: boolean;
}

/** Pairs only days of the same `source`, so that climatology never enters a forecast. */
export function createPlanDays(
  days: readonly WeatherDay[],
  highestPointDays: readonly WeatherDay[] = [],
): PlanDay[] {
  return days.map((day) => ({
    ...day,
    highestPoint: highestPointDays.find(
      ({ date, source }) => date === day.date && source === day.source,
    ),
  }));
}

export function listDayPoints(day: PlanDay): WeatherDay[] {
  return day.highestPoint ? [day, day.highestPoint] : [day];
}

function findPointProblem(
  day: WeatherDay,
  isAtHighestPoint: boolean,
  maxHighC: number,
): WeatherProblem | undefined {
  const { precipitationMm, windKmh, stormRisk } = day;
  // A high that is displayed as the limit must not be reported as beyond it.
  const highC = Math.round(day.maxTemperatureC);
  const minHighC = isAtHighestPoint ? FREEZING_HIGH_C : FAVORABLE_LIMITS.minHighC;
  if (stormRisk === 'high') return { kind: 'storm', value: 0, isAtHighestPoint };
  if (precipitationMm >= FAVORABLE_LIMITS.precipitationMm) {
    const kind = day.condition === 'snow' ? 'snow' : 'rain';
    return { kind, value: precipitationMm, isAtHighestPoint };
  }
  if (windKmh >= FAVORABLE_LIMITS.windKmh) {
    return { kind: 'wind', value: windKmh, isAtHighestPoint };
  }
  if (highC > maxHighC) return { kind: 'heat', value: highC, isAtHighestPoint };
  if (stormRisk === 'moderate' && highC >= FREEZING_HIGH_C) {
    return { kind: 'storm_risk', value: 0, isAtHighestPoint };
  }
  return highC < minHighC ? { kind: 'cold', value: highC, isAtHighestPoint } : undefined;
}

export function findSummitProblem(day: WeatherDay): WeatherProblem | undefined {
  return findPointProblem(day, true, Infinity);
}

/** True for a mere risk of a storm, and for a dry, calm day that is cold but not freezing. */
export function isMildProblem({ kind, value }: WeatherProblem): boolean {
  return kind === 'storm_risk' || (kind === 'cold' && value >= FREEZING_HIGH_C);
}

function getSeverity(problem: WeatherProblem | undefined): number {
  if (!problem) return 0;
  return isMildProblem(problem) ? 1 : 2;
}

/** Returns the most severe problem of a forecast day. Climatology has none. */
export function findWeatherProblem(
  day: PlanDay,
  maxHighC: number = FAVORABLE_LIMITS.maxHighC,
): WeatherProblem | undefined {
  if (day.source !== 'forecast') return undefined;
  const placeProblem = findPointProblem(day, false, maxHighC);
  const summitProblem = day.highestPoint && findSummitProblem(day.highestPoint);
  return getSeverity(summitProblem) > getSeverity(placeProblem) ? summitProblem : placeProblem;
}

export function computeWeatherPenalty(day: PlanDay): number {
  const points = listDayPoints(day);
  return (
    PENALTY_WEIGHTS.precipitationMm * Math.max(...points.map((point) => point.precipitationMm)) +
    PENALTY_WEIGHTS.windKmh * Math.max(...points.map((point) => point.windKmh)) +
    PENALTY_WEIGHTS.temperatureC * Math.abs(day.maxTemperatureC - IDEAL_HIGH_C)
  );
}
