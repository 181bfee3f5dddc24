import { TRAIN_MAX_DISTANCE_M } from '@vadrouille/domain/places/visit-features';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { selectNearestAmenity } from '../amenities/amenities.sql';
import type { PlaceSite } from '../elevation/elevation.service';
import type { PlaceElevation } from '../elevation/select-place-elevation';
import type { PlaceRow } from './places.sql';

type ScheduleRow = Pick<
  PlaceRow,
  | 'id'
  | 'name'
  | 'category'
  | 'marketWeekdays'
  | 'marketSchedule'
  | 'openingSchedule'
  | 'practicalInfo'
>;

/** Lists the markets and the places with hours or a schedule: all, or those of `placeIds`. */
export function listScheduleRows(
  database: Database,
  placeIds?: readonly string[],
): Promise<ScheduleRow[]> {
  return database
    .selectFrom('places')
    .select(['id', 'name', 'category', 'marketWeekdays', 'marketSchedule', 'practicalInfo'])
    .select('openingSchedule')
    .where(
      sql<boolean>`(category = 'market' OR market_schedule IS NOT NULL OR practical_info ? 'openingHours')`,
    )
    .$if(placeIds !== undefined, (query) =>
      query.where('id', '=', sql<string>`ANY(${placeIds}::uuid[])`),
    )
    .execute();
}

/** Lists the places whose `isNearStation` is wrong, with the right value: all, or of `placeIds`. */
export async function listStationChanges(
  database: Database,
  placeIds?: readonly string[],
): Promise<{ id: string; isNearStation: boolean }[]> {
  const position = { lon: sql.ref<number>('places.lon'), lat: sql.ref<number>('places.lat') };
  const { rows } = await sql<{ id: string; isNearStation: boolean }>`
    SELECT id, NOT is_near_station AS is_near_station FROM places
    WHERE is_near_station <> EXISTS (${selectNearestAmenity('station', position, TRAIN_MAX_DISTANCE_M)})
      AND ${placeIds ? sql`id = ANY(${placeIds}::uuid[])` : sql`TRUE`}`.execute(database);
  return rows;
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
