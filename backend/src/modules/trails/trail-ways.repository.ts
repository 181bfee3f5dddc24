import type { Track } from '@vadrouille/domain/trails/track';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

export interface MatchInput {
  placeId: string;
  trackData: Buffer;
}

export interface MatchWrite extends MatchInput {
  previousTrackData: Buffer;
  /** Null when no part is matched. */
  unmatchedLine: Track | null;
}

/**
 * Lists the precise trails that meet an extract, or once did, and are not matched to `graphId`.
 * Neighbouring trails are consecutive, so that they share cached graph tiles.
 */
export async function listUnmatchedTrailIds(
  database: Database,
  graphId: string,
  placeId?: string,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM trails JOIN places ON id = place_id
    WHERE matched_graph_id IS DISTINCT FROM ${graphId} AND trail -> 'isApproximate' = 'false'
      ${placeId ? sql`AND id = ${placeId}` : sql``}
      AND (matched_graph_id IS NOT NULL OR EXISTS (
        SELECT FROM osm_extracts
        WHERE line::geometry && ST_MakeEnvelope(min_lon, min_lat, max_lon, max_lat, 4326)
      ))
    ORDER BY ST_GeoHash(location)
  `.execute(database);
  return rows.map(({ id }) => id);
}

export function listMatchInputs(
  database: Database,
  placeIds: readonly string[],
): Promise<MatchInput[]> {
  return database
    .selectFrom('trails')
    .select(['placeId', 'trackData'])
    .where('placeId', 'in', placeIds)
    .execute();
}

/** Skips a trail whose track has changed since it was read. Returns the ids of the others. */
export async function updateMatchedTrails(
  database: Database,
  graphId: string,
  writes: readonly MatchWrite[],
): Promise<string[]> {
  const lines = writes.map(
    ({ unmatchedLine: coordinates }) => coordinates && { type: 'MultiLineString', coordinates },
  );
  const { rows } = await sql<{ id: string }>`
    UPDATE trails SET track_data = new_data, matched_graph_id = ${graphId},
      unmatched_line = ST_GeomFromGeoJSON(new_line)
    FROM unnest(
      ${writes.map(({ placeId }) => placeId)}::uuid[],
      ${writes.map(({ previousTrackData }) => previousTrackData)}::bytea[],
      ${writes.map(({ trackData }) => trackData)}::bytea[],
      ${lines}::text[]
    ) AS batch (id, previous_data, new_data, new_line)
    WHERE place_id = id AND track_data = previous_data
    RETURNING id
  `.execute(database);
  return rows.map(({ id }) => id);
}
