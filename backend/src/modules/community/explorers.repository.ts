import type { PublicProfile } from '@vadrouille/domain/explorers/public-profile';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildUnblockedCondition } from '../blocks/blocks.sql';
import { PHOTO_ORDER_COLUMNS, type PhotoRow, selectPublicPhotos } from '../photos/photos.sql';
import { REVIEW_ORDER_COLUMNS, type ReviewRow, selectPublicReviews } from '../reviews/reviews.sql';
import { selectPublishedSubmissions } from './community.repository';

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

interface WinRow {
  id: string;
  month: string;
  themeFr: string;
  themeEn: string;
  endsAt: Date;
  photoId: string;
}

function selectPublicWins(
  database: Database,
  authorId: string,
  viewerId?: string,
): SelectQueryBuilder<Tables, 'challenges' | 'photos', WinRow> {
  return database
    .selectFrom('challenges')
    .innerJoin('photos', 'photos.id', 'challenges.winnerPhotoId')
    .select(['challenges.id', 'month', 'themeFr', 'themeEn', 'endsAt', 'photos.id as photoId'])
    .where('photos.userId', '=', authorId)
    .where('photos.status', '=', 'visible')
    .where(buildUnblockedCondition('photos.userId', viewerId));
}

export function listPublicWins(
  database: Database,
  authorId: string,
  range: CreationRange,
  viewerId?: string,
): Promise<WinRow[]> {
  const selection = selectPublicWins(database, authorId, viewerId);
  return applyCreationRange(selection, ['endsAt', 'challenges.id'], range).execute();
}
