import { TRAIL_PLACE_MAX_COUNT, TRAIL_PLACE_RADIUS_M } from '@vadrouille/domain/trails/limits';
import type { Track } from '@vadrouille/domain/trails/track';
import { TRAIL_LAKE_RADIUS_M } from '@vadrouille/domain/trails/trail-highlights';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { buildPlaceCondition } from '../places/place-conditions.sql';
import { selectWithWeather } from '../places/place-weather.sql';
import { type PlaceSummaryRow, SUMMARY_COLUMNS } from '../places/places.sql';
import { TRAIL_RULES_VERSION, type TrailWrite } from './trails.tables';

export async function upsertTrails(
  database: Database,
  writes: readonly TrailWrite[],
): Promise<void> {
  const lines = writes.map(({ line }) => ({ type: 'MultiLineString', coordinates: line }));
  await sql`
    WITH batch (place_id, track_hash, track_data, latest_model_id, line) AS (
      SELECT * FROM unnest(
        ${writes.map(({ placeId }) => placeId)}::uuid[],
        ${writes.map(({ trackHash }) => trackHash)}::text[],
        ${writes.map(({ trackData }) => trackData)}::bytea[],
        ${writes.map(({ latestModelId }) => latestModelId)}::integer[],
        ${lines}::text[]
      )
    )
    INSERT INTO trails (rules_version, place_id, track_hash, track_data, latest_model_id, line)
    SELECT ${TRAIL_RULES_VERSION}, place_id, track_hash, track_data, latest_model_id,
      ST_GeomFromGeoJSON(line)
    FROM batch
    ON CONFLICT (place_id) DO UPDATE SET matched_graph_id = NULL,
      rules_version = excluded.rules_version,
      (track_hash, track_data, latest_model_id, line) =
      (excluded.track_hash, excluded.track_data, excluded.latest_model_id, excluded.line)
  `.execute(database);
}

/** It does not test whether the place is published. */
export async function findTrackData(
  database: Database,
  placeId: string,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('trails')
    .select('trackData')
    .where('placeId', '=', placeId)
    .executeTakeFirst();
  return row?.trackData;
}

/** Lists the most popular places, other than hikes, that are close to a hike or to a track. */
export async function listPlacesNearTrack(
  database: Database,
  source: { placeId: string } | { track: Track },
  today: string,
): Promise<PlaceSummaryRow[]> {
  const lineSelection =
    'placeId' in source
      ? sql`SELECT line FROM trails WHERE place_id = ${source.placeId}`
      : // OFFSET 0 keeps the planner from parsing the line again for each place.
        sql`SELECT ST_GeomFromGeoJSON(${{ type: 'MultiLineString', coordinates: source.track }}::text)::geography AS line OFFSET 0`;
  const selection = sql<PlaceSummaryRow>`
    SELECT ${SUMMARY_COLUMNS} FROM (${lineSelection}) AS track
    JOIN places ON ST_DWithin(location, line, ${sql.lit(TRAIL_LAKE_RADIUS_M)}, false)
      AND (category = 'lake' OR ST_DWithin(location, line, ${sql.lit(TRAIL_PLACE_RADIUS_M)}, false))
    WHERE ${buildPlaceCondition({ includeUnlisted: true })} AND category <> 'trail'
    ORDER BY popularity + 0 DESC, id LIMIT ${sql.lit(TRAIL_PLACE_MAX_COUNT)}`;
  return (await prepareStatement(selectWithWeather(selection, today)).execute(database)).rows;
}

export async function deleteTrailRows(
  database: Database,
  placeIds: readonly string[],
): Promise<void> {
  await sql`DELETE FROM trails WHERE place_id = ANY(${placeIds})`.execute(database);
}
