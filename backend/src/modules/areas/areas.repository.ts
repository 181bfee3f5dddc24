import type { GuideCandidate } from '@vadrouille/domain/areas/create-area-guide';
import type { Town } from '@vadrouille/domain/towns/town';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { buildPlaceCondition, type PlaceCriteria } from '../places/place-conditions.sql';

const TOWN_COLUMNS = ['id', 'name', 'department', 'lat', 'lon'] as const;

export function listGuideCandidates(
  database: Database,
  criteria: PlaceCriteria,
): Promise<GuideCandidate[]> {
  return database
    .selectFrom('places')
    .select(['id', 'category', 'lat', 'lon', 'popularity', 'elevationM', 'departmentCode'])
    .where(buildPlaceCondition(criteria))
    .execute();
}

export function findTown(database: Database, id: number): Promise<Town | undefined> {
  return database.selectFrom('towns').select(TOWN_COLUMNS).where('id', '=', id).executeTakeFirst();
}

/** Lists the towns within about 30 km of a position, nearest first. */
export function listNearTowns(
  database: Database,
  { lon, lat }: Pick<Town, 'lon' | 'lat'>,
): Promise<Town[]> {
  return database
    .selectFrom('towns')
    .select(TOWN_COLUMNS)
    .where(sql<boolean>`lat BETWEEN ${lat - 0.27} AND ${lat + 0.27}`)
    .where(sql<boolean>`lon BETWEEN ${lon - 0.4} AND ${lon + 0.4}`)
    .orderBy(sql`(lat - ${lat}) ^ 2 + (lon - ${lon}) ^ 2`)
    .execute();
}
