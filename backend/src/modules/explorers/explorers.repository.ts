import type { PublicProfile } from '@vadrouille/domain/explorers/public-profile';
import { type Expression, type NotNull, type RawBuilder, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { selectPublishedSubmissions } from '../community/community.repository';
import {
  PHOTO_ORDER_COLUMNS,
  type PhotoRow,
  selectPublicPhotos,
} from '../photos/photos.repository';
import {
  REVIEW_ORDER_COLUMNS,
  type ReviewRow,
  selectPublicReviews,
} from '../reviews/reviews.repository';
import { selectPublicWins } from './wins.repository';

/** The content of `authorId`, as `viewerId` may see it. */
export interface AuthorFilter {
  authorId: string;
  viewerId?: string;
}

type ExplorerRow = Pick<PublicProfile, 'id' | 'displayName'> & { createdAt: Date };

/** An account is private until its profile is complete. */
export function findExplorer(database: Database, id: string): Promise<ExplorerRow | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'createdAt'])
    .where('id', '=', id)
    .where('displayName', 'is not', null)
    .where('termsAcceptedAt', 'is not', null)
    .$narrowType<{ displayName: NotNull }>()
    .executeTakeFirst();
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
