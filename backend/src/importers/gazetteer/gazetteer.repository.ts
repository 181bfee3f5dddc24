import { sql } from 'kysely';

import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { TownsTable } from '../../modules/towns/towns.tables';
import type { GeoNamesEntry } from './parse-geonames';

export async function hasGazetteer(database: Database): Promise<boolean> {
  const rows = await database.selectFrom('gazetteerEntries').select('id').limit(1).execute();
  return rows.length > 0;
}

export function listGazetteerEntries(database: Database): Promise<GeoNamesEntry[]> {
  return database.selectFrom('gazetteerEntries').selectAll().orderBy('id').execute();
}

/** Adds and updates entries, and drops the bundled ones that were held. */
export async function saveGazetteerEntries(
  database: Database,
  entries: readonly GeoNamesEntry[],
  isBundled: boolean,
): Promise<void> {
  await database.deleteFrom('gazetteerEntries').where('isBundled', '=', true).execute();
  const rows = entries.map((entry) => ({ ...entry, isBundled }));
  await upsertRows(database, 'gazetteerEntries', ['id'], rows);
}

export async function replaceTowns(
  database: Database,
  towns: readonly TownsTable[],
): Promise<void> {
  await database
    .deleteFrom('towns')
    .where('id', '<>', sql<number>`ALL(${towns.map((town) => town.id)})`)
    .execute();
  await upsertRows(database, 'towns', ['id'], towns);
}
