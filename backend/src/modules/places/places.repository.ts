import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { NEARBY_DISTANCE_PENALTY, NEARBY_RADIUS_KM } from '@vadrouille/domain/places/ranking';
import { type Expression, type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { selectWithWeather, type WeatherCodesColumn } from '../weather/weather-search.repository';
import { buildDistanceM, buildPlaceCondition } from './place-conditions.repository';
import { POPULAR_PLACE_MIN_POPULARITY } from './place-relevance';
import type { PlacesTable } from './places.tables';

/** Nearby places are chosen among this many nearest places, and as many nearest popular ones. */
const NEARBY_CANDIDATE_COUNT = 50;

export type PlaceRow = Omit<
  Selectable<PlacesTable>,
  'departmentCode' | 'notability' | 'communityScore' | 'searchVector'
>;

export type PlaceSummaryRow = Pick<
  PlaceRow,
  | 'id'
  | 'name'
  | 'category'
  | 'lat'
  | 'lon'
  | 'commune'
  | 'department'
  | 'ratingAvg'
  | 'ratingCount'
  | 'popularity'
  | 'coverPhotoId'
  | 'trail'
  | 'marketWeekdays'
  | 'marketSchedule'
> &
  WeatherCodesColumn;

export type SortedPlaceRow = PlaceSummaryRow & { sortKey: number };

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

/** The columns of `PlaceSummaryRow`. */
export const SUMMARY_COLUMNS = sql`
  id, name, category, lat, lon, commune, department, rating_avg, rating_count, popularity,
  cover_photo_id, trail, market_weekdays, market_schedule`;

/** The bound is a literal, since a partial index cannot match a parameter. */
export const IS_POPULAR = sql<SqlBool>`popularity >= ${sql.lit(POPULAR_PLACE_MIN_POPULARITY)}`;

/**
 * Selects the first places of `ranking`, a sorted selection of `id` and `sort_key`, that meet
 * `condition`. A row of `places` is read only while fewer than `rowCount` are found.
 */
export function selectRankedPlaces(
  ranking: Expression<unknown>,
  rowCount: number,
  condition: Expression<SqlBool> = sql`TRUE`,
): RawBuilder<SortedPlaceRow> {
  // OFFSET 0 forces a nested loop, which keeps the order.
  return sql`
    SELECT place.*, sort_key FROM (${ranking}) AS ranking, LATERAL (
      SELECT ${SUMMARY_COLUMNS} FROM places WHERE id = ranking.id AND ${condition} OFFSET 0
    ) AS place
    LIMIT ${rowCount}`;
}

/** Finds the published place with `id`, or the one that an import merged it into. */
export async function findPublishedPlace(
  database: Database,
  id: string,
): Promise<PlaceRow | undefined> {
  const selection = sql<PlaceRow>`
    SELECT ${SUMMARY_COLUMNS}, region, description_fr, description_en, elevation_m, labels,
      is_elevation_estimated, practical_info, wikipedia_url, wikipedia_en_url, status, source, credits,
      created_at
    FROM places
    WHERE status = 'published'
      AND id = coalesce((SELECT place_id FROM place_redirects WHERE old_place_id = ${id}), ${id})`;
  return (await prepareStatement(selection).execute(database)).rows[0];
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
  const selectNearest = (condition: Expression<SqlBool>): RawBuilder<unknown> => sql`(
    SELECT ${SUMMARY_COLUMNS}, ${buildDistanceM(origin)} AS distance_m FROM places
    WHERE ${buildPlaceCondition({})} AND id <> ${origin.id} AND ${condition}
    ORDER BY distance_m FETCH FIRST ${sql.lit(NEARBY_CANDIDATE_COUNT)} ROWS WITH TIES
  )`;
  const selection = sql<SortedPlaceRow>`
    SELECT * FROM (
      SELECT ${SUMMARY_COLUMNS}, ${buildNearbyScore(sql`distance_m`)} AS sort_key
      FROM (${selectNearest(sql`TRUE`)} UNION ${selectNearest(IS_POPULAR)}) AS candidates
      WHERE distance_m <= ${sql.lit(NEARBY_RADIUS_KM * 1000)}
    ) AS scored
    WHERE ${after ? sql`(sort_key, id) < (${after[0]}, ${after[1]})` : sql`TRUE`}
    ORDER BY sort_key DESC, id DESC LIMIT ${rowCount}`;
  return (await prepareStatement(selectWithWeather(selection, today)).execute(database)).rows;
}
