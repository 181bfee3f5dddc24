import {
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
} from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildUnblockedCondition } from '../blocks/blocks.repository';
import { buildReplyCountColumn } from '../replies/replies.repository';
import { buildContributionColumns, type ContributionColumns } from '../votes/votes.repository';
import type { ReviewsTable } from './reviews.tables';

export type ReviewRow = Selectable<ReviewsTable> & ContributionColumns & { replyCount: number };
type ReviewSelection = SelectQueryBuilder<Tables, 'reviews' | 'places', ReviewRow>;

export const REVIEW_ORDER_COLUMNS = ['reviews.createdAt', 'reviews.id'] as const;

/** Selects reviews, whatever their status and that of their place. */
export function selectReviews(database: Database, viewerId?: string): ReviewSelection {
  return database
    .selectFrom('reviews')
    .innerJoin('places', 'places.id', 'reviews.placeId')
    .selectAll('reviews')
    .select(buildContributionColumns('review', viewerId))
    .select(buildReplyCountColumn(viewerId));
}

export function selectPublicReviews(database: Database, viewerId?: string): ReviewSelection {
  return selectReviews(database, viewerId)
    .where('reviews.status', '=', 'visible')
    .where(buildUnblockedCondition('reviews.userId', viewerId))
    .where('places.status', '=', 'published');
}

export function findReview(database: Database, id: string): Promise<ReviewRow | undefined> {
  return selectReviews(database).where('reviews.id', '=', id).executeTakeFirst();
}

export function findPublicReview(
  database: Database,
  id: string,
  viewerId?: string,
): Promise<ReviewRow | undefined> {
  return selectPublicReviews(database, viewerId).where('reviews.id', '=', id).executeTakeFirst();
}

/** Lists the public reviews of `placeId`, newest first. */
export function listReviewsOfPlace(
  database: Database,
  placeId: string,
  range: CreationRange,
  viewerId?: string,
): Promise<ReviewRow[]> {
  const selection = selectPublicReviews(database, viewerId).where('reviews.placeId', '=', placeId);
  return applyCreationRange(selection, REVIEW_ORDER_COLUMNS, range).execute();
}

/** Lists the reviews by `userId`, hidden ones included, newest first. */
export function listReviewsOfUser(
  database: Database,
  { userId, placeId }: { userId: string; placeId?: string },
  range: CreationRange,
): Promise<ReviewRow[]> {
  let selection = selectReviews(database, userId).where('reviews.userId', '=', userId);
  if (placeId) selection = selection.where('reviews.placeId', '=', placeId);
  return applyCreationRange(selection, REVIEW_ORDER_COLUMNS, range).execute();
}

/** Does nothing when `values.id` exists, or when the user has already reviewed the place. */
export async function insertReview(
  database: Database,
  values: Insertable<ReviewsTable>,
): Promise<void> {
  await database
    .insertInto('reviews')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateReview(
  database: Database,
  id: string,
  changes: Updateable<ReviewsTable>,
): Promise<void> {
  await database.updateTable('reviews').set(changes).where('id', '=', id).execute();
}

/** Deletes the reviews that match `filter`, and returns the ids of their places. */
export async function deleteReviews(
  database: Database,
  filter: { id: string } | { userId: string },
): Promise<string[]> {
  const rows = await database
    .deleteFrom('reviews')
    .where((builder) => builder.and(filter))
    .returning('placeId')
    .execute();
  return rows.map(({ placeId }) => placeId);
}

/** An author has one review per place, so their other reviews stay on the withdrawn places. */
export async function redirectReviews(database: Database): Promise<void> {
  await sql`
    UPDATE reviews SET place_id = moved.place_id
    FROM (
      SELECT DISTINCT ON (place_redirects.place_id, user_id) id, place_redirects.place_id
      FROM reviews AS merged JOIN place_redirects ON merged.place_id = old_place_id
      WHERE NOT EXISTS (
        SELECT FROM reviews WHERE place_id = place_redirects.place_id AND user_id = merged.user_id
      )
      ORDER BY place_redirects.place_id, user_id, created_at DESC
    ) AS moved
    WHERE reviews.id = moved.id
  `.execute(database);
}
