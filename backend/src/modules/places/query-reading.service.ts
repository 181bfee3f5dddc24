import type { PlaceFilter } from '@vadrouille/domain/places/place-query';
import { MAX_INEXACT_BONUS } from '@vadrouille/domain/places/ranking';
import { MATCH_SAMPLE_SIZE } from '@vadrouille/domain/search/name-precedence';
import type { QueryCriteria } from '@vadrouille/domain/search/query-criteria';
import { type ResolvedQuery, resolveQuery } from '@vadrouille/domain/search/resolve-query';
import { CITY_MIN_POPULATION } from '@vadrouille/domain/search/select-location';
import { getFilterCategories } from '@vadrouille/domain/trails/hike-filter';

import type { Database } from '../../infrastructure/database/database';
import { listNamedTowns } from '../towns/towns.service';
import { createPlaceCriteria, hasNonTextCriterion } from './place-conditions.sql';
import { listSortedPlaces } from './place-list.service';
import type { SortedPlaceRow } from './places.sql';
import { findCorrection } from './query-correction.service';
import { listNamedSights } from './query-reading.repository';
import { listSimilarWords } from './search-index.repository';

export interface ServerQuery extends ResolvedQuery {
  /** The first rows of `criteria` alone by relevance, if reading the text has listed them. */
  unfilteredRows?: SortedPlaceRow[];
}

/** Reads `q` against the catalogue. `rowCount` is the least length of `unfilteredRows`. */
export async function readQuery(
  database: Database,
  { q, ...filter }: PlaceFilter,
  today: string,
  rowCount = MATCH_SAMPLE_SIZE,
): Promise<ServerQuery> {
  if (!q?.trim()) return { criteria: {} };
  const range = { rowCount: Math.max(rowCount, MATCH_SAMPLE_SIZE), today };
  const rowsByCriteria = new Map<string, SortedPlaceRow[]>();
  const resolved = await resolveQuery({
    text: q,
    today,
    category: getFilterCategories(filter),
    source: {
      listMatches: async (criteria: QueryCriteria) => {
        const key = JSON.stringify(criteria);
        const outlook = { outlookDates: criteria.favorableDate, typicalMonth: criteria.bestMonth };
        const rows =
          rowsByCriteria.get(key) ??
          (await listSortedPlaces(database, criteria, 'relevance', { ...range, ...outlook }));
        rowsByCriteria.set(key, rows);
        return rows
          .slice(0, MATCH_SAMPLE_SIZE)
          .map(({ id, name, category, popularity, lon, lat, sortKey }) => ({
            id,
            name,
            category,
            popularity,
            lon,
            lat,
            isExactName: sortKey - popularity > MAX_INEXACT_BONUS,
          }));
      },
      listLocations: async (nameKeys) => {
        const towns = await listNamedTowns(database, nameKeys);
        const isAmbiguous = towns.length > 1 && towns[0]!.population! < CITY_MIN_POPULATION;
        return [...towns, ...(await listNamedSights(database, nameKeys, isAmbiguous))];
      },
      listSimilarWords: (words) => listSimilarWords(database, words),
      correctName: async (words) => {
        const criteria = { words, ...createPlaceCriteria(filter, today) };
        const correction = await findCorrection(database, criteria, range);
        if (correction && !hasFilter(filter, today)) {
          rowsByCriteria.set(JSON.stringify({ words: correction.words }), correction.rows);
        }
        return correction?.words;
      },
    },
  });
  return { ...resolved, unfilteredRows: rowsByCriteria.get(JSON.stringify(resolved.criteria)) };
}

/** True when `filter` changes which places a text selects. */
export function hasFilter(filter: Omit<PlaceFilter, 'q'>, today: string): boolean {
  return Boolean(filter.includeUnlisted) || hasNonTextCriterion(createPlaceCriteria(filter, today));
}
