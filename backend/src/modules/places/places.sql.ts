import { type Expression, type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely';

import type { WeatherCodesColumn } from './place-weather.sql';
import type { PlacesTable } from './places.tables';

export type PlaceRow = Omit<
  Selectable<PlacesTable>,
  | 'departmentCode'
  | 'notability'
  | 'communityScore'
  | 'searchVector'
  | 'isImportedLandmark'
  | 'isListed'
  | 'isNearStation'
>;

export type PlaceSummaryRow = Pick<
  PlaceRow,
  | 'id'
  | 'name'
  | 'category'
  | 'lat'
  | 'lon'
  | 'commune'
  | 'isCommuneApproximate'
  | 'department'
  | 'elevationM'
  | 'access'
  | 'isLandmark'
  | 'parentId'
  | 'ratingAvg'
  | 'ratingCount'
  | 'popularity'
  | 'coverPhotoId'
  | 'trail'
  | 'marketWeekdays'
  | 'marketSchedule'
  | 'alerts'
> &
  WeatherCodesColumn;

export type SortedPlaceRow = PlaceSummaryRow & { sortKey: number };

/** The columns of `PlaceSummaryRow`. */
export const SUMMARY_COLUMNS = sql`
  id, name, category, lat, lon, commune, department, elevation_m, rating_avg, rating_count, popularity,
  cover_photo_id, trail, market_weekdays, market_schedule, is_commune_approximate, access,
  is_landmark, parent_id, alerts`;

/**
 * Selects the first places of `ranking`, a sorted selection of `id` and `sort_key`, that meet
 * `condition`. A row of `places` is read only while fewer than `rowCount` are found.
 */
export function selectRankedPlaces(
  ranking: Expression<unknown>,
  rowCount?: number,
  condition: Expression<SqlBool> = sql`TRUE`,
): RawBuilder<SortedPlaceRow> {
  // OFFSET 0 forces a nested loop, which keeps the order.
  return sql`
    SELECT place.*, sort_key FROM (${ranking}) AS ranking, LATERAL (
      SELECT ${SUMMARY_COLUMNS} FROM places WHERE id = ranking.id AND ${condition} OFFSET 0
    ) AS place
    LIMIT ${rowCount ?? sql`ALL`}`;
}

/** Completes `UPDATE <table>`: moves the rows of each merged place to its successor. */
export const FOLLOW_REDIRECTS = sql`AS moved SET place_id = place_redirects.place_id
  FROM place_redirects WHERE moved.place_id = place_redirects.old_place_id`;
