import type { QueueCounts, SuspendedUser } from '@vadrouille/domain/moderation/queue';
import { type NotNull, sql } from 'kysely';

import type { CreationRange } from '../../http/pagination';
import { applyCreationRange } from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { PHOTO_ORDER_COLUMNS, type PhotoRow, selectPhotos } from '../photos/photos.repository';
import { REVIEW_ORDER_COLUMNS, type ReviewRow, selectReviews } from '../reviews/reviews.repository';

/** For photos or reviews joined with their place. */
const AWAITS_DECISION = sql<boolean>`
  hidden_reason IN ('flags', 'check') AND places.status = 'published'`;

export function listHiddenPhotos(database: Database, range: CreationRange): Promise<PhotoRow[]> {
  const selection = selectPhotos(database).where(AWAITS_DECISION);
  return applyCreationRange(selection, PHOTO_ORDER_COLUMNS, range, 'asc').execute();
}

export function listHiddenReviews(database: Database, range: CreationRange): Promise<ReviewRow[]> {
  const selection = selectReviews(database).where(AWAITS_DECISION);
  return applyCreationRange(selection, REVIEW_ORDER_COLUMNS, range, 'asc').execute();
}

export function countQueuedItems(database: Database): Promise<QueueCounts> {
  const joinPlace = sql`JOIN places ON places.id = place_id`;
  return database
    .selectNoFrom([
      sql<number>`(
        SELECT count(*) FROM submissions ${joinPlace} WHERE status = 'pending' AND verdict = 'review'
      )`.as('submissionCount'),
      sql<number>`(
        SELECT count(*) FROM photos ${joinPlace} WHERE ${AWAITS_DECISION}
      )`.as('photoCount'),
      sql<number>`(
        SELECT count(*) FROM reviews ${joinPlace} WHERE ${AWAITS_DECISION}
      )`.as('reviewCount'),
      sql<number>`(SELECT count(*) FROM listing_reports WHERE status = 'open')`.as('reportCount'),
    ])
    .executeTakeFirstOrThrow();
}

export function listSuspendedUserRows(
  database: Database,
  range: CreationRange,
): Promise<(SuspendedUser & { createdAt: Date })[]> {
  const selection = database
    .selectFrom('users')
    .select(['id', 'displayName', 'suspensionReason', 'createdAt'])
    .where('suspensionReason', 'is not', null)
    .$narrowType<{ suspensionReason: NotNull }>();
  return applyCreationRange(selection, ['createdAt', 'id'], range).execute();
}
