import type { Generated } from 'kysely';

import type { VoteTargetColumns } from '../contributions/votes.tables';

export interface ReviewsTable extends VoteTargetColumns {
  placeId: string;
  userId: string;
  rating: number;
  text: Generated<string>;
  /** YYYY-MM. */
  visitMonth: string | null;
  editedAt: Date | null;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    reviews: ReviewsTable;
  }
}
