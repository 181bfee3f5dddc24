import type { PublicProfile } from '@vadrouille/domain/explorers/public-profile';
import { type Expression, type RawBuilder, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { PHOTO_ORDER_COLUMNS, type PhotoRow, selectPublicPhotos } from '../photos/photos.sql';
import { REVIEW_ORDER_COLUMNS, type ReviewRow, selectPublicReviews } from '../reviews/reviews.sql';
import { selectPublishedSubmissions } from './community.repository';
import { selectPublicWins } from './wins.repository';

/** The content of `authorId`, as `viewerId` may see it. */
export interface AuthorFilter {
  authorId: string;
  viewerId?: string;
}

function buildRowCount(selection: Expression<unknown>): RawBuilder<number> {
  return sql`(SELECT count(*) FROM ${selection} AS selection)`;
}

export function countPublicContent(
  database: Database,
  authorId: string,
): Promise<Pick<PublicProfile, 'placeCount' | 'photoCount' | 'reviewCount' | 'winCount'>> {
  const places = selectPublishedSubmissions(database).where('submissions.userId', '=', authorId);
  const photos = selectPublicPhotos(database).where('photos.userId', '=', authorId);
  const reviews = selectPublicReviews(database).where('reviews.userId', '=', authorId);
  return database
    .selectNoFrom([
      buildRowCount(places).as('placeCount'),
      buildRowCount(photos).as('photoCount'),
      buildRowCount(reviews).as('reviewCount'),
      buildRowCount(selectPublicWins(database, authorId)).as('winCount'),
    ])
    .executeTakeFirstOrThrow();
}

export function listPublicPhotosOfAuthor(
  database: Database,
  { authorId, viewerId }: AuthorFilter,
  range: CreationRange,
): Promise<PhotoRow[]> {
  const selection = selectPublicPhotos(database, viewerId).where('photos.userId', '=', authorId);
  return applyCreationRange(selection, PHOTO_ORDER_COLUMNS, range).execute();
}

export function listPublicReviewsOfAuthor(
  database: Database,
  { authorId, viewerId }: AuthorFilter,
  range: CreationRange,
): Promise<ReviewRow[]> {
  const selection = selectPublicReviews(database, viewerId).where('reviews.userId', '=', authorId);
  return applyCreationRange(selection, REVIEW_ORDER_COLUMNS, range).execute();
}
