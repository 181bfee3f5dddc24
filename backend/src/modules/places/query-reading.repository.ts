import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { LOCATION_MIN_POPULARITY, NAMED_PLACE_BONUS } from '@vadrouille/domain/places/ranking';
import type { Location } from '@vadrouille/domain/search/query-part';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import {
  buildGenericTextCondition,
  selectTopRows,
} from '../../infrastructure/search/ranked-matches.repository';
import { buildExactNameQuery, buildMatchQuery } from '../../infrastructure/search/text-query';
import {
  ALL_PLACES,
  buildPlaceCondition,
  buildUnindexedDistanceM,
  hasNonTextCriterion,
  type PlaceCriteria,
} from './place-conditions.sql';
import { executeSelection } from './place-search.repository';
import { buildNearbyScore, type PlaceRange } from './places.repository';
import { selectRankedPlaces, type SortedPlaceRow } from './places.sql';

const LOCATION_MAX_COUNT = 40;

/** Lists the most popular sights named by one of `nameKeys`, or with its words in their name. */
export async function listNamedSights(
  database: Database,
  nameKeys: readonly string[],
  includesPartialNames: boolean,
): Promise<Location[]> {
  const queries = nameKeys
    .map((nameKey) => nameKey.split('_'))
    .map((words) =>
      includesPartialNames
        ? buildMatchQuery(words, { fields: ['name'], prefixFields: [] })
        : buildExactNameQuery(words),
    );
  // `+ 0` keeps the planner from reading the places in order of popularity.
  const selection = sql<Location>`
    SELECT name, lon, lat, department_code, popularity FROM places
    WHERE ${buildPlaceCondition(ALL_PLACES)} AND ${buildGenericTextCondition(sql.val(queries.join(' | ')))}
      AND category <> 'trail' AND popularity + 0 >= ${sql.lit(LOCATION_MIN_POPULARITY)}
    ORDER BY popularity + 0 DESC, id LIMIT ${sql.lit(LOCATION_MAX_COUNT)}`;
  return (await prepareStatement(selection).execute(database)).rows;
}

/** Lists by popularity less a penalty for the distance from `centre`. */
export function listPlacesInCircle(
  database: Database,
  criteria: PlaceCriteria,
  centre: Coordinates & { namedPlaceId?: string },
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const score = sql<number>`${buildNearbyScore(buildUnindexedDistanceM(centre))}
    + CASE WHEN id = ${centre.namedPlaceId ?? null} THEN ${sql.lit(NAMED_PLACE_BONUS)} ELSE 0 END`;
  const topRows = selectTopRows<SortedPlaceRow>(
    { table: 'places', columns: sql`id`, score, ...range },
    buildPlaceCondition(criteria),
  );
  // The index of positions serves any circle, whereas a filter may have a better one.
  const isPrepared = !hasNonTextCriterion({ ...criteria, category: [], circle: undefined });
  return executeSelection(database, selectRankedPlaces(topRows), { ...range, isPrepared });
}
