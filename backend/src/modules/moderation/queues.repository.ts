import type { QueueCounts, SuspendedUser } from '@vadrouille/domain/moderation/queue';
import { type NotNull, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { buildActiveDangerCondition } from '../contributions/contributions.sql';
import {
  IS_PHOTO_PUBLISHED,
  PHOTO_ORDER_COLUMNS,
  type PhotoRow,
  selectUploads,
} from '../photos/photos.sql';
import { REPLY_ORDER_COLUMNS, type ReplyRow, selectReplies } from '../reviews/replies.sql';
import { REVIEW_ORDER_COLUMNS, type ReviewRow, selectReviews } from '../reviews/reviews.sql';

const IS_PENDING_MODERATION = sql`hidden_reason IN ('flags', 'check')`;

/** For reviews or replies joined with their place. */
const AWAITS_DECISION = sql<boolean>`${IS_PENDING_MODERATION} AND places.status = 'published'`;
const PHOTO_AWAITS_DECISION = sql<boolean>`${IS_PENDING_MODERATION} AND ${IS_PHOTO_PUBLISHED}`;

export function listHiddenPhotos(database: Database, range: CreationRange): Promise<PhotoRow[]> {
  const selection = selectUploads(database).where(PHOTO_AWAITS_DECISION);
  return applyCreationRange(selection, PHOTO_ORDER_COLUMNS, range, 'asc').execute();
}

export function listHiddenReviews(database: Database, range: CreationRange): Promise<ReviewRow[]> {
  const selection = selectReviews(database).where(AWAITS_DECISION);
  return applyCreationRange(selection, REVIEW_ORDER_COLUMNS, range, 'asc').execute();
}

export function listHiddenReplies(database: Database, range: CreationRange): Promise<ReplyRow[]> {
  const selection = selectReplies(database).where(AWAITS_DECISION);
  return applyCreationRange(selection, REPLY_ORDER_COLUMNS, range, 'asc').execute();
}

/** Leaves out the content of `moderatorId`, who cannot approve it. */
export function countQueuedItems(
  database: Database,
  now: Date,
  moderatorId: string,
): Promise<QueueCounts> {
  const joinPlace = sql`JOIN places ON places.id = place_id`;
  const isByOther = sql`user_id IS DISTINCT FROM ${moderatorId}`;
  return database
    .selectNoFrom([
      sql<number>`(
        SELECT count(*) FROM submissions ${joinPlace}
        WHERE status = 'pending' AND verdict = 'review' AND ${isByOther}
      )`.as('submissionCount'),
      sql<number>`(
        SELECT count(*) FROM dangers ${joinPlace}
        WHERE ${buildActiveDangerCondition(now)} AND expires_at IS NOT NULL
          AND places.status = 'published' AND ${isByOther}
      )`.as('dangerCount'),
      sql<number>`(
        SELECT count(*) FROM photos LEFT ${joinPlace} WHERE ${PHOTO_AWAITS_DECISION} AND ${isByOther}
      )`.as('photoCount'),
      sql<number>`(
        SELECT count(*) FROM reviews ${joinPlace} WHERE ${AWAITS_DECISION} AND ${isByOther}
      )`.as('reviewCount'),
      sql<number>`(
        SELECT count(*) FROM replies ${joinPlace} WHERE ${AWAITS_DECISION} AND ${isByOther}
      )`.as('replyCount'),
      sql<number>`(SELECT count(*) FROM user_reports WHERE status = 'open')`.as('userReportCount'),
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
