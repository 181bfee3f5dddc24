import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { PlaceSite } from '../elevation/elevation.service';
import type { PlaceElevation } from '../elevation/select-place-elevation';
import type { PlaceRow } from './places.sql';

type MarketRow = Pick<
  PlaceRow,
  'id' | 'name' | 'category' | 'marketWeekdays' | 'marketSchedule' | 'practicalInfo'
>;

/** Lists the places that are markets or have a schedule: all, or those of `placeIds`. */
export function listMarketRows(
  database: Database,
  placeIds?: readonly string[],
): Promise<MarketRow[]> {
  return database
    .selectFrom('places')
    .select(['id', 'name', 'category', 'marketWeekdays', 'marketSchedule', 'practicalInfo'])
    .where(sql<boolean>`(category = 'market' OR market_schedule IS NOT NULL)`)
    .$if(placeIds !== undefined, (query) =>
      query.where('id', '=', sql<string>`ANY(${placeIds}::uuid[])`),
    )
    .execute();
}

/** Lists the beaches, and the places whose elevation is an estimate. */
export function listCoastDependentSites(
  database: Database,
): Promise<(PlaceSite & PlaceElevation & { id: string })[]> {
  return database
    .selectFrom('places')
    .leftJoin('trails', 'placeId', 'id')
    .select(['id', 'lat', 'lon', 'category', 'elevationM', 'isElevationEstimated', 'trackData'])
    .where(sql<boolean>`(category = 'beach' OR is_elevation_estimated)`)
    .execute();
}

/** Neighbouring places are consecutive, so that a batch reads few elevation blocks. */
export async function listCommunityPlaceIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM places WHERE source = 'community' ORDER BY ST_GeoHash(location)
  `.execute(database);
  return rows.map(({ id }) => id);
}

export function listPlaceSites(
  database: Database,
  placeIds: readonly string[],
): Promise<(PlaceSite & { id: string })[]> {
  return database
    .selectFrom('places')
    .leftJoin('trails', 'placeId', 'id')
    .select(['id', 'lat', 'lon', 'category', 'trackData'])
    .where('id', 'in', placeIds)
    .execute();
}
