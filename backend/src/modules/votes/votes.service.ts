import {
  HIDING_FLAG_COUNT,
  type VoteInput,
  type VoteResult,
  type VoteTarget,
} from '@vadrouille/domain/votes/vote';

import { ForbiddenError, NotFoundError } from '../../http/http-error';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../server-dependencies';
import { recordChallengeResults } from '../challenges/challenge-results.service';
import { hideContent, isContentPublic } from './visibility.service';
import { deleteVote, getVoteSummary, lockVoteTarget, saveVote } from './votes.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

export async function castVote(
  { database, clock }: Dependencies,
  userId: string,
  { kind, ...target }: VoteInput,
): Promise<VoteResult> {
  const { targetType, targetId } = target;
  if (targetType === 'photo') await recordChallengeResults({ database, clock });
  return runTransaction(database, async (transaction) => {
    const row = await lockVoteTarget(transaction, target);
    if (row?.userId === userId) {
      throw new ForbiddenError('own_content', `${targetType} (${targetId}) belongs to the voter`);
    }
    if (!(await isContentPublic(transaction, row))) throw new NotFoundError(targetType, targetId);

    await saveVote(transaction, { ...target, userId, kind, createdAt: clock.getNow() });
    const summary = await getVoteSummary(transaction, target, userId);
    const isHidden = summary.flags >= HIDING_FLAG_COUNT;
    if (isHidden) await hideContent(transaction, target, 'flags');
    return { ...summary, isHidden };
  });
}

/** Succeeds when there is no such vote. Hidden content stays hidden until a moderator decides. */
export async function withdrawVote(
  { database, clock }: Dependencies,
  userId: string,
  target: VoteTarget,
): Promise<void> {
  if (target.targetType === 'photo') await recordChallengeResults({ database, clock });
  return runTransaction(database, async (transaction) => {
    await lockVoteTarget(transaction, target);
    await deleteVote(transaction, target, userId);
  });
}
