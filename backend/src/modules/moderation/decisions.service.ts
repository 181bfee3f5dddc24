import type { DangerEdit } from '@vadrouille/domain/dangers/moderated-danger';
import type {
  DecisionInput,
  LoggedDecision,
  ModerationTargetType,
} from '@vadrouille/domain/moderation/decision';
import type { PhotoEdit, PlaceEdit, ReviewEdit } from '@vadrouille/domain/moderation/edits';

import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { recordChallengeResults } from '../challenges/challenge-results.service';
import { applyDangerEdit, decideDanger } from '../dangers/danger-moderation.service';
import {
  type DecisionDependencies,
  type DecisionOutcome,
  logDecision,
  type NewDecision,
} from '../decision-log/decision-log.service';
import { syncReplyNotification } from '../reviews/reply-notification.service';
import { applyPhotoEdit, applyTextEdit, decideContent } from './content-moderation.service';
import { applyPlaceEdit, decidePlace } from './place-moderation.service';
import { decideReport } from './reports.service';
import { decideSuspension } from './suspension.service';

type Edits = {
  place: PlaceEdit;
  danger: DangerEdit;
  photo: PhotoEdit;
  review: ReviewEdit;
  reply: ReviewEdit;
};

const DECISION_HANDLERS: Record<
  ModerationTargetType,
  (
    transaction: Database,
    input: DecisionInput,
    now: Date,
    dependencies: DecisionDependencies,
  ) => Promise<DecisionOutcome>
> = {
  place: decidePlace,
  danger: decideDanger,
  photo: (transaction, input) => decideContent(transaction, { ...input, targetType: 'photo' }),
  review: (transaction, input) => decideContent(transaction, { ...input, targetType: 'review' }),
  reply: (transaction, input) => decideContent(transaction, { ...input, targetType: 'reply' }),
  report: decideReport,
  user_report: decideReport,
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

/** Applies and logs a decision in one transaction. */
async function commitDecision(
  dependencies: DecisionDependencies,
  decision: NewDecision,
  applyDecision: (transaction: Database) => Promise<DecisionOutcome>,
): Promise<LoggedDecision> {
  const isPhoto = decision.targetType === 'photo';
  if (isPhoto) await recordChallengeResults(dependencies);
  const loggedDecision = await runTransaction(dependencies.database, async (transaction) =>
    logDecision(dependencies, transaction, decision, await applyDecision(transaction)),
  );
  // A challenge's result may have awaited this decision.
  if (isPhoto) await recordChallengeResults(dependencies);
  return loggedDecision;
}

export function decideTarget(
  dependencies: DecisionDependencies,
  moderatorId: string,
  input: DecisionInput,
): Promise<LoggedDecision> {
  return commitDecision(dependencies, { ...input, moderatorId }, async (transaction) => {
    const now = dependencies.clock.getNow();
    const outcome = await DECISION_HANDLERS[input.targetType](
      transaction,
      input,
      now,
      dependencies,
    );
    if (input.targetType === 'reply') {
      await syncReplyNotification(dependencies.pushGateway, transaction, input.targetId);
    }
    return outcome;
  });
}

/** Edits a target without changing its status. */
export function editTarget<Type extends keyof Edits>(
  dependencies: DecisionDependencies,
  moderatorId: string,
  target: { targetType: Type; targetId: string },
  { reason, ...fields }: Edits[Type],
): Promise<LoggedDecision> {
  const decision = { ...target, action: 'edit', reason, moderatorId } as const;
  return commitDecision(dependencies, decision, (transaction) =>
    EDIT_HANDLERS[target.targetType](transaction, target.targetId, fields),
  );
}
