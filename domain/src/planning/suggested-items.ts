import type { TemplateItemKey } from '../checklists/templates';
import type { Coordinates } from '../geo/coordinates';
import { findSunsetMs } from '../navigation/sunset';
import { HOUR_MS } from '../units/durations';
import { FAVORABLE_LIMITS } from '../weather/favorable-weather';
import { addDays, getParisDayStart } from '../weather/paris-days';
import type { SkyCondition, WeatherDay } from '../weather/weather';
import { listDayPoints, type PlanDay } from './plan-day';

const WET_CONDITIONS: readonly SkyCondition[] = ['light_rain', 'rain', 'snow'];
const GLOVES_MAX_HIGH_C = 10;
const EXTRA_WATER_MIN_HIGH_C = 28;
const EXTRA_WATER_MIN_DURATION_MIN = 300;
const SUNSCREEN_MIN_UV_INDEX = 6;

/** A plan has no time of day, so a walk is assumed to start at this hour in Europe/Paris. */
const WALK_START_HOUR = 10;
/** Converts a duration without breaks to one with breaks. */
const BREAK_FACTOR = 1.25;
const SUNSET_MARGIN_MS = HOUR_MS;

interface Outing {
  place: Coordinates;
  date: string;
  /** The weather of `date`. Climatology suggests no item. */
  day?: PlanDay;
  /** The duration of a hike. */
  durationMin?: number | null;
}

function isWet({ condition }: WeatherDay): boolean {
  return WET_CONDITIONS.includes(condition);
}

function isEndNearSunset({ place, date, durationMin }: Outing, nowMs: number): boolean {
  if (!durationMin) return false;
  // Counted back from the next midnight, since the UTC offset changes before `WALK_START_HOUR`.
  const dayEndMs = getParisDayStart(addDays(date, 1)).getTime();
  const defaultStartMs = dayEndMs - (24 - WALK_START_HOUR) * HOUR_MS;
  const endMs = Math.max(defaultStartMs, nowMs) + (durationMin / 60) * BREAK_FACTOR * HOUR_MS;
  const sunsetMs = findSunsetMs(place, defaultStartMs, endMs);
  return sunsetMs !== null && endMs >= sunsetMs - SUNSET_MARGIN_MS;
}

export function suggestItems(outing: Outing, nowMs: number): TemplateItemKey[] {
  const { day, durationMin } = outing;
  const points = day?.source === 'forecast' ? listDayPoints(day) : [];
  const isHot = points.some((point) => point.maxTemperatureC >= EXTRA_WATER_MIN_HIGH_C);
  const rules: [key: TemplateItemKey, isSuggested: boolean][] = [
    ['rain_jacket', points.some(isWet)],
    ['windbreaker', points.some((point) => point.windKmh >= FAVORABLE_LIMITS.windKmh)],
    ['gloves', points.some((point) => point.maxTemperatureC <= GLOVES_MAX_HIGH_C)],
    ['extra_water', isHot || (durationMin ?? 0) >= EXTRA_WATER_MIN_DURATION_MIN],
    ['sunscreen', points.some((point) => point.uvIndex >= SUNSCREEN_MIN_UV_INDEX && !isWet(point))],
    ['headlamp', isEndNearSunset(outing, nowMs)],
  ];
  return rules.filter(([, isSuggested]) => isSuggested).map(([key]) => key);
}
