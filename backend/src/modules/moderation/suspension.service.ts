import type { DecisionInput } from '@vadrouille/domain/moderation/decision';

import { ForbiddenError, NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { type DecisionOutcome, StaleDecisionError } from '../decision-log/decision-log.service';
import { lockUser, saveSuspension } from '../users/users.service';
import { closeReports } from './reports.repository';

export async function decideSuspension(
  transaction: Database,
  input: DecisionInput,
): Promise<DecisionOutcome> {
  const user = await lockUser(transaction, input.targetId);
  if (!user) throw new NotFoundError('user', input.targetId);
  const shouldSuspend = input.action === 'suspend';
  if (shouldSuspend && user.role === 'moderator') {
    throw new ForbiddenError('target_is_moderator', `user (${user.id}) is a moderator`);
  }
  if (shouldSuspend === (user.suspensionReason !== null)) throw new StaleDecisionError(input);
  await saveSuspension(transaction, user.id, shouldSuspend ? input.reason : null);
  const filter = { reportedUserId: user.id };
  if (shouldSuspend) await closeReports(transaction, 'userReports', filter, 'approved');
  return { authorId: user.id, placeId: null };
}
