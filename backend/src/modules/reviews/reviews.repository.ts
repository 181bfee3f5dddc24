import type { VoteTarget } from '@vadrouille/domain/votes/vote';
import { type Insertable, sql, type Updateable } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { TARGET_TABLES } from '../contributions/contributions.sql';
import { executeContentWrite } from '../places/place-statistics.service';
import {
  REVIEW_ORDER_COLUMNS,
  type ReviewRow,
  selectPublicReviews,
  selectReviews,
} from './reviews.sql';
import type { ReviewsTable } from './reviews.tables';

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
  transaction: Database,
  values: Insertable<ReviewsTable>,
): Promise<void> {
  const insertion = transaction
    .insertInto('reviews')
    .values(values)
    .onConflict((conflict) => conflict.doNothing());
  await executeContentWrite(transaction, insertion.returning('placeId'));
}

export async function updateReview(
  transaction: Database,
  id: string,
  changes: Updateable<ReviewsTable>,
): Promise<void> {
  const update = transaction.updateTable('reviews').set(changes).where('id', '=', id);
  await executeContentWrite(transaction, update.returning('placeId'));
}

export async function deleteReviews(
  transaction: Database,
  filter: { id: string } | { userId: string },
): Promise<void> {
  const deletion = transaction.deleteFrom('reviews').where((builder) => builder.and(filter));
  await executeContentWrite(transaction, deletion.returning('placeId'));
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

/** Returns the previous text. The caller holds the target's lock. */
export async function replaceText(
  transaction: Database,
  { targetType, targetId }: VoteTarget & { targetType: 'review' | 'reply' },
  text: string,
): Promise<string> {
  const table = TARGET_TABLES[targetType];
  const original = await transaction
    .selectFrom(table)
    .select('text')
    .where('id', '=', targetId)
    .executeTakeFirstOrThrow();
  await transaction.updateTable(table).set({ text }).where('id', '=', targetId).execute();
  return original.text;
}
