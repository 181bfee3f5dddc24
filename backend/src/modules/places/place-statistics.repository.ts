import type { CommunityActivity } from '@vadrouille/domain/reviews/community-score';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { lockPlaces } from './place-editing.repository';

interface PlaceActivity extends CommunityActivity {
  id: string;
  notability: number;
  coverPhotoId: string | null;
}

/** Locks the places, then totals their visible reviews and photos. */
export async function lockPlaceActivities(
  transaction: Database,
  placeIds: readonly string[],
): Promise<PlaceActivity[]> {
  // The totals need a snapshot taken after the lock, so they are a statement of their own.
  await lockPlaces(transaction, placeIds);
  // SKIP LOCKED omits a photo whose deletion waits for this place, which would deadlock.
  const { rows } = await sql<PlaceActivity>`
    SELECT id, notability, ratings.*,
      (SELECT count(DISTINCT user_id) FROM photos WHERE place_id = places.id AND status = 'visible')
        AS photographer_count,
      (SELECT id FROM photos WHERE place_id = places.id AND status = 'visible'
        ORDER BY credit IS NULL, created_at, id LIMIT 1 FOR KEY SHARE SKIP LOCKED) AS cover_photo_id
    FROM places, LATERAL (
      SELECT count(*) AS rating_count, coalesce(sum(rating), 0) AS rating_sum
      FROM reviews WHERE place_id = places.id AND status = 'visible'
    ) AS ratings
    WHERE id = ANY(${placeIds})
  `.execute(transaction);
  return rows;
}

/** Lists the places whose cover has moved to another place, or that have a photo and no cover. */
export async function listOutdatedCoverPlaceIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT places.id FROM places JOIN photos ON photos.id = cover_photo_id
    WHERE photos.place_id <> places.id
    UNION
    SELECT places.id FROM places JOIN photos ON photos.place_id = places.id
    WHERE cover_photo_id IS NULL AND source = 'catalogue' AND photos.status = 'visible'
  `.execute(database);
  return rows.map(({ id }) => id);
}
