import { isDeepStrictEqual } from 'node:util';

import { summarizeClimate } from '@vadrouille/domain/climate/climate-score';
import { listSuitableMonths } from '@vadrouille/domain/climate/month-filter';
import { assessDay } from '@vadrouille/domain/weather/assess-day';
import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { addDays, getEpochDay, listDates } from '@vadrouille/domain/weather/paris-days';

import type { Database } from '../../infrastructure/database/database';
import { loadStoredForecast } from '../forecast/forecast.service';
import { createWeatherPoint, resolvePointWeather } from '../forecast/point-weather';
import type { StoredForecast } from '../forecast/sample-forecast';
import { encodeDay } from './day-code';
import { writePlaceBatches } from './place-batches.service';
import {
  acquireRefreshLock,
  analyzePlaceWeather,
  listPlaceIds,
  listPlacePositions,
  type PlacePosition,
  samplePlaceWeather,
  savePlaceWeather,
  waitForRunningRefreshes,
} from './place-weather.repository';
import type { PlaceWeatherTable } from './places.tables';
import { listDatedKeys, listTypicalKeys } from './search-keys';

/** The days after a date that count towards its score. */
const LOOKAHEAD_DAY_COUNT = SCORED_DAY_COUNT - 1;

const STALENESS_SAMPLE_ROW_COUNT = 500;

/** The epoch days whose score depends on the forecast. `dates` also contains the last lookahead. */
interface DatedRange {
  firstDay: number;
  lastDay: number;
  dates: string[];
}

function computeDatedRange({ dates }: StoredForecast): DatedRange {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return { firstDay: 0, lastDay: -1, dates: [] };
  const startDate = addDays(firstDate, -LOOKAHEAD_DAY_COUNT);
  const [firstDay, lastDay] = [getEpochDay(startDate), getEpochDay(lastDate)];
  return { firstDay, lastDay, dates: listDates(startDate, lastDay - firstDay + SCORED_DAY_COUNT) };
}

function buildWeatherRow(
  place: PlacePosition,
  forecast: StoredForecast,
  { firstDay, lastDay, dates }: DatedRange,
): PlaceWeatherTable {
  const weather = resolvePointWeather(forecast, createWeatherPoint(place), dates);
  const days = weather.days.map(({ values }) => assessDay(values));
  const typicalDays = weather.typicalDays.map(assessDay);
  return {
    placeId: place.id,
    placePopularity: place.popularity,
    placeCategory: place.category,
    placeLat: place.lat,
    placeLon: place.lon,
    firstDay,
    lastDay,
    datedKeys: listDatedKeys(firstDay, days),
    typicalKeys: listTypicalKeys(typicalDays),
    suitableMonths: listSuitableMonths(place.category, summarizeClimate(weather.normals)),
    datedCodes: weather.days
      .slice(0, -LOOKAHEAD_DAY_COUNT)
      .map(({ source }, index) => encodeDay(days[index]!, source)),
    typicalCodes: typicalDays.map((day) => encodeDay(day, 'climatology')),
  };
}

/**
 * Recomputes the search data of `placeIds`. Call it last in the transaction that inserts a place, or
 * changes its position or altitude.
 */
export async function refreshPlaceWeather(
  transaction: Database,
  placeIds: readonly string[],
): Promise<void> {
  await acquireRefreshLock(transaction);
  const forecast = await loadStoredForecast(transaction);
  const range = computeDatedRange(forecast);
  const places = await listPlacePositions(transaction, placeIds);
  const rows = places.map((place) => buildWeatherRow(place, forecast, range));
  await savePlaceWeather(transaction, rows);
}

/** Call it once a forecast run is committed. `database` must not be a transaction. */
export async function refreshAllPlaceWeather(database: Database): Promise<void> {
  await waitForRunningRefreshes(database);
  await writePlaceBatches(database, await listPlaceIds(database), refreshPlaceWeather);
  await analyzePlaceWeather(database);
}

/** Recomputes a sample of the stored rows, and returns true if any differs. */
export async function isPlaceWeatherStale(database: Database): Promise<boolean> {
  const forecast = await loadStoredForecast(database);
  const range = computeDatedRange(forecast);
  const rows = await samplePlaceWeather(database, STALENESS_SAMPLE_ROW_COUNT);
  const rowByPlaceId = new Map(rows.map((row) => [row.placeId, row]));
  const places = await listPlacePositions(database, [...rowByPlaceId.keys()]);
  return places.some(
    (place) =>
      !isDeepStrictEqual(rowByPlaceId.get(place.id), buildWeatherRow(place, forecast, range)),
  );
}
