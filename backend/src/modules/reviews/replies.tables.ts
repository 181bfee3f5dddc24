import type { VoteTargetColumns } from '../contributions/votes.tables';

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
  }
}
