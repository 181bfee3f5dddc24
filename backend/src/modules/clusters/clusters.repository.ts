import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { UNKNOWN_WEATHER_SCORE } from '@vadrouille/domain/map/point-group';
import type { PointSource } from '@vadrouille/domain/map/point-tree';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { buildPlaceCondition, type PlaceCriteria } from '../places/place-conditions.repository';
import { buildStoredScore } from '../weather/weather-search.repository';
import { decodePoints } from './decode-points';

type PinRow = Pick<PlaceSummary, 'id' | 'name' | 'category'>;

function buildPositionCondition(positions: Coordinates[]): RawBuilder<SqlBool> {
  const [lats, lons] = [positions.map(({ lat }) => lat), positions.map(({ lon }) => lon)];
  return sql`(lat, lon) IN (SELECT * FROM unnest(${lats}::float8[], ${lons}::float8[]))`;
}

/** Reads every match, or those at `positions`. One binary value avoids an object for each row. */
export async function readPoints(
  database: Database,
  criteria: PlaceCriteria,
  { weatherDate, positions }: { weatherDate?: string; positions?: Coordinates[] },
): Promise<PointSource> {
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
    WHERE ${buildPlaceCondition(criteria)}
      AND ${positions ? buildPositionCondition(positions) : sql`TRUE`}`.execute(database);
  return decodePoints(rows[0]?.records ?? Buffer.alloc(0));
}

export async function listPins(database: Database, placeIds: string[]): Promise<PinRow[]> {
  if (placeIds.length === 0) return [];
  const selection = sql<PinRow>`
    SELECT id, name, category FROM places
    WHERE id = ANY(${placeIds}) AND ${buildPlaceCondition({})}`;
  return (await prepareStatement(selection).execute(database)).rows;
}
