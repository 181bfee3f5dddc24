import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { UNKNOWN_WEATHER_SCORE } from '@vadrouille/domain/map/point-group';
import type { PointSource } from '@vadrouille/domain/map/point-tree';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import {
  ALL_PLACES,
  buildPlaceCondition,
  type PlaceCriteria,
} from '../places/place-conditions.sql';
import { buildStoredScore } from '../places/place-weather.sql';
import { decodePoints } from './decode-points';

/** The driver decodes a row without yielding, so a large value is split into rows of this size. */
const CHUNK_BYTES = sql.lit(65_536);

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
  const aggregation = sql`
    SELECT string_agg(
      float8send(lon) || float8send(lat)
        || int2send(coalesce(${weatherScore}, ${sql.lit(UNKNOWN_WEATHER_SCORE)})::smallint)
        || uuid_send(id),
      ''
    ) AS records
    FROM places LEFT JOIN place_weather ON place_id = id
    WHERE ${buildPlaceCondition(criteria)}
      AND ${positions ? buildPositionCondition(positions) : sql`TRUE`}`;
  const { rows } = await sql<{ chunk: Buffer }>`
    SELECT substr(records, generate_series(1, length(records), ${CHUNK_BYTES}), ${CHUNK_BYTES}) AS chunk
    FROM (${aggregation}) AS aggregation`.execute(database);
  return decodePoints(Buffer.concat(rows.map(({ chunk }) => chunk)));
}

export async function listPins(database: Database, placeIds: string[]): Promise<PinRow[]> {
  if (placeIds.length === 0) return [];
  const selection = sql<PinRow>`
    SELECT id, name, category FROM places
    WHERE id = ANY(${placeIds}) AND ${buildPlaceCondition(ALL_PLACES)}`;
  return (await prepareStatement(selection).execute(database)).rows;
}
