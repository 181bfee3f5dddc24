import { randomUUID } from 'node:crypto';

import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { DecisionInput } from '@vadrouille/domain/moderation/decision';
import type {
  ListingReport,
  ListingReportInput,
} from '@vadrouille/domain/moderation/listing-report';
import type { UserReport, UserReportInput } from '@vadrouille/domain/moderation/user-report';

import { assertOwnClientId } from '../../http/client-id';
import { ConflictError, NotFoundError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { type DecisionOutcome, StaleDecisionError } from '../decision-log/decision-log.service';
import { getPublishedPlace } from '../places/places.service';
import { assertOtherExplorer } from '../users/users.service';
import {
  closeReports,
  findListingReport,
  findUserReport,
  insertListingReport,
  insertUserReport,
  listOpenListingReports,
  listOpenUserReports,
} from './reports.repository';

export { redirectListingReports } from './reports.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

function convertReportRow<Row extends { createdAt: Date }>(
  row: Row,
): Omit<Row, 'createdAt'> & { createdAt: string } {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function createListingReport(
  { database, clock }: Dependencies,
  userId: string,
  placeId: string,
  { id = randomUUID(), ...input }: ListingReportInput,
): Promise<ListingReport> {
  let row = await findListingReport(database, id);
  if (!row) {
    const place = await getPublishedPlace(database, placeId);
    const createdAt = clock.getNow();
    await insertListingReport(database, { ...input, id, userId, placeId: place.id, createdAt });
    row = await findListingReport(database, id);
  }
  assertOwnClientId(row, userId, id);
  return convertReportRow(row);
}

export async function createUserReport(
  { database, clock }: Dependencies,
  userId: string,
  reportedUserId: string,
  { id = randomUUID(), ...input }: UserReportInput,
): Promise<UserReport> {
  await assertOtherExplorer(database, reportedUserId, userId);
  const createdAt = clock.getNow();
  await insertUserReport(database, { ...input, id, userId, reportedUserId, createdAt });
  const row = await findUserReport(database, id);
  if (!row) {
    throw new ConflictError('already_reported', `A report on user (${reportedUserId}) is open`);
  }
  assertOwnClientId(row, userId, id);
  return convertReportRow(row);
}

export async function listQueuedUserReports(
  { database }: Dependencies,
  query: PageQuery,
): Promise<Page<UserReport>> {
  const rows = await listOpenUserReports(database, getCreationRange(query));
  return createPage(rows, { ...query, getKey: getCreationKey, convertRow: convertReportRow });
}

export async function listQueuedReports(
  { database }: Dependencies,
  query: PageQuery,
): Promise<Page<ListingReport>> {
  const rows = await listOpenListingReports(database, getCreationRange(query));
  return createPage(rows, { ...query, getKey: getCreationKey, convertRow: convertReportRow });
}

/** Closes a report. Acting on the reported place or user is a decision of its own. */
export async function decideReport(
  transaction: Database,
  input: DecisionInput,
): Promise<DecisionOutcome> {
  const { targetType, targetId: id } = input;
  const table = targetType === 'report' ? 'listingReports' : 'userReports';
  const findReport = targetType === 'report' ? findListingReport : findUserReport;
  const report = await findReport(transaction, id);
  if (!report) throw new NotFoundError(targetType, id);
  const status = input.action === 'approve' ? 'approved' : 'rejected';
  const isClosed = await closeReports(transaction, table, { id }, status);
  if (!isClosed) throw new StaleDecisionError(input);
  return { authorId: report.userId, placeId: 'placeId' in report ? report.placeId : null };
}
