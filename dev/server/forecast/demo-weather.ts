import { type Coordinates, computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { getEpochDay } from '@vadrouille/domain/weather/paris-days';
import type { DailyValues } from '@vadrouille/domain/weather/weather';

/** Two stationary pressure systems, so that a weather search always keeps and drops places. */
const ANTICYCLONE = { lat: 42.8, lon: 6.5, radiusKm: 360 };
const DEPRESSION = { lat: 48.4, lon: -3.8, radiusKm: 260 };
/** The distance over which the influence of a system fades, beyond its radius. */
const FADE_DISTANCE_KM = 200;

/** Afternoon storms over the northern Alps, after a dry morning. */
const STORM = {
  lat: 45.6,
  lon: 6.3,
  radiusKm: 110,
  intervalDays: 3,
  precipitationMm: 9,
  cloudCover: 0.65,
};

const DAYS_PER_YEAR = 365.25;
const WARMEST_DAY_OF_YEAR = 205;

/** Returns 1 within the radius of `system`, and 0 far from it. */
function computeInfluence(point: Coordinates, system: typeof ANTICYCLONE): number {
  const excessKm = computeDistanceM(point, system) / 1000 - system.radiusKm;
  return clampValue(1 - excessKm / FADE_DISTANCE_KM, 0, 1);
}

/** A wave from 0 to 1 that crosses France from the north-west. */
function computeWave({ lat, lon }: Coordinates, epochDay: number, periodDays: number): number {
  const delayDays = lon / 7 - lat / 12;
  return (1 + Math.sin((2 * Math.PI * (epochDay - delayDays)) / periodDays)) / 2;
}

/**
 * Generates the weather of a date at sea level. In every season, each day is favourable on the
 * Mediterranean coast, and Brittany has rain on at least one day in three.
 */
export function computeDemoDay(point: Coordinates, date: string): DailyValues {
  const epochDay = getEpochDay(date);
  const anticyclone = computeInfluence(point, ANTICYCLONE);
  const front = Math.max(0, computeWave(point, epochDay, 6.3) * 2.5 - 1.5);
  const showers = computeInfluence(point, DEPRESSION) * computeWave(point, epochDay, 2.7);
  const disturbance = Math.max(front, showers) * (1 - anticyclone);

  const season = Math.cos((2 * Math.PI * (epochDay - WARMEST_DAY_OF_YEAR)) / DAYS_PER_YEAR);
  const normalHighC = 18.5 + 0.5 * (46 - point.lat) + anticyclone + (7 - 2 * anticyclone) * season;
  const maxTemperatureC =
    normalHighC + 4 * (computeWave(point, epochDay, 8.6) - 0.5) - 3 * disturbance;
  const hasStorm =
    epochDay % STORM.intervalDays === 0 && computeDistanceM(point, STORM) / 1000 < STORM.radiusKm;
  return {
    ...(hasStorm && { stormRisk: 'high' }),
    minTemperatureC: maxTemperatureC - 7 - 3 * computeWave(point, epochDay, 4.4) + 3 * disturbance,
    maxTemperatureC,
    windKmh: 7 + 14 * computeWave(point, epochDay, 3.7) + 26 * disturbance,
    precipitationMm: hasStorm ? STORM.precipitationMm : 14 * disturbance ** 2,
    cloudCover: hasStorm
      ? STORM.cloudCover
      : Math.min(1, 0.9 * computeWave(point, epochDay, 3.2) ** 3 + 1.5 * disturbance),
  };
}
