import { computeCommunityScore } from '@vadrouille/domain/reviews/community-score';

import type { Database } from '../../infrastructure/database/database';
import { updatePlaces } from './place-editing.repository';
import {
  lockPlaceActivities,
  type PlaceActivity,
  type PlaceStatistics,
} from './place-statistics.repository';

function computeStatistics(activity: PlaceActivity): PlaceStatistics {
  const { id, notability, coverPhotoId, ratingCount, ratingSum } = activity;
  return {
    id,
    ratingAvg: ratingCount > 0 ? ratingSum / ratingCount : null,
    ratingCount,
    communityScore: computeCommunityScore(activity, notability),
    coverPhotoId,
  };
}

/**
 * Recomputes the rating, popularity and cover photo of places. Call it in the transaction that
 * adds, changes, hides or deletes one of their reviews or photos.
 */
export async function refreshPlaceStatistics(
  transaction: Database,
  placeIds: readonly string[],
): Promise<void> {
  if (placeIds.length === 0) return;
  const activities = await lockPlaceActivities(transaction, placeIds);
  await updatePlaces(transaction, activities.map(computeStatistics));
}
