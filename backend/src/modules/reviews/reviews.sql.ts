import type { Selectable, SelectQueryBuilder } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildUnblockedCondition } from '../blocks/blocks.sql';
import {
  buildContributionColumns,
  type ContributionColumns,
} from '../contributions/contributions.sql';
import { buildReplyCountColumn } from './replies.sql';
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
