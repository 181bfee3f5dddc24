import type { Page } from '@vadrouille/domain/http/pagination';
import type {
  Decision,
  DecisionInput,
  DecisionQuery,
  LoggedDecision,
} from '@vadrouille/domain/moderation/decision';

import { ConflictError, ForbiddenError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import { getPhotoUrl } from '../../infrastructure/images/photo-files';
import { createSignedQuery } from '../../infrastructure/images/photo-signature';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { type DecisionRow, insertDecision, listDecisionRows } from './decision-log.repository';

export type DecisionDependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'pushGateway' | 'authSecret'
>;

export interface NewDecision extends Pick<
  Decision,
  'targetType' | 'targetId' | 'action' | 'reason'
> {
  /** For `resolve`, it may be the danger's author. */
  moderatorId: string;
}

function convertDecisionRow(
  dependencies: DecisionDependencies,
  { photoId, ...row }: DecisionRow,
): LoggedDecision {
  const thumbnailUrl =
    photoId && getPhotoUrl(photoId, 'thumbnail') + createSignedQuery(dependencies, photoId);
  return { ...row, thumbnailUrl, createdAt: row.createdAt.toISOString() };
}

/** Logs an applied decision and notifies the target's author. A self-approval rolls it back. */
export async function logDecision(
  dependencies: DecisionDependencies,
  transaction: Database,
  decision: NewDecision,
  { isApproval, ...outcome }: DecisionOutcome,
): Promise<LoggedDecision> {
  const { targetType, targetId, moderatorId } = decision;
  const isOwnTarget = outcome.authorId === moderatorId;
  if (isOwnTarget && isApproval) {
    throw new ForbiddenError(
      'self_approval',
      `${targetType} (${targetId}) belongs to the moderator`,
    );
  }
  const row = await insertDecision(transaction, {
    ...decision,
    ...outcome,
    previousValues: JSON.stringify(outcome.previousValues ?? {}),
    createdAt: dependencies.clock.getNow(),
  });
  const { id: subjectId, authorId, placeName, action } = row;
  if (authorId && !isOwnTarget) {
    const payload = { kind: 'moderation', subjectId, placeName, action } as const;
    await dependencies.pushGateway.send([authorId], payload, transaction);
  }
  return convertDecisionRow(dependencies, row);
}

/** Lists the whole log, or only the decisions that concern `authorId`. */
export async function listDecisions(
  dependencies: DecisionDependencies,
  { targetId, ...query }: DecisionQuery,
  authorId?: string,
): Promise<Page<LoggedDecision>> {
  const range = getCreationRange(query);
  const rows = await listDecisionRows(dependencies.database, { authorId, targetId }, range);
  const convertRow = (row: DecisionRow): LoggedDecision => convertDecisionRow(dependencies, row);
  return createPage(rows, { ...query, getKey: getCreationKey, convertRow });
}

/** The fields that the decision log records for the target of an applied decision. */
export interface DecisionOutcome {
  authorId: string | null;
  placeId: string | null;
  previousValues?: Decision['previousValues'];
  /** True when the decision publishes or confirms the target, which its own author cannot do. */
  isApproval?: boolean;
}

/** The target's status does not allow the action, usually because another moderator has decided. */
export class StaleDecisionError extends ConflictError {
  constructor({ targetType, targetId, action }: DecisionInput) {
    super('already_decided', `The status of ${targetType} (${targetId}) does not allow ${action}`);
  }
}
