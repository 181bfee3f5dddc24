import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { Place, PlaceSummary } from '@vadrouille/domain/places/place';
import type { PlacePage, PlaceQuery, PlaceSort } from '@vadrouille/domain/places/place-query';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';

import { NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../server-dependencies';
import { hasNonTextCriterion, type PlaceCriteria } from './place-conditions.repository';
import { convertSummaryRow, createPlacePage, decodePlaceCursor } from './place-page';
import {
  listPlacesByDistance,
  listPlacesByPopularity,
  listPlacesByRelevance,
} from './place-search.repository';
import {
  findPublishedPlace,
  listPlacesAround,
  type PlaceRange,
  type SortedPlaceRow,
} from './places.repository';
import { generateCorrections } from './query-correction.service';

type Dependencies = Pick<ServerDependencies, 'database'>;

function listSortedPlaces(
  database: Database,
  criteria: PlaceCriteria,
  sort: PlaceSort,
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const { words, near } = criteria;
  if (sort === 'distance' && near) {
    return listPlacesByDistance(database, { ...criteria, near }, range);
  }
  if (sort === 'relevance' && words) {
    return listPlacesByRelevance(database, { ...criteria, words }, range);
  }
  return listPlacesByPopularity(database, criteria, range);
}

/** A text that matches outside the filters is not a typo: "lyon" among beaches is not "lion". */
async function isExcludedByFilters(
  database: Database,
  criteria: PlaceCriteria,
  words: readonly string[],
): Promise<boolean> {
  if (!hasNonTextCriterion(criteria)) return false;
  return (await listPlacesByRelevance(database, { words }, { rowCount: 1 })).length > 0;
}

export async function searchPlaces(
  { database }: Dependencies,
  { q, sort = 'relevance', limit, cursor, ...criteria }: PlaceQuery,
): Promise<PlacePage> {
  const words = q?.trim() ? splitSearchWords(q) : undefined;
  const listIdentity = [words, sort, criteria];
  const position = decodePlaceCursor(cursor, listIdentity);

  const fetchPage = async (correctedWords?: string[]): Promise<PlacePage> => {
    const rows = await listSortedPlaces(
      database,
      { ...criteria, words: correctedWords ?? words },
      sort,
      { after: position?.after, rowCount: limit + 1 },
    );
    return {
      ...createPlacePage(rows, { limit, listIdentity, origin: criteria.near, correctedWords }),
      correctedQuery: correctedWords?.join(' '),
    };
  };

  const page = await fetchPage(position?.correctedWords);
  if (page.items.length > 0 || position || !words) return page;
  if (await isExcludedByFilters(database, criteria, words)) return page;
  for await (const correctedWords of generateCorrections(database, criteria, words)) {
    const correctedPage = await fetchPage(correctedWords);
    if (correctedPage.items.length > 0) return correctedPage;
  }
  return page;
}

export async function getPlace({ database }: Dependencies, placeId: string): Promise<Place> {
  const row = await findPublishedPlace(database, placeId);
  if (!row) throw new NotFoundError('place', placeId);
  return {
    ...row,
    ...convertSummaryRow(row),
    description: row.descriptionFr ?? row.descriptionEn,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listNearbyPlaces(
  { database }: Dependencies,
  placeId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<PlaceSummary>> {
  const origin = await getPlace({ database }, placeId);
  const after = decodePlaceCursor(cursor, origin.id)?.after;
  const rows = await listPlacesAround(database, origin, { after, rowCount: limit + 1 });
  return createPlacePage(rows, { limit, listIdentity: origin.id, origin });
}
