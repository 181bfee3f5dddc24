import { type Coordinates, RADIANS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { sql } from 'kysely';

import type { GazetteerEntry } from '../../geography/geography-input';
import { mapLazily, upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { BoundariesTable, GeoNamesEntry } from './towns.tables';

/** Half the side, in degrees, of the box in which localities are searched. */
const LOCALITY_SEARCH_DEGREES = 0.4;

/** About 5 km in France. */
const MAX_LAT_OFFSET_DEG = 0.045;
const MAX_LON_OFFSET_DEG = 0.065;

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

/** Adds and updates entries, and drops the bundled ones that were stored. */
export async function saveGazetteerEntries(
  database: Database,
  entries: readonly GeoNamesEntry[],
  isBundled: boolean,
): Promise<void> {
  await database.deleteFrom('gazetteerEntries').where('isBundled', '=', true).execute();
  const rows = mapLazily(entries, (entry) => Object.assign({ isBundled }, entry));
  await upsertRows(database, 'gazetteerEntries', ['id'], rows);
}

export function listNearestLocalities(
  database: Database,
  { lat, lon }: Coordinates,
  rowCount: number,
): Promise<GazetteerEntry[]> {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  return database
    .selectFrom('gazetteerEntries')
    .selectAll()
    .where(sql`abs(lat - ${lat})`, '<', LOCALITY_SEARCH_DEGREES)
    .where(sql`abs(lon - ${lon})`, '<', LOCALITY_SEARCH_DEGREES)
    .orderBy(sql`(lat - ${lat}) ^ 2 + ((lon - ${lon}) * ${lonScale}) ^ 2`)
    .limit(rowCount)
    .execute();
}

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

export async function saveBoundaries(
  database: Database,
  boundaries: readonly BoundariesTable[],
): Promise<void> {
  await upsertRows(database, 'boundaries', ['kind', 'code'], boundaries);
}

/** An empty `codes` selects every boundary of `kind`. */
export function listBoundaries(
  database: Database,
  kind: BoundariesTable['kind'],
  codes: readonly string[] = [],
): Promise<BoundariesTable[]> {
  return database
    .selectFrom('boundaries')
    .selectAll()
    .where('kind', '=', kind)
    .$if(codes.length > 0, (query) => query.where('code', 'in', codes))
    .orderBy('code')
    .execute();
}
