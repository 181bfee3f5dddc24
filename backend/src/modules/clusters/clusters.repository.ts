import { UNKNOWN_WEATHER_SCORE } from '@vadrouille/domain/map/point-group';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { buildPlaceCondition, type PlaceCriteria } from '../places/place-conditions.repository';
import { buildStoredScore } from '../weather/weather-search.repository';

type PinRow = Pick<PlaceSummary, 'id' | 'name' | 'category'>;

/** Reads the input of `decodePointSet`. One binary value avoids creating an object for each row. */
export async function readPointRecords(
  database: Database,
  criteria: PlaceCriteria,
  weatherDate?: string,
): Promise<Buffer> {
  const weatherScore = weatherDate ? buildStoredScore(weatherDate) : sql`NULL`;
  // A subquery would look up each place's weather. The planner removes the join when it is unused.
  const { rows } = await sql<{ records: Buffer | null }>`
    SELECT string_agg(
      float8send(lon) || float8send(lat)
        || int2send(coalesce(${weatherScore}, ${sql.lit(UNKNOWN_WEATHER_SCORE)})::smallint)
        || uuid_send(id),
      ''
    ) AS records
    FROM places LEFT JOIN place_weather ON place_id = id
    WHERE ${buildPlaceCondition(criteria)}`.execute(database);
  return rows[0]?.records ?? Buffer.alloc(0);
}

export async function listPins(database: Database, placeIds: string[]): Promise<PinRow[]> {
  if (placeIds.length === 0) return [];
  const selection = sql<PinRow>`
    SELECT id, name, category FROM places
    WHERE id = ANY(${placeIds}) AND ${buildPlaceCondition({})}`;
  return (await prepareStatement(selection).execute(database)).rows;
}
