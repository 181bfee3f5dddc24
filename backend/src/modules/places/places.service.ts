import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import { isVisitable } from '@vadrouille/domain/places/access';
import type { Place, PlaceSummary } from '@vadrouille/domain/places/place';
import type { PlacePage, PlaceQuery } from '@vadrouille/domain/places/place-query';
import { isPopularPlace } from '@vadrouille/domain/places/ranking';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import { mergeCriteria } from '@vadrouille/domain/search/query-criteria';
import { selectRelevanceOrder } from '@vadrouille/domain/search/relevance-order';
import { addDays, getParisDate } from '@vadrouille/domain/weather/paris-days';

import { NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createPlaceCriteria } from './place-conditions.sql';
import { findPlaceDetail } from './place-detail.repository';
import { listSortedPlaces } from './place-list.service';
import { convertSummaryRow, createPlacePage, decodePlaceCursor } from './place-page';
import { listPlacesByMildness } from './place-weather-order.repository';
import {
  findPlaceStatus,
  findPublishedPlace,
  findSubmitter,
  listPlacesAround,
} from './places.repository';
import type { PlaceRow } from './places.sql';
import { findSuggestedName } from './query-correction.service';
import { hasFilter, readQuery, type ServerQuery } from './query-reading.service';
import { filterIdsWithUnknownHours } from './unknown-hours.repository';

export { countPublishedPlaces, findPlaceStatus, findPublishedPlace } from './places.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

/** A list that was opened before midnight keeps its date, so that no row repeats or is skipped. */
function selectListDate(currentDate: string, cursorDate: string | undefined): string {
  return cursorDate && cursorDate === addDays(currentDate, -1) ? cursorDate : currentDate;
}

async function markUnknownHours(
  database: Database,
  places: PlaceSummary[],
): Promise<PlaceSummary[]> {
  const placeIds = places.map(({ id }) => id);
  const markedIds = await filterIdsWithUnknownHours(database, placeIds);
  return places.map((place) =>
    markedIds.has(place.id) ? { ...place, hasUnknownHours: true } : place,
  );
}

export async function searchPlaces(
  { database, clock }: Dependencies,
  { q, sort = 'relevance', mildestMonth, limit, cursor, ...filter }: PlaceQuery,
): Promise<PlacePage> {
  const hasText = Boolean(q?.trim());
  const listIdentity = [hasText ? splitSearchWords(q!) : undefined, mildestMonth ?? sort, filter];
  const position = decodePlaceCursor(cursor, listIdentity);
  const today = selectListDate(getParisDate(clock.getNow()), position?.weatherDate);
  const rowCount = limit + 1;
  const {
    criteria: queryCriteria,
    unfilteredRows,
    ...notices
  }: ServerQuery = position?.criteria
    ? { criteria: position.criteria }
    : await readQuery(database, { q, ...filter }, today, rowCount);

  const criteria = createPlaceCriteria(mergeCriteria(filter, queryCriteria), today);
  const relevanceOrder = sort === 'relevance' && !mildestMonth && selectRelevanceOrder(criteria);
  const usesDate = sort === 'weather' || relevanceOrder === 'mix' || filter.favorableWeather;
  const outlook = {
    outlookDates: criteria.favorableDate,
    typicalMonth: mildestMonth ?? criteria.bestMonth,
  };
  const range = { after: position?.after, rowCount, today, ...outlook };
  const isListed =
    !position &&
    relevanceOrder === selectRelevanceOrder(queryCriteria) &&
    !hasFilter(filter, today);
  const rows =
    (isListed ? unfilteredRows : undefined) ??
    (await (mildestMonth
      ? listPlacesByMildness(database, criteria, mildestMonth, range)
      : listSortedPlaces(database, criteria, sort, range)));
  const page: PlacePage = {
    ...createPlacePage(rows.slice(0, rowCount), {
      limit,
      listIdentity,
      origin: filter.near,
      criteria: hasText ? queryCriteria : undefined,
      weatherDate: usesDate ? today : undefined,
      ...outlook,
    }),
    ...notices,
  };
  if (criteria.openDate) page.items = await markUnknownHours(database, page.items);

  const { words } = criteria;
  const isPlainName = words && !position && !notices.reading && !notices.correctedQuery;
  if (isPlainName && rows.length > 0 && !page.nextCursor && !rows.some(isPopularPlace)) {
    page.suggestedQuery = await findSuggestedName(database, { ...criteria, words });
  }
  return page;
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
