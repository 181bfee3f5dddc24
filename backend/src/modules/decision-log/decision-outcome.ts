import type { Decision, DecisionInput } from '@vadrouille/domain/moderation/decision';

import { ConflictError } from '../../http/http-error';

/** What the decision log records about the target of an applied decision. */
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
