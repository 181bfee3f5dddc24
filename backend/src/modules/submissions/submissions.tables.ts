import type { CheckReason, CheckVerdict } from '@vadrouille/domain/contributions/check-reason';
import type { Generated } from 'kysely';

/** The author and the automatic check of a community place. Its status is `places.status`. */
interface SubmissionsTable {
  placeId: string;
  /** Null once the author has deleted their account. */
  userId: string | null;
  /** Null until the check has run. */
  verdict: CheckVerdict | null;
  reasons: Generated<CheckReason[]>;
  checkedAt: Date | null;
  publishedAt: Date | null;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    submissions: SubmissionsTable;
  }
}
