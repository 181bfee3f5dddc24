import {
  type AliasedRawBuilder,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  sql,
} from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildUnblockedCondition } from '../blocks/blocks.sql';
import {
  buildContributionColumns,
  type ContributionColumns,
} from '../contributions/contributions.sql';
import type { RepliesTable } from './reviews.tables';

export type ReplyRow = Selectable<RepliesTable> & ContributionColumns;

export const REPLY_ORDER_COLUMNS = ['replies.createdAt', 'replies.id'] as const;

/** An author also reads their own hidden replies. */
export function buildReadableCondition(viewerId?: string): RawBuilder<boolean> {
  return sql`(replies.status = 'visible' OR replies.user_id = ${viewerId ?? null})
    AND ${buildUnblockedCondition('replies.userId', viewerId)}`;
}

/** For a query on `reviews`. */
export function buildReplyCountColumn(viewerId?: string): AliasedRawBuilder<number, 'replyCount'> {
  return sql<number>`(
    SELECT count(*) FROM replies
    WHERE replies.review_id = reviews.id AND ${buildReadableCondition(viewerId)}
  )`.as('replyCount');
}

/** Selects replies, whatever their status and that of their review and place. */
export function selectReplies(
  database: Database,
  viewerId?: string,
): SelectQueryBuilder<Tables, 'replies' | 'places', ReplyRow> {
  return database
    .selectFrom('replies')
    .innerJoin('places', 'places.id', 'replies.placeId')
    .selectAll('replies')
    .select(buildContributionColumns('reply', viewerId));
}
