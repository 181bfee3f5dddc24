import { randomUUID } from 'node:crypto';

import type { DecisionInput } from '@vadrouille/domain/moderation/decision';
import type {
  ListingReport,
  ListingReportInput,
} from '@vadrouille/domain/moderation/listing-report';

import { assertOwnClientId } from '../../http/client-id';
import { NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { type DecisionOutcome, StaleDecisionError } from '../decision-log/decision-outcome';
import { getPublishedPlace } from '../places/places.service';
import {
  closeReport,
  findReport,
  insertReport,
  type ListingReportRow,
} from './listing-reports.repository';

export { redirectListingReports } from './listing-reports.repository';

export function convertReportRow(row: ListingReportRow): ListingReport {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function createListingReport(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  userId: string,
  placeId: string,
  { id = randomUUID(), ...input }: ListingReportInput,
): Promise<ListingReport> {
  let row = await findReport(database, id);
  if (!row) {
    const place = await getPublishedPlace(database, placeId);
    const createdAt = clock.getNow();
    await insertReport(database, { ...input, id, userId, placeId: place.id, createdAt });
    row = await findReport(database, id);
  }
  assertOwnClientId(row, userId, id);
  return convertReportRow(row);
}

/** Closes a report. Correcting or removing its place is a decision of its own. */
export async function decideReport(
  transaction: Database,
  input: DecisionInput,
): Promise<DecisionOutcome> {
  const report = await findReport(transaction, input.targetId);
  if (!report) throw new NotFoundError('report', input.targetId);
  const status = input.action === 'approve' ? 'approved' : 'rejected';
  if (!(await closeReport(transaction, report.id, status))) throw new StaleDecisionError(input);
  return { authorId: report.userId, placeId: report.placeId };
}
