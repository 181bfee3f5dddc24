import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { executeContentWrite } from '../places/place-statistics.service';
import { type PhotoRow, selectPhotos } from './photos.sql';

/** Lists the photos that the author of each submission has on it, oldest first. */
export function listSubmissionPhotos(
  database: Database,
  placeIds: readonly string[],
): Promise<PhotoRow[]> {
  return selectPhotos(database)
    .innerJoin('submissions', 'submissions.placeId', 'places.id')
    .whereRef('submissions.userId', '=', 'photos.userId')
    .where('places.id', '=', sql<string>`ANY(${placeIds})`)
    .orderBy('photos.createdAt')
    .orderBy('photos.id')
    .execute();
}

/**
 * Moves to `placeId` those of `photoIds` that `userId` uploaded and that are unattached or on a
 * rejected submission of theirs that was never published. Returns their number.
 */
export async function attachPhotos(
  transaction: Database,
  { placeId, userId, photoIds }: { placeId: string; userId: string; photoIds: readonly string[] },
): Promise<number> {
  // Galleries sort by creation time, so the offset keeps the order of photoIds.
  const update = sql<{ placeId: string }>`
    UPDATE photos SET place_id = ${placeId},
      created_at = (SELECT created_at FROM places WHERE id = ${placeId})
        + array_position(${photoIds}::uuid[], id) * interval '1 millisecond'
    WHERE id = ANY(${photoIds}) AND user_id = ${userId} AND status = 'visible' AND purpose IS NULL
      AND (place_id IS NULL OR place_id IN (
        SELECT id FROM submissions JOIN places ON id = submissions.place_id
        WHERE submissions.user_id = ${userId} AND places.status = 'rejected' AND published_at IS NULL
      ))
    RETURNING place_id`;
  const execute = async (): Promise<{ placeId: string }[]> =>
    (await update.execute(transaction)).rows;
  return (await executeContentWrite(transaction, { execute })).length;
}
