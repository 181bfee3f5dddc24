import { randomUUID } from 'node:crypto';

import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { DecisionInput } from '@vadrouille/domain/moderation/decision';
import type { UserReport, UserReportInput } from '@vadrouille/domain/moderation/user-report';

import { assertOwnClientId } from '../../http/client-id';
import { ConflictError, NotFoundError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { type DecisionOutcome, StaleDecisionError } from '../decision-log/decision-outcome';
import { assertOtherExplorer } from '../users/users.service';
import {
  closeUserReports,
  findUserReport,
  insertUserReport,
  listOpenUserReports,
  type UserReportRow,
} from './user-reports.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

function convertUserReportRow(row: UserReportRow): UserReport {
  return { ...row, createdAt: row.createdAt.toISOString() };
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
  return convertUserReportRow(row);
}

export async function listQueuedUserReports(
  { database }: Dependencies,
  query: PageQuery,
): Promise<Page<UserReport>> {
  const rows = await listOpenUserReports(database, getCreationRange(query));
  return createPage(rows, { ...query, getKey: getCreationKey, convertRow: convertUserReportRow });
}

/** Closes a report. Suspending the reported user is a decision of its own. */
export async function decideUserReport(
  transaction: Database,
  input: DecisionInput,
): Promise<DecisionOutcome> {
  const id = input.targetId;
  const report = await findUserReport(transaction, id);
  if (!report) throw new NotFoundError('user_report', id);
  const status = input.action === 'approve' ? 'approved' : 'rejected';
  if (!(await closeUserReports(transaction, { id }, status))) throw new StaleDecisionError(input);
  return { authorId: report.userId, placeId: null };
}
