import type { UserReport } from '@vadrouille/domain/moderation/user-report';
import { type Insertable, type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildAuthorColumn } from '../users/users.sql';
import type { UserReportsTable } from './moderation.tables';

export type UserReportRow = Selectable<UserReportsTable> &
  Pick<UserReport, 'author' | 'reportedUser' | 'isReportedUserSuspended'>;

function selectUserReports(
  database: Database,
): SelectQueryBuilder<Tables, 'userReports', UserReportRow> {
  return database
    .selectFrom('userReports')
    .selectAll()
    .select([
      buildAuthorColumn('userReports.userId'),
      buildAuthorColumn('userReports.reportedUserId').rawBuilder.$notNull().as('reportedUser'),
      sql<boolean>`(
        SELECT suspension_reason IS NOT NULL FROM users WHERE users.id = reported_user_id
      )`.as('isReportedUserSuspended'),
    ]);
}

export function findUserReport(database: Database, id: string): Promise<UserReportRow | undefined> {
  return selectUserReports(database).where('id', '=', id).executeTakeFirst();
}

export function listOpenUserReports(
  database: Database,
  range: CreationRange,
): Promise<UserReportRow[]> {
  const selection = selectUserReports(database).where('status', '=', 'open');
  return applyCreationRange(selection, ['createdAt', 'id'], range, 'asc').execute();
}

/** Does nothing when `report.id` exists, or when its author has an open report on the same user. */
export async function insertUserReport(
  database: Database,
  report: Insertable<UserReportsTable>,
): Promise<void> {
  await database
    .insertInto('userReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns false when no open report matches `filter`. */
export async function closeUserReports(
  database: Database,
  filter: { id: string } | { reportedUserId: string },
  status: UserReport['status'],
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('userReports')
    .set({ status })
    .where((builder) => builder.and(filter))
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
