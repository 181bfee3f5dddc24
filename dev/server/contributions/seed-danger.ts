import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { createDanger } from '@vadrouille/backend/modules/dangers/danger-creation.service';
import { listPlaceDangers } from '@vadrouille/backend/modules/dangers/dangers.service';
import { getTrail } from '@vadrouille/backend/modules/trails/trails.service';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { getTrackSegments } from '@vadrouille/domain/trails/trail';
import { HOUR_MS } from '@vadrouille/domain/units/durations';

import { TEST_LOGINS } from '../test-logins';

const SAMPLE_AGE_MS = 2 * HOUR_MS;

/** Reports a rockfall on the most popular hike, unless that hike has an active danger. */
export async function seedDanger(dependencies: ServerDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const ids = await database
    .selectFrom('trails')
    .innerJoin('places', 'places.id', 'trails.placeId')
    .innerJoin('users', (join) => join.on('users.email', '=', TEST_LOGINS[0].email))
    .select(['trails.placeId', 'users.id as userId'])
    .where('places.status', '=', 'published')
    .where('places.category', '=', 'trail')
    .orderBy('places.popularity', 'desc')
    .orderBy('places.id')
    .limit(1)
    .executeTakeFirst();
  if (!ids) return;
  const { placeId, userId } = ids;
  if ((await listPlaceDangers(dependencies, placeId, { limit: 1 })).items.length > 0) return;
  const points = getTrackSegments((await getTrail(dependencies, placeId)).track).flat();
  const point = points[Math.floor(points.length / 3)];
  if (!point) return;
  await createDanger(dependencies, userId, {
    ...getCoordinates(point),
    placeId,
    type: 'rockfall',
    note: 'Exemple\u00A0: des blocs sont tombés sur le sentier. Passage possible avec prudence.',
    observedAt: new Date(clock.getNow().getTime() - SAMPLE_AGE_MS).toISOString(),
  });
}
