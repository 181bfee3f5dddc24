import { computeCommunityScore } from '@vadrouille/domain/reviews/community-score';

import type { Database } from '../../infrastructure/database/database';
import { deferUntilCommit } from '../../infrastructure/database/transaction';
import { writePlaceBatches } from './place-batches.service';
import { updatePlaces } from './place-editing.repository';
import { listOutdatedCoverPlaceIds, lockPlaceActivities } from './place-statistics.repository';

/** Locks places, and recomputes their rating, popularity and cover photo. */
export async function refreshPlaceStatistics(
  transaction: Database,
  placeIds: readonly string[],
): Promise<void> {
  const activities = await lockPlaceActivities(transaction, placeIds);
  const rows = activities.map((activity) => {
    const { id, notability, coverPhotoId, ratingCount, ratingSum } = activity;
    const ratingAvg = ratingCount > 0 ? ratingSum / ratingCount : null;
    const communityScore = computeCommunityScore(activity, notability);
    return { id, ratingAvg, ratingCount, communityScore, coverPhotoId };
  });
  await updatePlaces(transaction, rows);
}

/**
 * Executes a statement that writes reviews or photos. The statistics of the places that it returns
 * are recomputed before `transaction` commits, so those places are its last locks.
 */
export async function executeContentWrite<
  Row extends { placeId: string | null; previousPlaceId?: string | null },
>(transaction: Database, statement: { execute(): Promise<Row[]> }): Promise<Row[]> {
  const rows = await statement.execute();
  const placeIds = rows.flatMap((row) => [row.placeId ?? [], row.previousPlaceId ?? []].flat());
  if (placeIds.length > 0) deferUntilCommit(transaction, refreshPlaceStatistics, placeIds);
  return rows;
}

/** Completes a bulk write of imported photos, also one that was interrupted. */
export async function refreshOutdatedCovers(database: Database): Promise<void> {
  const placeIds = await listOutdatedCoverPlaceIds(database);
  await writePlaceBatches(database, placeIds, refreshPlaceStatistics);
}
