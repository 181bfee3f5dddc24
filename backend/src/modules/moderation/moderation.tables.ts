import type { ListingProblem, ListingReport } from '@vadrouille/domain/moderation/listing-report';
import type { UserProblem } from '@vadrouille/domain/moderation/user-report';
import type { Generated } from 'kysely';

export interface ListingReportsTable {
  id: string;
  placeId: string;
  userId: string;
  problem: ListingProblem;
  note: string;
  status: Generated<ListingReport['status']>;
  createdAt: Generated<Date>;
}

export interface UserReportsTable extends Omit<ListingReportsTable, 'placeId' | 'problem'> {
  reportedUserId: string;
  problem: UserProblem;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    listingReports: ListingReportsTable;
    userReports: UserReportsTable;
  }
}
