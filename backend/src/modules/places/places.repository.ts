import type { Author } from '@vadrouille/domain/contributions/author';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceStatus } from '@vadrouille/domain/places/place';
import {
  NEARBY_DISTANCE_PENALTY,
  NEARBY_RADIUS_KM,
  POPULAR_PLACE_MIN_POPULARITY,
} from '@vadrouille/domain/places/ranking';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { buildAuthorColumn } from '../users/users.sql';
import { buildNoAlertCondition } from './place-alerts.sql';
import {
  buildDistanceM,
  buildPlaceCondition,
  buildRadiusCondition,
  buildUnindexedDistanceM,
} from './place-conditions.sql';
import { selectWithWeather } from './place-weather.sql';
import { type PlaceRow, type SortedPlaceRow, SUMMARY_COLUMNS } from './places.sql';

/** Nearby places are chosen among this many nearest places, and as many nearest popular ones. */
const NEARBY_CANDIDATE_COUNT = 50;

/** A slice of a sorted list of places. */
export interface PlaceRange {
  /** The last row of the previous page. */
  after?: readonly [sortKey: number, id: string];
  rowCount: number;
  /** The date of the rows' weather. Without it, the rows have none. */
  today?: string;
  /** Further dates whose weather the rows include. */
  outlookDates?: readonly string[];
  /** A month whose typical day the rows include. */
  typicalMonth?: number;
}

export const IS_POPULAR = sql<SqlBool>`popularity >= ${sql.lit(POPULAR_PLACE_MIN_POPULARITY)}`;

/** Selects the published place with `id`, or the one that an import merged it into. */
export function selectPublishedPlace(id: string): RawBuilder<PlaceRow> {
  return sql`
    SELECT ${SUMMARY_COLUMNS}, region, description_fr, description_en, labels,
      is_elevation_estimated, practical_info, wikipedia_url, wikipedia_en_url, status, source, credits,
      created_at, commune_code, other_names, alternative_id, opening_schedule, bathing_quality,
      bathing_season
    FROM places
    WHERE status = 'published'
      AND id = coalesce((SELECT place_id FROM place_redirects WHERE old_place_id = ${id}), ${id})`;
}

export async function findPublishedPlace(
  database: Database,
  id: string,
): Promise<PlaceRow | undefined> {
  return (await prepareStatement(selectPublishedPlace(id)).execute(database)).rows[0];
}

export function buildNearbyScore(distanceM: Expression<number>): RawBuilder<number> {
  return sql`popularity - ${NEARBY_DISTANCE_PENALTY} * ln(1 + ${distanceM} / 1000) / ln(2)`;
}

/** Lists the places around `origin` by popularity less a distance penalty. */
export async function listPlacesAround(
  database: Database,
  origin: Coordinates & { id: string },
  { after, rowCount, today }: PlaceRange & { today: string },
): Promise<SortedPlaceRow[]> {
  const selectNearest = (
    condition: Expression<SqlBool>,
    distanceM: Expression<number>,
  ): RawBuilder<unknown> => sql`(
    SELECT id FROM places WHERE ${buildPlaceCondition({})} AND id <> ${origin.id} AND ${condition}
    ORDER BY ${distanceM} FETCH FIRST ${sql.lit(NEARBY_CANDIDATE_COUNT)} ROWS WITH TIES
  )`;
  const isWithinRadius = buildRadiusCondition(origin, NEARBY_RADIUS_KM);
  const distanceM = buildDistanceM(origin);
  const nearestIds = selectNearest(sql`TRUE`, distanceM);
  const popularIds = selectNearest(
    sql`${IS_POPULAR} AND ${isWithinRadius}`,
    buildUnindexedDistanceM(origin),
  );
  const selection = sql<SortedPlaceRow>`
    SELECT * FROM (
      SELECT ${SUMMARY_COLUMNS}, ${buildNearbyScore(distanceM)} AS sort_key FROM places
      WHERE id = ANY(ARRAY(${nearestIds} UNION ${popularIds}))
        AND ${distanceM} <= ${sql.lit(NEARBY_RADIUS_KM * 1000)} AND ${buildNoAlertCondition([today])}
    ) AS scored
    WHERE ${after ? sql`(sort_key, id) < (${after[0]}, ${after[1]})` : sql`TRUE`}
    ORDER BY sort_key DESC, id DESC LIMIT ${rowCount}`;
  return (await prepareStatement(selectWithWeather(selection, today)).execute(database)).rows;
}

export async function findPlaceStatus(
  database: Database,
  id: string,
): Promise<PlaceStatus | undefined> {
  const selection = database.selectFrom('places').select('status').where('id', '=', id);
  return (await selection.executeTakeFirst())?.status;
}

export function findSubmitter(
  database: Database,
  placeId: string,
): Promise<{ userId: string | null; author: Author | null } | undefined> {
  return database
    .selectFrom('submissions')
    .select(['userId', buildAuthorColumn('submissions.userId')])
    .where('placeId', '=', placeId)
    .executeTakeFirst();
}

export async function listAttributions(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('importedFiles')
    .select(sql<string>`unnest(string_to_array(attribution, chr(10)))`.as('line'))
    .distinct()
    .orderBy('line')
    .execute();
  return rows.map((row) => row.line);
}

/** Triggers on `places` maintain `published_place_counts`. */
export async function countPublishedPlaces(database: Database): Promise<number> {
  const { rows } = await sql<{ placeCount: number | null }>`
    SELECT sum(place_count) AS place_count FROM published_place_counts`.execute(database);
  return rows[0]?.placeCount ?? 0;
}
