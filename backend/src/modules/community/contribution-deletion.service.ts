import type { Database } from '../../infrastructure/database/database';
import { deletePhotos } from '../photos/photo-deletion.service';
import { listPhotoIds } from '../photos/photos.repository';
import { refreshPlaceStatistics } from '../places/place-statistics.service';
import { deleteReviews } from '../reviews/reviews.repository';
import { lockUnpublishedSubmissions } from '../submissions/submissions.repository';
import { deleteSubmissions } from '../submissions/submissions.service';

/**
 * Deletes the reviews, photos and unpublished submissions of `userId`. Deleting the user then
 * removes their votes, and leaves their published places without an author.
 */
export async function deleteUserContributions(
  transaction: Database,
  userId: string,
): Promise<void> {
  const reviewedPlaceIds = await deleteReviews(transaction, { userId });
  await deletePhotos(transaction, await listPhotoIds(transaction, userId));
  await refreshPlaceStatistics(transaction, reviewedPlaceIds);
  const submissions = await lockUnpublishedSubmissions(transaction, userId);
  await deleteSubmissions(
    transaction,
    submissions.map(({ id }) => id),
  );
}
