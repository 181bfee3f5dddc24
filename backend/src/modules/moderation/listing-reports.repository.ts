import type { ListingReport } from '@vadrouille/domain/moderation/listing-report';
import { type Insertable, type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { FOLLOW_REDIRECTS } from '../places/places.sql';
import { buildAuthorColumn } from '../users/users.sql';
import type { ListingReportsTable } from './moderation.tables';

export type ListingReportRow = Selectable<ListingReportsTable> &
  Pick<ListingReport, 'place' | 'author'>;

function selectReports(
  database: Database,
): SelectQueryBuilder<Tables, 'listingReports', ListingReportRow> {
  const place = sql<ListingReport['place']>`(
    SELECT to_json(place)
    FROM (SELECT id, name, category, commune, status FROM places WHERE id = place_id) AS place
  )`;
  return database
    .selectFrom('listingReports')
    .selectAll()
    .select([place.as('place'), buildAuthorColumn('listingReports.userId')]);
}

export function findReport(database: Database, id: string): Promise<ListingReportRow | undefined> {
  return selectReports(database).where('id', '=', id).executeTakeFirst();
}

export function listOpenReports(
  database: Database,
  range: CreationRange,
): Promise<ListingReportRow[]> {
  const selection = selectReports(database).where('status', '=', 'open');
  return applyCreationRange(selection, ['createdAt', 'id'], range, 'asc').execute();
}

/** Does nothing when `report.id` exists. */
export async function insertReport(
  database: Database,
  report: Insertable<ListingReportsTable>,
): Promise<void> {
  await database
    .insertInto('listingReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns false when the report is not open. */
export async function closeReport(
  database: Database,
  id: string,
  status: ListingReport['status'],
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('listingReports')
    .set({ status })
    .where('id', '=', id)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function redirectListingReports(database: Database): Promise<void> {
  await sql`UPDATE listing_reports ${FOLLOW_REDIRECTS}`.execute(database);
}
