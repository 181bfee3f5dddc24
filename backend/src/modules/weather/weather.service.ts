import type { PlaceClimate } from '@vadrouille/domain/climate/climate';
import { summarizeClimate } from '@vadrouille/domain/climate/climate-score';
import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { getParisDate, listDates } from '@vadrouille/domain/weather/paris-days';
import {
  WEATHER_DAY_COUNT,
  type WeatherCoverage,
  type WeatherReport,
} from '@vadrouille/domain/weather/weather';
import { createWeatherDay } from '@vadrouille/domain/weather/weather-day';
import type { HourlyQuery, HourlyReport } from '@vadrouille/domain/weather/weather-hour';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getClimateNormals } from '../climate/climate-model';
import { loadPointHours } from '../forecast/forecast-hours.service';
import { FORECAST_MODELS } from '../forecast/forecast-models';
import type { RunIdentity } from '../forecast/forecast-run';
import { listStoredRuns, loadStoredForecast } from '../forecast/forecast.service';
import {
  createWeatherPoint,
  resolvePointWeather,
  type WeatherPoint,
} from '../forecast/point-weather';
import { getPublishedPlace } from '../places/places.service';
import type { PlaceRow } from '../places/places.sql';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

function isEstimated(place: PlaceRow): boolean {
  return place.isElevationEstimated || place.elevationM === null;
}

function describeRuns(runs: readonly RunIdentity[]): WeatherReport['forecast'] {
  if (runs.length === 0) return null;
  return {
    publishers: [...new Set(runs.map((run) => FORECAST_MODELS[run.model].publisher))],
    updatedAt: new Date(Math.max(...runs.map((run) => run.runTime.getTime()))).toISOString(),
    isDemo: runs.some((run) => run.isDemo),
  };
}

/** Returns seven days from today, for any position and altitude. */
export async function getPointWeather(
  { database, clock }: Dependencies,
  point: WeatherPoint,
): Promise<Omit<WeatherReport, 'isElevationEstimated'>> {
  const dates = listDates(getParisDate(clock.getNow()), WEATHER_DAY_COUNT);
  const { days } = resolvePointWeather(await loadStoredForecast(database), point, dates);
  return {
    days: days.map((day) => createWeatherDay(point, day, day.values)),
    elevationM: Math.round(point.elevationM),
    forecast: describeRuns(days.flatMap((day) => day.forecastDay ?? [])),
  };
}

export async function getPlaceWeather(
  dependencies: Dependencies,
  placeId: string,
): Promise<WeatherReport> {
  const place = await getPublishedPlace(dependencies.database, placeId);
  return {
    ...(await getPointWeather(dependencies, createWeatherPoint(place))),
    isElevationEstimated: isEstimated(place),
  };
}

/** Returns the hours of `days` days from `date`, for any position and altitude. */
export async function getPointHours(
  { database, clock }: Dependencies,
  point: WeatherPoint,
  { date = getParisDate(clock.getNow()), days }: HourlyQuery,
): Promise<Omit<HourlyReport, 'isElevationEstimated'>> {
  const { runs, ...report } = await loadPointHours(database, point, date, days);
  return {
    ...report,
    date,
    elevationM: Math.round(point.elevationM),
    forecast: describeRuns(runs),
  };
}

export async function getPlaceHours(
  dependencies: Dependencies,
  placeId: string,
  query: HourlyQuery,
): Promise<HourlyReport> {
  const place = await getPublishedPlace(dependencies.database, placeId);
  return {
    ...(await getPointHours(dependencies, createWeatherPoint(place), query)),
    isElevationEstimated: isEstimated(place),
  };
}

export async function getWeatherCoverage({
  database,
  clock,
}: Dependencies): Promise<WeatherCoverage> {
  const { dates } = await loadStoredForecast(database);
  const scoredDates = listDates(getParisDate(clock.getNow()), SCORED_DAY_COUNT);
  const coveredDateCount = scoredDates.filter((date) => dates.includes(date)).length;
  return {
    source: coveredDateCount === SCORED_DAY_COUNT ? 'forecast' : 'climatology',
    isDemo: coveredDateCount > 0 && (await listStoredRuns(database)).some((run) => run.isDemo),
  };
}

export async function getPlaceClimate(
  { database }: Pick<ServerDependencies, 'database'>,
  placeId: string,
): Promise<PlaceClimate> {
  const place = await getPublishedPlace(database, placeId);
  return {
    ...summarizeClimate(getClimateNormals(place)),
    elevationM: place.elevationM ?? 0,
    isElevationEstimated: isEstimated(place),
  };
}
