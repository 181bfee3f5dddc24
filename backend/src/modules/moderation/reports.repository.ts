import type { ListingReport } from '@vadrouille/domain/moderation/listing-report';
import type { UserReport } from '@vadrouille/domain/moderation/user-report';
import { type Insertable, type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { FOLLOW_REDIRECTS } from '../places/places.sql';
import { buildAuthorColumn } from '../users/users.sql';
import type { ListingReportsTable, UserReportsTable } from './moderation.tables';

export type ListingReportRow = Selectable<ListingReportsTable> &
  Pick<ListingReport, 'place' | 'author'>;

function selectListingReports(
  database: Database,
): SelectQueryBuilder<Tables, 'listingReports', ListingReportRow> {
  const place = sql<ListingReport['place']>`(
    SELECT to_json(place)
    FROM (
      SELECT id, name, category, commune, is_commune_approximate AS "isCommuneApproximate", status
      FROM places WHERE id = place_id
    ) AS place
  )`;
  return database
    .selectFrom('listingReports')
    .selectAll()
    .select([place.as('place'), buildAuthorColumn('listingReports.userId')]);
}

export function findListingReport(
  database: Database,
  id: string,
): Promise<ListingReportRow | undefined> {
  return selectListingReports(database).where('id', '=', id).executeTakeFirst();
}

export function listOpenListingReports(
  database: Database,
  range: CreationRange,
): Promise<ListingReportRow[]> {
  const selection = selectListingReports(database).where('status', '=', 'open');
  return applyCreationRange(selection, ['createdAt', 'id'], range, 'asc').execute();
}

/** Does nothing when `report.id` exists. */
export async function insertListingReport(
  database: Database,
  report: Insertable<ListingReportsTable>,
): Promise<void> {
  await database
    .insertInto('listingReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function redirectListingReports(database: Database): Promise<void> {
  await sql`UPDATE listing_reports ${FOLLOW_REDIRECTS}`.execute(database);
}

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
export async function closeReports(
  database: Database,
  table: 'listingReports' | 'userReports',
  filter: { id: string } | { reportedUserId: string },
  status: UserReport['status'],
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable(table)
    .set({ status })
    .where((builder) => builder.and(filter))
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
