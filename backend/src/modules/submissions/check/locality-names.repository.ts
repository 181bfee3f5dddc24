import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import type { Database } from '../../../infrastructure/database/database';

/** About 5 km in France. */
const MAX_LAT_OFFSET_DEG = 0.045;
const MAX_LON_OFFSET_DEG = 0.065;

/** Lists the names of the towns and hamlets around a position. */
export async function listLocalityNames(
  database: Database,
  { lat, lon }: Coordinates,
): Promise<string[]> {
  const rows = await database
    .selectFrom('gazetteerEntries')
    .select('name')
    .where((row) => row.between('lat', lat - MAX_LAT_OFFSET_DEG, lat + MAX_LAT_OFFSET_DEG))
    .where((row) => row.between('lon', lon - MAX_LON_OFFSET_DEG, lon + MAX_LON_OFFSET_DEG))
    .execute();
  return rows.map(({ name }) => name);
}
