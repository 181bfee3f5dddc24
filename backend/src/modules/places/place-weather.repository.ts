import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { flushPendingList } from '../../infrastructure/search/search-vectors.repository';
import type { PlaceRow } from './places.sql';
import type { PlaceWeatherTable } from './places.tables';

const LOCK_KEY = sql`hashtext('place weather')`;

export type PlacePosition = Pick<
  PlaceRow,
  'id' | 'category' | 'lat' | 'lon' | 'elevationM' | 'popularity'
>;

export async function acquireRefreshLock(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock_shared(${LOCK_KEY})`.execute(transaction);
}

/** Without it, a place inserted during a forecast import would keep the data of the previous run. */
export async function waitForRunningRefreshes(database: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(${LOCK_KEY})`.execute(database);
}

/** Sorted by popularity, so that rows are stored in the order in which lists read them. */
export async function listPlaceIds(database: Database): Promise<string[]> {
  const query = database.selectFrom('places').select('id').orderBy('popularity').orderBy('id');
  return (await query.execute()).map(({ id }) => id);
}

export function listPlacePositions(
  database: Database,
  placeIds: readonly string[],
): Promise<PlacePosition[]> {
  return database
    .selectFrom('places')
    .select(['id', 'category', 'lat', 'lon', 'elevationM', 'popularity'])
    .where('id', '=', sql<string>`ANY(${placeIds}::uuid[])`)
    .execute();
}

/** Returns `rowCount` rows. Ids are unrelated to position, so the rows are spread over France. */
export function samplePlaceWeather(
  database: Database,
  rowCount: number,
): Promise<PlaceWeatherTable[]> {
  return database
    .selectFrom('placeWeather')
    .selectAll()
    .orderBy('placeId')
    .limit(rowCount)
    .execute();
}

export async function savePlaceWeather(
  database: Database,
  rows: readonly PlaceWeatherTable[],
): Promise<void> {
  // An existing row gets its copied columns from the trigger on `places`.
  await sql`
    INSERT INTO place_weather
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS batch (
      "placeId" uuid, "placePopularity" integer, "firstDay" integer, "lastDay" integer,
      "datedKeys" integer[], "typicalKeys" smallint[], "suitableMonths" smallint[],
      "datedCodes" smallint[], "typicalCodes" smallint[],
      "placeCategory" text, "placeLat" float8, "placeLon" float8
    )
    ON CONFLICT (place_id) DO UPDATE SET
      first_day = excluded.first_day, last_day = excluded.last_day,
      dated_keys = excluded.dated_keys, typical_keys = excluded.typical_keys,
      dated_codes = excluded.dated_codes, typical_codes = excluded.typical_codes,
      suitable_months = excluded.suitable_months
    WHERE place_weather IS DISTINCT FROM excluded
  `.execute(database);
  await flushPendingList(database, 'place_weather_keys_index');
}

/** The planner chooses between the primary key and the key index by the frequency of a key. */
export async function analyzePlaceWeather(database: Database): Promise<void> {
  await sql`ANALYZE place_weather`.execute(database);
}
