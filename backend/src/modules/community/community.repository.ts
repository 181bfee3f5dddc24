import type { Author } from '@vadrouille/domain/contributions/author';

import type { CreationRange } from '../../http/pagination';
import { applyCreationRange } from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import {
  PHOTO_ORDER_COLUMNS,
  type PhotoRow,
  selectPublicPhotos,
} from '../photos/photos.repository';
import type { PlaceSummaryRow } from '../places/places.repository';
import {
  REVIEW_ORDER_COLUMNS,
  type ReviewRow,
  selectPublicReviews,
} from '../reviews/reviews.repository';
import { buildAuthorColumn } from '../votes/votes.repository';

export type NewPlaceRow = PlaceSummaryRow & { author: Author | null; publishedAt: Date };

/** Lists the public photos by explorers other than `viewerId`, newest first. */
export function listRecentPhotos(
  database: Database,
  range: CreationRange,
  viewerId?: string,
): Promise<PhotoRow[]> {
  const selection = selectPublicPhotos(database, viewerId)
    .where('photos.userId', 'is not', null)
    .where('photos.userId', 'is distinct from', viewerId ?? null);
  return applyCreationRange(selection, PHOTO_ORDER_COLUMNS, range).execute();
}

/** Lists the public reviews with a text by explorers other than `viewerId`, newest first. */
export function listRecentReviews(
  database: Database,
  range: CreationRange,
  viewerId?: string,
): Promise<ReviewRow[]> {
  const selection = selectPublicReviews(database, viewerId)
    .where('reviews.text', '<>', '')
    .where('reviews.userId', 'is distinct from', viewerId ?? null);
  return applyCreationRange(selection, REVIEW_ORDER_COLUMNS, range).execute();
}

export function listPublishedSubmissions(
  database: Database,
  range: CreationRange,
): Promise<NewPlaceRow[]> {
  const selection = database
    .selectFrom('submissions')
    .innerJoin('places', 'places.id', 'submissions.placeId')
    .selectAll('places')
    .select(['publishedAt', buildAuthorColumn('submissions.userId')])
    .where('status', '=', 'published')
    .where('publishedAt', 'is not', null)
    .$narrowType<{ publishedAt: Date }>();
  return applyCreationRange(selection, ['publishedAt', 'placeId'], range).execute();
}
