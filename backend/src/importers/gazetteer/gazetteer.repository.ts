import { sql } from 'kysely';

import { mapLazily, upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import { buildSearchVector } from '../../infrastructure/search/search-vector';
import { flushPendingList } from '../../infrastructure/search/search-vectors.repository';
import type { TownsTable } from '../../modules/towns/towns.tables';
import type { GeoNamesEntry } from './parse-geonames';

export async function hasGazetteer(database: Database): Promise<boolean> {
  const rows = await database.selectFrom('gazetteerEntries').select('id').limit(1).execute();
  return rows.length > 0;
}

export function listGazetteerEntries(database: Database): Promise<GeoNamesEntry[]> {
  return database.selectFrom('gazetteerEntries').selectAll().orderBy('id').execute();
}

export function listPopulatedEntries(database: Database): Promise<GeoNamesEntry[]> {
  return database.selectFrom('gazetteerEntries').selectAll().where('population', '>', 0).execute();
}

/** Adds and updates entries, and drops the bundled ones that were held. */
export async function saveGazetteerEntries(
  database: Database,
  entries: readonly GeoNamesEntry[],
  isBundled: boolean,
): Promise<void> {
  await database.deleteFrom('gazetteerEntries').where('isBundled', '=', true).execute();
  const rows = mapLazily(entries, (entry) => Object.assign({ isBundled }, entry));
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
  const rows = mapLazily(towns, (town) =>
    Object.assign({ searchVector: buildSearchVector(town) }, town),
  );
  await upsertRows(database, 'towns', ['id'], rows);
  await flushPendingList(database, 'towns_search_index');
}
