import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { isIndoorPlace } from '@vadrouille/domain/planning/indoor-place';
import type { PlanB, PlanBOrigin, PlanBPlace } from '@vadrouille/domain/planning/plan-b';
import { PLAN_B_LIMITS } from '@vadrouille/domain/planning/plan-b-rules';
import {
  createPlanDays,
  findWeatherProblem,
  type PlanDay,
} from '@vadrouille/domain/planning/plan-day';
import { createDayOutlook } from '@vadrouille/domain/weather/day-outlook';
import { getParisDate, listDates } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { loadStoredForecast } from '../forecast/forecast.service';
import { convertSummaryRow } from '../places/place-page';
import { getPlace } from '../places/places.service';
import type { RoutingService } from '../routing/routing.service';
import { getHighestPointWeather } from '../trails/trails.service';
import { getPlaceWeather } from '../weather/weather.service';
import { listIndoorCandidates, listSimilarCandidates } from './plan-b.repository';
import { rankByTravel } from './rank-by-travel';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'> & { routing: RoutingService };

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
  origin: PlanBOrigin,
  date: string,
): Promise<PlanBPlace[]> {
  const today = getParisDate(dependencies.clock.getNow());
  if (!listDates(today, WEATHER_DAY_COUNT).includes(date)) return [];
  if (!(await loadStoredForecast(dependencies.database)).dates.includes(date)) return [];
  const rows = await listSimilarCandidates(dependencies.database, origin, date);
  const candidates = rows.map((row) => convertSummaryRow(row, origin));
  const places: PlanBPlace[] = [];
  for (const place of await rankByTravel(dependencies.routing, origin, candidates, date)) {
    const day = await findForecastDay(dependencies, place, date);
    if (!day || findWeatherProblem(day)) continue;
    places.push({ ...place, favorableDays: [createDayOutlook(day)] });
    if (places.length === PLAN_B_LIMITS.placeCount) break;
  }
  return places;
}

async function listIndoorPlaces(
  { database, routing }: Dependencies,
  origin: PlanBOrigin,
  date: string,
): Promise<PlanBPlace[]> {
  const candidates = (await listIndoorCandidates(database, origin, date))
    .filter(isIndoorPlace)
    .map((row) => convertSummaryRow(row, origin));
  return (await rankByTravel(routing, origin, candidates, date)).slice(0, PLAN_B_LIMITS.placeCount);
}

export async function findPlanB(
  dependencies: Dependencies,
  origin: PlanBOrigin,
  date: string,
): Promise<PlanB> {
  const [similar, indoor] = await Promise.all([
    listSimilarPlaces(dependencies, origin, date),
    listIndoorPlaces(dependencies, origin, date),
  ]);
  return { similar, indoor };
}

export async function getPlanB(
  dependencies: Dependencies,
  placeId: string,
  date: string,
): Promise<PlanB> {
  return findPlanB(dependencies, await getPlace(dependencies, placeId), date);
}
