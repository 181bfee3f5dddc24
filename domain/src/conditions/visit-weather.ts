import type { PlaceCategory } from '../places/category';
import {
  findSummitProblem,
  findWeatherProblem,
  isMildProblem,
  listDayPoints,
  type PlanDay,
  type WeatherProblem,
} from '../planning/plan-day';
import { HOUR_MS } from '../units/durations';
import { FAVORABLE_LIMITS } from '../weather/favorable-weather';
import type { WeatherHour } from '../weather/weather-hour';
import { dependsOnTide, type Outing, type OutingPlace, type Period, type Reason } from './outing';
import type { VisitTimes } from './visit-times';

const WET_HOUR_MIN_MM = 0.1;
/** Less than this during the visit's hours is a passing shower, whatever fell at night. */
const WET_PERIOD_MIN_MM = 1;

/** From this depth, snow hides a path and its markers. */
const SNOW_COVER_MIN_CM = 5;
/** Snow can lie on the ground of a day whose low is under this. */
const SNOW_COVER_MAX_LOW_C = 8;

/** People go to these places for the heat, up to `BATHING_MAX_HIGH_C`. */
const BATHING_CATEGORIES: readonly PlaceCategory[] = ['beach', 'lake', 'waterfall', 'cave'];
const BATHING_MAX_HIGH_C = 35;

interface VisitWeather {
  reasons: Reason[];
  period: Period;
}

/** True when the hours of `day` can change its assessment, so that they are worth a request. */
export function needsHours(day: PlanDay, { trail }: OutingPlace): boolean {
  const problem = findWeatherProblem(day);
  const isCool = listDayPoints(day).some((point) => point.minTemperatureC < SNOW_COVER_MAX_LOW_C);
  if (day.source === 'forecast' && trail?.maxElevationM && isCool) return true;
  return problem !== undefined && (problem.kind !== 'cold' || day.precipitationMm > 0);
}

function getMaxHighC({ place }: Outing): number {
  return BATHING_CATEGORIES.includes(place.category)
    ? BATHING_MAX_HIGH_C
    : FAVORABLE_LIMITS.maxHighC;
}

function createWeatherReason(problem: WeatherProblem): Reason {
  return { kind: 'weather', problem, severity: isMildProblem(problem) ? 'caution' : 'avoid' };
}

/** Returns the problem of each of `hours`, or undefined for a good hour. */
function listHourProblems(
  outing: Outing,
  day: PlanDay,
  hours: readonly WeatherHour[],
  totalMm: number,
): (WeatherProblem | undefined)[] {
  const isWet =
    day.precipitationMm >= FAVORABLE_LIMITS.precipitationMm && totalMm >= WET_PERIOD_MIN_MM;
  return hours.map(({ stormRisk, precipitationMm, isSnow, windKmh, temperatureC }) => {
    const createProblem = (kind: WeatherProblem['kind'], value: number): WeatherProblem => ({
      kind,
      value,
      isAtHighestPoint: false,
    });
    if (stormRisk === 'high') return createProblem('storm', 0);
    if (isWet && precipitationMm >= WET_HOUR_MIN_MM) {
      return createProblem(isSnow ? 'snow' : 'rain', day.precipitationMm);
    }
    if (windKmh >= FAVORABLE_LIMITS.windKmh) return createProblem('wind', day.windKmh);
    const isHot = Math.round(temperatureC) > getMaxHighC(outing);
    if (isHot) return createProblem('heat', Math.round(day.maxTemperatureC));
    return stormRisk === 'moderate' ? createProblem('storm_risk', 0) : undefined;
  });
}

function findLongestGoodPeriod(
  hours: readonly WeatherHour[],
  problems: readonly (WeatherProblem | undefined)[],
  bounds: Period,
): Period {
  let longest = { startMs: bounds.startMs, endMs: bounds.startMs };
  let startMs: number | undefined;
  hours.forEach(({ time }, index) => {
    const timeMs = Date.parse(time);
    startMs = problems[index] ? undefined : (startMs ?? Math.max(timeMs, bounds.startMs));
    const endMs = Math.min(timeMs + HOUR_MS, bounds.endMs);
    if (startMs !== undefined && endMs - startMs > longest.endMs - longest.startMs) {
      longest = { startMs, endMs };
    }
  });
  return longest;
}

const PROBLEM_ORDER: WeatherProblem['kind'][] = [
  'storm',
  'snow',
  'rain',
  'wind',
  'heat',
  'storm_risk',
];

/** The depth is that of the model's terrain, so it says nothing of a hike that stays below it. */
function hasSnowCover({ place, snowElevationM }: Outing, hours: readonly WeatherHour[]): boolean {
  return (
    (place.trail?.maxElevationM ?? -Infinity) >= (snowElevationM ?? Infinity) &&
    hours.some(({ snowDepthCm }) => (snowDepthCm ?? 0) >= SNOW_COVER_MIN_CM)
  );
}

function assessHours(
  outing: Outing,
  day: PlanDay,
  hours: readonly WeatherHour[],
  { period: bounds, durationMs }: VisitTimes,
): VisitWeather {
  const totalMm = hours.reduce((sum, hour) => sum + hour.precipitationMm, 0);
  const problems = listHourProblems(outing, day, hours, totalMm);
  const [problem] = PROBLEM_ORDER.flatMap(
    (kind) => problems.find((other) => other?.kind === kind) ?? [],
  );
  const reasons: Reason[] = [];
  let period = bounds;
  if (problem) {
    const goodPeriod = findLongestGoodPeriod(hours, problems, bounds);
    const isLongEnough = goodPeriod.endMs - goodPeriod.startMs >= durationMs;
    if (isLongEnough && dependsOnTide(outing)) {
      // The good hours may be those of high water, so they are never advised.
      reasons.push({ kind: 'weather', problem, severity: 'caution' });
    } else if (isLongEnough) {
      period = goodPeriod;
      const startMs = period.startMs > bounds.startMs ? period.startMs : null;
      const endMs = period.endMs < bounds.endMs ? period.endMs : null;
      reasons.push({ kind: 'window', problem, startMs, endMs, severity: 'caution' });
    } else {
      reasons.push(createWeatherReason(problem));
    }
  }

  if (hasSnowCover(outing, hours)) reasons.push({ kind: 'snow_cover', severity: 'caution' });

  // The hours account for all but the cold, and for the rain and storms of the highest point.
  const calm = { precipitationMm: 0, stormRisk: undefined };
  const hasRainBelow = day.precipitationMm >= FAVORABLE_LIMITS.precipitationMm;
  const summit = day.highestPoint && {
    ...day.highestPoint,
    ...(hasRainBelow && { precipitationMm: 0 }),
  };
  const isStormRiskBelow =
    day.stormRisk === 'high' || day.stormRisk === day.highestPoint?.stormRisk;
  const otherProblem =
    (summit &&
      findSummitProblem({
        ...summit,
        ...(isStormRiskBelow && { stormRisk: undefined }),
      })) ??
    findWeatherProblem({ ...day, ...calm, windKmh: 0, highestPoint: undefined }, Infinity);
  if (otherProblem) reasons.push(createWeatherReason(otherProblem));

  const isDry = totalMm < WET_HOUR_MIN_MM && day.precipitationMm > 0;
  const condition =
    isDry && !['clear', 'partly_cloudy'].includes(day.condition) ? 'cloudy' : day.condition;
  const windKmh = Math.max(...hours.map((hour) => hour.windKmh));
  reasons.push({ kind: 'outlook', day: { ...day, condition, windKmh }, severity: 'info' });
  return { reasons, period };
}

/** Judges the weather of the visit's own hours where they are known, and else of the whole day. */
export function assessVisitWeather(outing: Outing, times: VisitTimes): VisitWeather {
  const { day, isIndoor } = outing;
  const { period } = times;
  if (!day) return { reasons: [{ kind: 'weather_unknown', severity: 'gap' }], period };
  const isForecast = day.source === 'forecast';
  const outlook: Reason = { kind: 'outlook', day, severity: isForecast ? 'info' : 'gap' };
  if (isIndoor || !isForecast) return { reasons: [outlook], period };

  const hours = (outing.hours ?? []).filter(({ time }) => {
    const timeMs = Date.parse(time);
    return timeMs + HOUR_MS > period.startMs && timeMs < period.endMs;
  });
  const isCovered = hours.length > 0 && hours.length * HOUR_MS >= period.endMs - period.startMs;
  if (isCovered) return assessHours(outing, day, hours, times);
  const problem = findWeatherProblem(day, getMaxHighC(outing));
  return { reasons: problem ? [createWeatherReason(problem), outlook] : [outlook], period };
}
