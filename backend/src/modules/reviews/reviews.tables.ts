import type { Generated } from 'kysely';

import type { VoteTargetColumns } from '../contributions/contributions.tables';

export interface ReviewsTable extends VoteTargetColumns {
  placeId: string;
  userId: string;
  rating: number;
  text: Generated<string>;
  /** YYYY-MM. */
  visitMonth: string | null;
  editedAt: Date | null;
}

export interface RepliesTable extends VoteTargetColumns {
  reviewId: string;
  /** The review's place. A foreign key keeps the two equal. */
  placeId: string;
  userId: string;
  text: string;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    replies: RepliesTable;
    reviews: ReviewsTable;
  }
}
