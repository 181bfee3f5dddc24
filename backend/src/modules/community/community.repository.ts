import type { Author } from '@vadrouille/domain/contributions/author';
import type { SelectQueryBuilder } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildUnblockedCondition } from '../blocks/blocks.sql';
import { PHOTO_ORDER_COLUMNS, type PhotoRow, selectPublicPhotos } from '../photos/photos.sql';
import type { PlaceSummaryRow } from '../places/places.sql';
import { REVIEW_ORDER_COLUMNS, type ReviewRow, selectPublicReviews } from '../reviews/reviews.sql';
import { buildAuthorColumn } from '../users/users.sql';

type NewPlaceRow = PlaceSummaryRow & { author: Author | null; publishedAt: Date };

export interface SubmissionFilter {
  authorId?: string;
  viewerId?: string;
}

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

export function selectPublishedSubmissions(
  database: Database,
  viewerId?: string,
): SelectQueryBuilder<Tables, 'submissions' | 'places', NewPlaceRow> {
  return database
    .selectFrom('submissions')
    .innerJoin('places', 'places.id', 'submissions.placeId')
    .selectAll('places')
    .select(['publishedAt', buildAuthorColumn('submissions.userId')])
    .where('status', '=', 'published')
    .where('publishedAt', 'is not', null)
    .where(buildUnblockedCondition('submissions.userId', viewerId))
    .$narrowType<{ publishedAt: Date }>();
}

export function listPublishedSubmissions(
  database: Database,
  range: CreationRange,
  { authorId, viewerId }: SubmissionFilter,
): Promise<NewPlaceRow[]> {
  let selection = selectPublishedSubmissions(database, viewerId);
  if (authorId) selection = selection.where('submissions.userId', '=', authorId);
  return applyCreationRange(selection, ['publishedAt', 'placeId'], range).execute();
}
