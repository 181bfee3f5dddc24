import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { FINE_RESOLUTION_M } from '../../modules/elevation/elevation-sampler';
import { TRAIL_RULES_VERSION, type TrailInput } from '../../modules/trails/trails.tables';

/** Lists the trails of imported places whose sources no longer have a track. */
export async function listOrphanedTrailIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ placeId: string }>`
    SELECT place_id FROM trails JOIN imported_places USING (place_id)
    WHERE imported_places.track_hash IS NULL
  `.execute(database);
  return rows.map(({ placeId }) => placeId);
}

/** Withdrawn places are left out. Neighbouring trails are consecutive, so that they share cached elevation blocks. */
export async function listOutdatedTrailIds(
  database: Database,
  { includeUnchanged }: { includeUnchanged: boolean },
): Promise<string[]> {
  const { rows } = await sql<{ placeId: string }>`
    SELECT place_id FROM (
      SELECT place_id FROM imported_places LEFT JOIN trails USING (place_id)
      WHERE imported_places.track_hash IS DISTINCT FROM trails.track_hash
      UNION
      SELECT place_id FROM trails
      WHERE ${includeUnchanged} OR rules_version < ${TRAIL_RULES_VERSION} OR EXISTS (
        SELECT FROM elevation_models
        WHERE id > latest_model_id AND resolution_m <= ${FINE_RESOLUTION_M}
          AND line::geometry && ST_MakeEnvelope(bbox[1], bbox[2], bbox[3], bbox[4], 4326)
      )
    ) AS outdated LEFT JOIN imported_places USING (place_id)
    WHERE status_before_withdrawal IS NULL
    ORDER BY (SELECT ST_GeoHash(location) FROM places WHERE id = place_id)
  `.execute(database);
  return rows.map(({ placeId }) => placeId);
}

/** Returns the source's track of each place, or else its stored one, as for a submission. */
export async function listTrailInputs(
  database: Database,
  placeIds: readonly string[],
): Promise<TrailInput[]> {
  const { rows } = await sql<TrailInput>`
    SELECT id AS place_id, input.* FROM unnest(${placeIds}::uuid[]) AS id, LATERAL (
      SELECT track_hash, track_data FROM source_records
      WHERE track_hash = (SELECT track_hash FROM imported_places WHERE place_id = id)
      UNION ALL
      SELECT track_hash, track_data FROM trails WHERE place_id = id
      LIMIT 1
    ) AS input
  `.execute(database);
  return rows;
}
