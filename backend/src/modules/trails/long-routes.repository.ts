import type { LongRoute } from '@vadrouille/domain/trails/trail';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { TrailStage } from '../places/places.tables';

type RouteHike = TrailStage & LongRoute['stages'][number];

/** Lists the published hikes of the long route of `placeId`, in walking order. */
export async function listRouteHikes(database: Database, placeId: string): Promise<RouteHike[]> {
  const { rows } = await sql<Omit<RouteHike, keyof TrailStage> & { trailStage: TrailStage }>`
    SELECT id AS place_id, name, trail_stage, trail -> 'distanceKm' AS distance_km FROM places
    WHERE trail_stage IS NOT NULL AND trail IS NOT NULL AND status = 'published'
      AND category = 'trail' AND trail_stage ->> 'routeKey' =
        (SELECT trail_stage ->> 'routeKey' FROM places WHERE id = ${placeId})
    ORDER BY trail_stage -> 'stageIndex'
  `.execute(database);
  return rows.map(({ trailStage, ...hike }) => ({ ...hike, ...trailStage }));
}
