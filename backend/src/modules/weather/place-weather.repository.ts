import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { flushPendingList } from '../../infrastructure/search/search-vectors.repository';
import type { PlaceRow } from '../places/places.repository';
import type { PlaceWeatherTable } from './weather.tables';

const BATCH_ROW_COUNT = 400;

export type PlacePosition = Pick<
  PlaceRow,
  'id' | 'category' | 'lat' | 'lon' | 'elevationM' | 'popularity'
>;

/** Without it, a place inserted during a forecast import would keep the data of the previous run. */
export async function acquireRefreshLock(
  transaction: Database,
  mode: 'shared' | 'exclusive',
): Promise<void> {
  const lockFunction =
    mode === 'shared' ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  await sql`SELECT ${lockFunction}(hashtext('place weather'))`.execute(transaction);
}

/** Sorted by popularity, so that rows are stored in the order in which lists read them. */
export function listPlacePositions(
  database: Database,
  placeIds?: readonly string[],
): Promise<PlacePosition[]> {
  const query = database
    .selectFrom('places')
    .select(['id', 'category', 'lat', 'lon', 'elevationM', 'popularity'])
    .orderBy('popularity')
    .orderBy('id');
  return (
    placeIds ? query.where('id', '=', sql<string>`ANY(${placeIds}::uuid[])`) : query
  ).execute();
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

/** Builds each batch of rows while the server writes the previous one. */
export async function savePlaceWeather(
  database: Database,
  places: readonly PlacePosition[],
  buildRow: (place: PlacePosition) => PlaceWeatherTable,
): Promise<void> {
  const serializeBatch = (start: number): string =>
    JSON.stringify(places.slice(start, start + BATCH_ROW_COUNT).map(buildRow));
  let json = serializeBatch(0);
  for (let start = 0; start < places.length; start += BATCH_ROW_COUNT) {
    // An existing row keeps its copied columns, which the trigger may have changed meanwhile.
    const statement = sql`
      INSERT INTO place_weather
      SELECT * FROM json_to_recordset(${json}) AS batch (
        "placeId" uuid, "placePopularity" integer, "firstDay" integer, "lastDay" integer,
        "datedKeys" integer[], "typicalKeys" smallint[], "bestMonths" smallint[],
        "datedCodes" smallint[], "typicalCodes" smallint[],
        "placeCategory" text, "placeLat" float8, "placeLon" float8
      )
      ON CONFLICT (place_id) DO UPDATE SET
        first_day = excluded.first_day, last_day = excluded.last_day,
        dated_keys = excluded.dated_keys, typical_keys = excluded.typical_keys,
        dated_codes = excluded.dated_codes, typical_codes = excluded.typical_codes,
        best_months = excluded.best_months
      WHERE place_weather IS DISTINCT FROM excluded`;
    [, json] = await Promise.all([
      statement.execute(database),
      setImmediate(start + BATCH_ROW_COUNT).then(serializeBatch),
    ]);
  }
  await flushPendingList(database, 'place_weather_keys_index');
}

/** The planner chooses between the popularity index and the key index by the frequency of a key. */
export async function analyzePlaceWeather(database: Database): Promise<void> {
  await sql`ANALYZE place_weather`.execute(database);
}
