import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { Place, PlaceSummary } from '@vadrouille/domain/places/place';
import type { PlacePage, PlaceQuery, PlaceSort } from '@vadrouille/domain/places/place-query';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';

import { NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../server-dependencies';
import type { PlaceCriteria } from './place-conditions.repository';
import {
  convertSummaryRow,
  createPlacePage,
  decodePlaceCursor,
  type QueryRewrite,
} from './place-page';
import { isPopularPlace } from './place-relevance';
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
import {
  findCorrection,
  findNamedPlace,
  findSuggestedName,
  findTownQuery,
} from './query-correction.service';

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

export async function searchPlaces(
  { database }: Dependencies,
  { q, sort = 'relevance', limit, cursor, ...criteria }: PlaceQuery,
): Promise<PlacePage> {
  const words = q?.trim() ? splitSearchWords(q) : undefined;
  const listIdentity = [words, sort, criteria];
  const position = decodePlaceCursor(cursor, listIdentity);
  const range = { after: position?.after, rowCount: limit + 1 };

  const listRows = (rewrite?: QueryRewrite): Promise<SortedPlaceRow[]> =>
    listSortedPlaces(database, { words, ...criteria, ...rewrite }, sort, range);
  const createSearchPage = (rows: SortedPlaceRow[], rewrite?: QueryRewrite): PlacePage => ({
    correctedQuery: rewrite?.town ? undefined : rewrite?.words.join(' '),
    ...createPlacePage(rows, { limit, listIdentity, origin: criteria.near, rewrite }),
  });

  const page = createSearchPage(await listRows(position?.rewrite), position?.rewrite);
  if (!words || position || page.nextCursor || page.items.some(isPopularPlace)) return page;
  if (page.items.length > 0) {
    return { suggestedQuery: await findSuggestedName(database, { words, ...criteria }), ...page };
  }

  const correction = await findCorrection(database, { words, ...criteria }, range.rowCount);
  // "plage lyon" asks for beaches around Lyon, not for those of Lion-sur-Mer.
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
