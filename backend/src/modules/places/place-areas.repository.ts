import { sql } from 'kysely';

import type { AdministrativeAreas } from '../../geography/create-geography';
import type { Database } from '../../infrastructure/database/database';
import type { PlaceRow } from './places.sql';

/** Lists the submitted places, and the imported ones that a moderator has moved. */
export async function listPinnedPlaceIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM places WHERE source = 'community'
    UNION SELECT place_id FROM imported_places WHERE overrides -> 'lat' IS NOT NULL
  `.execute(database);
  return rows.map(({ id }) => id);
}

export function listPlaceAreas(
  database: Database,
  placeIds: readonly string[],
): Promise<(AdministrativeAreas & Pick<PlaceRow, 'id' | 'lat' | 'lon' | 'source'>)[]> {
  return database
    .selectFrom('places')
    .select(['id', 'lat', 'lon', 'source', 'commune', 'communeCode', 'isCommuneApproximate'])
    .select(['departmentCode', 'department', 'region'])
    .where('id', 'in', placeIds)
    .execute();
}
