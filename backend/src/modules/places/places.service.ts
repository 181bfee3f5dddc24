import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import { isVisitable } from '@vadrouille/domain/places/access';
import type { Place, PlaceSummary } from '@vadrouille/domain/places/place';
import type { PlacePage, PlaceQuery, PlaceSort } from '@vadrouille/domain/places/place-query';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import { addDays, getParisDate } from '@vadrouille/domain/weather/paris-days';

import { NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listMixedPlaces } from './nearby-mix.service';
import { createPlaceCriteria, type PlaceCriteria } from './place-conditions.sql';
import { findPlaceDetail } from './place-detail.repository';
import {
  convertSummaryRow,
  createPlacePage,
  decodePlaceCursor,
  type QueryRewrite,
} from './place-page';
import { isPopularPlace } from './place-relevance';
import { listPlacesByRelevance } from './place-relevance.repository';
import { listPlacesByDistance, listPlacesByPopularity } from './place-search.repository';
import {
  isVicinityWeatherQuery,
  listPlacesByMildness,
  listPlacesByWeather,
  listVicinityByWeather,
} from './place-weather-order.repository';
import {
  findPlaceStatus,
  findPublishedPlace,
  findSubmitter,
  listPlacesAround,
  type PlaceRange,
} from './places.repository';
import type { PlaceRow, SortedPlaceRow } from './places.sql';
import {
  findCorrection,
  findNamedPlace,
  findSuggestedName,
  findTownQuery,
} from './query-correction.service';
import { filterIdsWithUnknownHours } from './unknown-hours.repository';

export { countPublishedPlaces, findPlaceStatus, findPublishedPlace } from './places.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

function listSortedPlaces(
  database: Database,
  criteria: PlaceCriteria,
  sort: PlaceSort,
  range: PlaceRange & { today: string },
): Promise<SortedPlaceRow[]> {
  const { words, near } = criteria;
  if (sort === 'relevance' && near && !words) return listMixedPlaces(database, criteria, range);
  if (isVicinityWeatherQuery(criteria, sort)) {
    return listVicinityByWeather(database, criteria, sort, range);
  }
  if (sort === 'distance' && near) {
    return listPlacesByDistance(database, { ...criteria, near }, range);
  }
  if (sort === 'relevance' && words) {
    return listPlacesByRelevance(database, { ...criteria, words }, range);
  }
  // Places with the same score are in order of popularity.
  if (sort === 'weather' && !criteria.topScoreDate) {
    return listPlacesByWeather(database, criteria, range);
  }
  return listPlacesByPopularity(database, criteria, range);
}

/** A list that was opened before midnight keeps its date, so that no row repeats or is skipped. */
function selectListDate(currentDate: string, cursorDate: string | undefined): string {
  return cursorDate && cursorDate === addDays(currentDate, -1) ? cursorDate : currentDate;
}

async function readSearchPage(
  { database, clock }: Dependencies,
  { q, sort = 'relevance', mildestMonth, limit, cursor, ...filter }: PlaceQuery,
): Promise<PlacePage> {
  const words = q?.trim() ? splitSearchWords(q) : undefined;
  const listIdentity = [words, mildestMonth ?? sort, filter];
  const position = decodePlaceCursor(cursor, listIdentity);
  const today = selectListDate(getParisDate(clock.getNow()), position?.weatherDate);
  const usesDate = sort === 'weather' || (sort === 'relevance' && filter.near);
  const weatherDate = usesDate || filter.favorableWeather ? today : undefined;
  const criteria = createPlaceCriteria(filter, today);
  const { favorableDate: outlookDates, near: origin } = criteria;
  const outlook = { outlookDates, typicalMonth: mildestMonth ?? filter.bestMonth };
  const range = { after: position?.after, rowCount: limit + 1, today, ...outlook };

  const listRows = (rewrite?: QueryRewrite): Promise<SortedPlaceRow[]> => {
    const rowCriteria = { words, ...criteria, ...rewrite };
    return mildestMonth
      ? listPlacesByMildness(database, rowCriteria, mildestMonth, range)
      : listSortedPlaces(database, rowCriteria, sort, range);
  };
  const createSearchPage = (rows: SortedPlaceRow[], rewrite?: QueryRewrite): PlacePage => ({
    correctedQuery: rewrite?.town ? undefined : rewrite?.words.join(' '),
    ...createPlacePage(rows, { limit, listIdentity, origin, rewrite, weatherDate, ...outlook }),
  });

  const page = createSearchPage(await listRows(position?.rewrite), position?.rewrite);
  if (!words || position || page.nextCursor || page.items.some(isPopularPlace)) return page;
  if (page.items.length > 0) {
    return { suggestedQuery: await findSuggestedName(database, { words, ...criteria }), ...page };
  }

  const correction = await findCorrection(database, { words, ...criteria }, range);
  // "plage lyon" searches for beaches around Lyon, not for those of Lion-sur-Mer.
  const townQuery =
    !(correction && findNamedPlace(correction)) && (await findTownQuery(database, words));
  if (townQuery) {
    const { townName, rewrite } = townQuery;
    const rows = await listRows(rewrite);
    if (rows.length > 0) return { aroundTown: townName, ...createSearchPage(rows, rewrite) };
  }
  if (!correction) return page;
  const rewrite = { words: correction.words };
  return createSearchPage(
    sort === 'relevance' ? correction.rows : await listRows(rewrite),
    rewrite,
  );
}

export async function searchPlaces(
  dependencies: Dependencies,
  query: PlaceQuery,
): Promise<PlacePage> {
  const page = await readSearchPage(dependencies, query);
  if (!query.openDate) return page;
  const placeIds = page.items.map(({ id }) => id);
  const markedIds = await filterIdsWithUnknownHours(dependencies.database, placeIds);
  const items = page.items.map((place) =>
    markedIds.has(place.id) ? { ...place, hasUnknownHours: true } : place,
  );
  return { ...page, items };
}

/** Follows the redirect of a merged place. */
export async function getPublishedPlace(database: Database, id: string): Promise<PlaceRow> {
  const row = await findPublishedPlace(database, id);
  if (!row) throw new NotFoundError('place', id);
  return row;
}

export async function assertPlacePublished(database: Database, id: string): Promise<void> {
  if ((await findPlaceStatus(database, id)) !== 'published') throw new NotFoundError('place', id);
}

export async function getPlace(
  { database }: Pick<Dependencies, 'database'>,
  placeId: string,
): Promise<Place> {
  const detail = await findPlaceDetail(database, placeId);
  if (!detail) throw new NotFoundError('place', placeId);
  const { relatedPlaces, ...row } = detail;
  const submission = row.source === 'community' ? await findSubmitter(database, row.id) : undefined;
  const summary = convertSummaryRow(row);
  const parts = relatedPlaces.filter(({ parentId }) => parentId === row.id);
  return {
    ...row,
    ...summary,
    trail: summary.trail,
    marketWeekdays: row.marketWeekdays,
    marketSchedule: summary.marketSchedule,
    alerts: summary.alerts,
    access: row.access,
    bathingQuality: row.bathingQuality ?? undefined,
    bathingSeason: row.bathingSeason ?? undefined,
    openingPeriods: row.openingSchedule?.periods,
    site: relatedPlaces.find(({ id }) => id === row.parentId),
    parts: parts.length > 0 ? parts : undefined,
    alternative: relatedPlaces.find(
      (place) => place.id === row.alternativeId && isVisitable(place) && row.access !== 'open',
    ),
    description: row.descriptionFr ?? row.descriptionEn,
    submittedBy: submission?.userId,
    author: submission?.author,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listNearbyPlaces(
  { database, clock }: Dependencies,
  placeId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<PlaceSummary>> {
  const origin = await getPlace({ database }, placeId);
  const after = decodePlaceCursor(cursor, origin.id)?.after;
  const today = getParisDate(clock.getNow());
  const rows = await listPlacesAround(database, origin, { after, rowCount: limit + 1, today });
  return createPlacePage(rows, { limit, listIdentity: origin.id, origin });
}
