import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { PlanB } from '@vadrouille/domain/planning/plan-b';
import { PLAN_B_LIMITS } from '@vadrouille/domain/planning/plan-b-rules';
import {
  createPlanDays,
  findWeatherProblem,
  type PlanDay,
} from '@vadrouille/domain/planning/plan-day';
import { createDayOutlook } from '@vadrouille/domain/weather/day-outlook';
import { getParisDate, listDates } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';

import type { ServerDependencies } from '../../server-dependencies';
import { loadHeldForecast } from '../forecast/forecast.service';
import { convertSummaryRow } from '../places/place-page';
import { getPlace } from '../places/places.service';
import { getHighestPointWeather } from '../trails/trails.service';
import { getPlaceWeather } from '../weather/weather.service';
import { listIndoorPlaces, listSimilarCandidates } from './plan-b.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

async function findForecastDay(
  dependencies: Dependencies,
  { id, trail }: PlaceSummary,
  date: string,
): Promise<PlanDay | undefined> {
  const [report, highestPointReport] = await Promise.all([
    getPlaceWeather(dependencies, id),
    trail?.figureSource === 'track' ? getHighestPointWeather(dependencies, id) : undefined,
  ]);
  return createPlanDays(report.days, highestPointReport?.days).find(
    (day) => day.date === date && day.source === 'forecast',
  );
}

async function listSimilarPlaces(
  dependencies: Dependencies,
  origin: PlaceSummary,
  date: string,
): Promise<PlaceSummary[]> {
  const today = getParisDate(dependencies.clock.getNow());
  if (!listDates(today, WEATHER_DAY_COUNT).includes(date)) return [];
  if (!(await loadHeldForecast(dependencies.database)).dates.includes(date)) return [];
  const places: PlaceSummary[] = [];
  for (const row of await listSimilarCandidates(dependencies.database, origin, date)) {
    const place = convertSummaryRow(row, origin);
    const day = await findForecastDay(dependencies, place, date);
    if (!day || findWeatherProblem(day)) continue;
    places.push({ ...place, favorableDays: [createDayOutlook(day)] });
    if (places.length === PLAN_B_LIMITS.placeCount) break;
  }
  return places;
}

export async function getPlanB(
  dependencies: Dependencies,
  placeId: string,
  date: string,
): Promise<PlanB> {
  const origin = await getPlace(dependencies, placeId);
  const [similar, indoorRows] = await Promise.all([
    listSimilarPlaces(dependencies, origin, date),
    listIndoorPlaces(dependencies.database, origin),
  ]);
  return { similar, indoor: indoorRows.map((row) => convertSummaryRow(row, origin)) };
}
