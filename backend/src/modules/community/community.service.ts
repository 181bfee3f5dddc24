import type { NewPlace, ReviewQueueItem } from '@vadrouille/domain/community/community';
import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';

import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { SigningDependencies } from '../../infrastructure/images/photo-signature';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { convertPhotoRow } from '../photos/photos.service';
import { convertSummaryRow } from '../places/place-page';
import { convertReviewRow } from '../reviews/reviews.service';
import {
  listPublishedSubmissions,
  listRecentPhotos,
  listRecentReviews,
  type SubmissionFilter,
} from './community.repository';

type Dependencies = SigningDependencies & Pick<ServerDependencies, 'database'>;

export async function listReviewQueue(
  dependencies: Dependencies,
  query: PageQuery,
  viewerId?: string,
): Promise<Page<ReviewQueueItem>> {
  const range = getCreationRange(query);
  const [photoRows, reviewRows] = await Promise.all([
    listRecentPhotos(dependencies.database, range, viewerId),
    listRecentReviews(dependencies.database, range, viewerId),
  ]);
  const rows = [...photoRows, ...reviewRows].sort((left, right) =>
    getCreationKey(left).join() > getCreationKey(right).join() ? -1 : 1,
  );
  return createPage(rows, {
    limit: query.limit,
    getKey: getCreationKey,
    convertRow: (row): ReviewQueueItem =>
      'rating' in row
        ? { targetType: 'review', ...convertReviewRow(row) }
        : { targetType: 'photo', ...convertPhotoRow(dependencies, row) },
  });
}

export async function listNewPlaces(
  { database }: Dependencies,
  query: PageQuery,
  filter: SubmissionFilter,
): Promise<Page<NewPlace>> {
  return createPage(await listPublishedSubmissions(database, getCreationRange(query), filter), {
    limit: query.limit,
    getKey: ({ id, publishedAt }) => getCreationKey({ id, createdAt: publishedAt }),
    convertRow: (row) => ({
      ...convertSummaryRow(row),
      author: row.author,
      publishedAt: row.publishedAt.toISOString(),
    }),
  });
}
