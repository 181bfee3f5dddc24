import type { DangerEdit } from '@vadrouille/domain/dangers/moderated-danger';
import type { Page } from '@vadrouille/domain/http/pagination';
import type {
  Decision,
  DecisionInput,
  DecisionQuery,
  LoggedDecision,
  ModerationTargetType,
} from '@vadrouille/domain/moderation/decision';
import type { PhotoEdit, PlaceEdit, ReviewEdit } from '@vadrouille/domain/moderation/edits';

import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../server-dependencies';
import { recordChallengeResults } from '../challenges/challenge-results.service';
import { applyDangerEdit, decideDanger } from '../dangers/danger-moderation.service';
import { syncReplyNotification } from '../replies/reply-notification.service';
import { applyPhotoEdit, applyTextEdit, decideContent } from './content-moderation.service';
import type { DecisionOutcome } from './decision-outcome';
import { type DecisionRow, insertDecision, listDecisionRows } from './decisions.repository';
import { decideReport } from './listing-reports.service';
import { applyPlaceEdit, decidePlace } from './place-moderation.service';
import { decideSuspension } from './suspension.service';
import { decideUserReport } from './user-reports.service';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'pushGateway'>;
type Edits = {
  place: PlaceEdit;
  danger: DangerEdit;
  photo: PhotoEdit;
  review: ReviewEdit;
  reply: ReviewEdit;
};

const DECISION_HANDLERS: Record<
  ModerationTargetType,
  (transaction: Database, input: DecisionInput, now: Date) => Promise<DecisionOutcome>
> = {
  place: decidePlace,
  danger: decideDanger,
  photo: (transaction, input) => decideContent(transaction, { ...input, targetType: 'photo' }),
  review: (transaction, input) => decideContent(transaction, { ...input, targetType: 'review' }),
  reply: (transaction, input) => decideContent(transaction, { ...input, targetType: 'reply' }),
  report: decideReport,
  user_report: decideUserReport,
  user: decideSuspension,
};

const EDIT_HANDLERS: {
  [Type in keyof Edits]: (
    transaction: Database,
    targetId: string,
    fields: Omit<Edits[Type], 'reason'>,
  ) => Promise<DecisionOutcome>;
} = {
  place: applyPlaceEdit,
  danger: applyDangerEdit,
  photo: applyPhotoEdit,
  review: (transaction, targetId, { text }) =>
    applyTextEdit(transaction, { targetType: 'review', targetId }, text),
  reply: (transaction, targetId, { text }) =>
    applyTextEdit(transaction, { targetType: 'reply', targetId }, text),
};

function convertDecisionRow(row: DecisionRow): LoggedDecision {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Applies a decision, logs it and notifies the target's author in one transaction. */
async function commitDecision(
  { database, clock, pushGateway }: Dependencies,
  moderatorId: string,
  decision: Pick<Decision, 'targetType' | 'targetId' | 'action' | 'reason'>,
  applyDecision: (transaction: Database, now: Date) => Promise<DecisionOutcome>,
): Promise<LoggedDecision> {
  if (decision.targetType === 'photo') await recordChallengeResults({ database, clock });
  return runTransaction(database, async (transaction) => {
    const createdAt = clock.getNow();
    const outcome = await applyDecision(transaction, createdAt);
    const previousValues = JSON.stringify(outcome.previousValues ?? {});
    const values = { ...decision, ...outcome, moderatorId, previousValues, createdAt };
    const row = await insertDecision(transaction, values);
    const { id: subjectId, authorId, placeName, action } = row;
    if (authorId) {
      const payload = { kind: 'moderation', subjectId, placeName, action } as const;
      await pushGateway.send([authorId], payload, transaction);
    }
    return convertDecisionRow(row);
  });
}

export function decideTarget(
  dependencies: Dependencies,
  moderatorId: string,
  input: DecisionInput,
): Promise<LoggedDecision> {
  return commitDecision(dependencies, moderatorId, input, async (transaction, now) => {
    const outcome = await DECISION_HANDLERS[input.targetType](transaction, input, now);
    if (input.targetType === 'reply') {
      await syncReplyNotification(dependencies.pushGateway, transaction, input.targetId);
    }
    return outcome;
  });
}

/** Edits a target without changing its status. */
export function editTarget<Type extends keyof Edits>(
  dependencies: Dependencies,
  moderatorId: string,
  target: { targetType: Type; targetId: string },
  { reason, ...fields }: Edits[Type],
): Promise<LoggedDecision> {
  const decision = { ...target, action: 'edit', reason } as const;
  return commitDecision(dependencies, moderatorId, decision, (transaction) =>
    EDIT_HANDLERS[target.targetType](transaction, target.targetId, fields),
  );
}

/** Lists the whole log, or only the decisions that concern `authorId`. */
export async function listDecisions(
  { database }: Dependencies,
  { targetId, ...query }: DecisionQuery,
  authorId?: string,
): Promise<Page<LoggedDecision>> {
  const rows = await listDecisionRows(database, { authorId, targetId }, getCreationRange(query));
  return createPage(rows, { ...query, getKey: getCreationKey, convertRow: convertDecisionRow });
}
