import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import {
  buildDistanceM,
  buildPlaceCondition,
  buildRadiusCondition,
  buildUnindexedDistanceM,
  hasNonTextCriterion,
  type PlaceCriteria,
} from './place-conditions.sql';
import { selectWithWeather } from './place-weather.sql';
import type { PlaceRange } from './places.repository';
import { selectRankedPlaces, type SortedPlaceRow, SUMMARY_COLUMNS } from './places.sql';

/** A shorter prefix matches places of every category and area. */
const CORRELATED_TEXT_MIN_LENGTH = 3;

export async function executeSelection<Row extends SortedPlaceRow>(
  database: Database,
  selection: RawBuilder<Row>,
  { isPrepared, today, outlookDates, typicalMonth }: PlaceRange & { isPrepared: boolean },
): Promise<Row[]> {
  const query = today ? selectWithWeather(selection, today, outlookDates, typicalMonth) : selection;
  return (await (isPrepared ? prepareStatement(query) : query).execute(database)).rows;
}

/** A criterion other than `category` and `lesserKnown` may select ten places or all, by its value. */
function hasStablePlan(criteria: PlaceCriteria): boolean {
  return !criteria.words && !hasNonTextCriterion({ ...criteria, category: [], lesserKnown: false });
}

/** With a visible parameter as its limit, a prepared statement would be planned at each run. */
function buildRowLimit(criteria: PlaceCriteria, rowCount: number): RawBuilder<number> {
  return hasStablePlan(criteria) ? sql`(SELECT ${rowCount}::integer)` : sql.val(rowCount);
}

/**
 * The planner assumes that a text and a filter are independent. For "château" among beaches, it
 * would read a whole index in sort order to fill the page, so such a list is filtered, then sorted.
 */
function hasCorrelatedCriteria(criteria: PlaceCriteria): boolean {
  const letterCount = criteria.words?.join('').length ?? 0;
  const otherCriteria = { ...criteria, topScoreDate: undefined, weatherScore: undefined };
  return letterCount >= CORRELATED_TEXT_MIN_LENGTH && hasNonTextCriterion(otherCriteria);
}

/** Ranks ids, which most filters allow from an index alone, and reads only the page's rows. */
export function listPlacesByPopularity(
  database: Database,
  criteria: PlaceCriteria,
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const { after, rowCount } = range;
  const sortKey = hasCorrelatedCriteria(criteria) ? sql`popularity + 0` : sql`popularity`;
  const ranking = sql`
    SELECT id, ${sortKey} AS sort_key FROM places
    WHERE ${buildPlaceCondition(criteria)}
      AND ${after ? sql`(popularity, id) < (${after[0]}::float8::integer, ${after[1]})` : sql`TRUE`}
    ORDER BY sort_key DESC, id DESC LIMIT ${buildRowLimit(criteria, rowCount)}`;
  const isPrepared = hasStablePlan(criteria);
  return executeSelection(database, selectRankedPlaces(ranking), { ...range, isPrepared });
}

/** To reach a remote area, a nearest-neighbour scan would read every place that is nearer. */
function mayBeRemote(criteria: PlaceCriteria & { near: Coordinates }): boolean {
  const { near, bbox, region, area, areaIds, departmentCodes, circle } = criteria;
  const hasExtent = Boolean(region ?? area ?? areaIds?.[0] ?? departmentCodes ?? circle);
  return hasExtent || (bbox !== undefined && !isInBoundingBox(near, bbox));
}

export function listPlacesByDistance(
  database: Database,
  criteria: PlaceCriteria & { near: Coordinates },
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const { after, rowCount } = range;
  const { near, radiusKm } = criteria;
  // A radius only ends the list, so it applies afterwards if that leaves a stable plan.
  const isPrepared = hasStablePlan({ ...criteria, radiusKm: undefined });
  const scanCriteria = isPrepared ? { ...criteria, radiusKm: undefined } : criteria;
  const distanceM =
    mayBeRemote(criteria) || hasCorrelatedCriteria(criteria)
      ? buildUnindexedDistanceM(near)
      : buildDistanceM(near);
  // A nearest-neighbour scan cannot break ties, so it returns them all for the outer sort.
  const selection = sql<SortedPlaceRow>`
    SELECT * FROM (
      SELECT ${SUMMARY_COLUMNS}, ${distanceM} AS sort_key FROM places
      WHERE ${buildPlaceCondition(scanCriteria)}
        AND ${after ? sql`(${distanceM}, id) > (${after[0]}, ${after[1]})` : sql`TRUE`}
      ORDER BY sort_key FETCH FIRST ${buildRowLimit(scanCriteria, rowCount)} ROWS WITH TIES
    ) AS places
    WHERE ${isPrepared && radiusKm ? buildRadiusCondition(near, radiusKm) : sql`TRUE`}
    ORDER BY sort_key, id LIMIT ${buildRowLimit(scanCriteria, rowCount)}`;
  return executeSelection(database, selection, { ...range, isPrepared });
}
