import { clampValue } from '../math/clamp-value';
import { interpolateLinearly } from '../math/interpolate-linearly';
import { computeDurationMin } from '../trails/duration';
import { findIndexAtDistance, interpolateSeries } from '../trails/series';
import type { Trail } from '../trails/trail';
import { HOUR_MS, MINUTE_MS } from '../units/durations';
import { SNOW_MAX_TEMPERATURE_C } from '../weather/assess-day';
import { LAPSE_RATE_C_PER_M } from '../weather/lapse-rate';
import { STORM_RISKS } from '../weather/weather';
import type { WeatherHour } from '../weather/weather-hour';
import type { TrailWeatherPoint } from './trail-hours';

/** Evenly spaced waypoints. On a ten-hour walk, one is reached every quarter of an hour. */
const INTERVAL_COUNT = 40;

export type TimedTrail = Pick<Trail, 'profile' | 'distanceKm' | 'isDurationPublished'> & {
  durationMin: number;
};

export interface Waypoint {
  distanceM: number;
  elevationM: number;
  /** The walking time from the start. */
  elapsedMs: number;
}

export type PassageWeather = Omit<
  WeatherHour,
  'time' | 'isInterpolated' | 'uvIndex' | 'freezingLevelM' | 'snowDepthCm'
>;

/** A trail with its forecast, prepared for any start time. */
export interface Walk {
  waypoints: Waypoint[];
  /** Returns null outside the hours of the forecast. */
  getWeather(waypoint: Waypoint, timeMs: number): PassageWeather | null;
}

/** Spreads the trail's duration over its climbs. Without a profile, `points` give its shape. */
function listWaypoints(trail: TimedTrail, points: readonly TrailWeatherPoint[]): Waypoint[] {
  const vertices: { distanceM: number; elevationM: number }[] =
    trail.profile.length > 0 ? trail.profile.flat() : [...points];
  if (vertices.length === 1) vertices.push({ ...vertices[0]!, distanceM: trail.distanceKm * 1000 });
  let totalMin = 0;
  const elapsedMin = vertices.map((vertex, index) => {
    const previous = vertices[index - 1] ?? vertex;
    const distanceKm = (vertex.distanceM - previous.distanceM) / 1000;
    // Two vertices at one distance are the ends of a gap, which counts for nothing.
    const riseM = distanceKm > 0 ? vertex.elevationM - previous.elevationM : 0;
    return (totalMin += computeDurationMin(distanceKm, Math.max(0, riseM), Math.max(0, -riseM)));
  });
  const distancesM = vertices.map(({ distanceM }) => distanceM);
  const elevations = { distancesM, values: vertices.map(({ elevationM }) => elevationM) };
  const lengthM = Math.round(distancesM.at(-1)!);
  const evenDistancesM = Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) =>
    Math.round((index * lengthM) / INTERVAL_COUNT),
  );
  return [...new Set([...evenDistancesM, ...points.map(({ distanceM }) => distanceM)])]
    .sort((left, right) => left - right)
    .map((distanceM) => {
      const share =
        interpolateSeries({ distancesM, values: elapsedMin }, distanceM) / totalMin || 0;
      return {
        distanceM,
        elevationM: interpolateSeries(elevations, distanceM),
        elapsedMs: Math.round(share * trail.durationMin) * MINUTE_MS,
      };
    });
}

/** Blends the hours of two points. Temperatures then move from their altitude by `shiftC`. */
function blendHours(
  before: WeatherHour,
  after: WeatherHour,
  share: number,
  shiftC: number,
): PassageWeather {
  const blend = (getValue: (hour: WeatherHour) => number | null): number =>
    interpolateLinearly(getValue(before) ?? 0, getValue(after) ?? 0, share);
  const temperatureC = blend((hour) => hour.temperatureC) + shiftC;
  return {
    temperatureC,
    feltTemperatureC: blend((hour) => hour.feltTemperatureC) + shiftC,
    windKmh: blend((hour) => hour.windKmh),
    gustKmh: blend((hour) => hour.gustKmh),
    precipitationMm: blend((hour) => hour.precipitationMm),
    isSnow: temperatureC <= SNOW_MAX_TEMPERATURE_C,
    cloudCover: before.cloudCover === null ? null : blend((hour) => hour.cloudCover),
    stormRisk:
      STORM_RISKS.filter((risk) => risk === before.stormRisk || risk === after.stormRisk).at(-1) ??
      null,
    stepHours: Math.max(before.stepHours, after.stepHours),
  };
}

/** `points` is not empty. */
export function createWalk(trail: TimedTrail, points: readonly TrailWeatherPoint[]): Walk {
  const distancesM = points.map(({ distanceM }) => distanceM);
  const hourMaps = points.map(
    ({ hours }) => new Map(hours.map((hour) => [Date.parse(hour.time), hour])),
  );
  return {
    waypoints: listWaypoints(trail, points),
    getWeather({ distanceM, elevationM }, timeMs): PassageWeather | null {
      const index = findIndexAtDistance(distancesM, distanceM);
      const nextIndex = Math.min(index + 1, points.length - 1);
      const hourMs = timeMs - (timeMs % HOUR_MS);
      const [before, after] = [hourMaps[index]!.get(hourMs), hourMaps[nextIndex]!.get(hourMs)];
      if (!before || !after) return null;
      const [from, to] = [points[index]!, points[nextIndex]!];
      const gapM = to.distanceM - from.distanceM;
      const share = gapM > 0 ? clampValue((distanceM - from.distanceM) / gapM, 0, 1) : 0;
      const riseM = elevationM - interpolateLinearly(from.elevationM, to.elevationM, share);
      return blendHours(before, after, share, -riseM * LAPSE_RATE_C_PER_M);
    },
  };
}
