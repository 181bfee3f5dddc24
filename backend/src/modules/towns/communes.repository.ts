import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';

import type { CommuneOutline } from '../../geography/geography-input';
import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { CommuneOutlinesTable, CommunesTable } from './towns.tables';

/** Adds and updates communes, and drops those that a merger has left without an outline. */
export async function saveCommunes(
  database: Database,
  communes: Iterable<CommunesTable>,
  outlines: Iterable<CommuneOutlinesTable>,
): Promise<void> {
  await upsertRows(database, 'communes', ['code'], communes);
  await upsertRows(database, 'communeOutlines', ['code'], outlines);
  await database
    .deleteFrom('communes')
    .where('code', 'not in', database.selectFrom('communeOutlines').select('communeCode'))
    .execute();
}

export function listCommunes(database: Database): Promise<CommunesTable[]> {
  return database.selectFrom('communes').selectAll().execute();
}

/** Lists the outlines whose box intersects `bbox`. */
export async function listCommuneOutlines(
  database: Database,
  bbox: BoundingBox,
): Promise<CommuneOutline[]> {
  const rows = await database
    .selectFrom('communeOutlines')
    .innerJoin('communes', 'communes.code', 'communeCode')
    .select(['communes.code', 'name', 'departmentCode', 'formerNames'])
    .select(['minLon', 'minLat', 'maxLon', 'maxLat', 'rings'])
    .where('maxLon', '>=', bbox[0])
    .where('maxLat', '>=', bbox[1])
    .where('minLon', '<=', bbox[2])
    .where('minLat', '<=', bbox[3])
    .orderBy('communeOutlines.code')
    .execute();
  return rows.map(({ minLon, minLat, maxLon, maxLat, rings, ...commune }) => ({
    minLon,
    minLat,
    maxLon,
    maxLat,
    rings,
    commune,
  }));
}
