import type { LongRoute } from '@vadrouille/domain/trails/trail';

import type { Database } from '../../infrastructure/database/database';
import { listRouteHikes } from './long-routes.repository';

/** Returns the long route of which `placeId` is a stage or the whole. */
export async function findLongRoute(
  database: Database,
  placeId: string,
): Promise<LongRoute | undefined> {
  const hikes = await listRouteHikes(database, placeId);
  if (!hikes[0] || hikes.length < 2) return undefined;
  const stages = hikes
    .filter(({ stageIndex }) => stageIndex !== null)
    .map((hike) => ({
      placeId: hike.placeId,
      name: hike.name,
      stageNumber: hike.stageNumber,
      distanceKm: hike.distanceKm,
    }));
  const index = stages.findIndex((stage) => stage.placeId === placeId);
  return {
    name: hikes[0].routeName,
    placeId: hikes.find(({ stageIndex }) => stageIndex === null)?.placeId ?? null,
    stages,
    previous: stages[index - 1] ?? null,
    next: (index >= 0 && stages[index + 1]) || null,
  };
}
