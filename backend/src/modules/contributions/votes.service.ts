import {
  HIDING_FLAG_COUNT,
  type VoteInput,
  type VoteKind,
  type VoteResult,
  type VoteTarget,
} from '@vadrouille/domain/votes/vote';

import { ConflictError, ForbiddenError, NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { withdrawNotifications } from '../notifications/inbox.service';
import { hideContent, isContentPublic } from './visibility.service';
import {
  deleteVote,
  getVoteSummary,
  lockVoteTarget,
  saveVote,
  type VoteTargetRow,
} from './votes.repository';

type Dependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'pushGateway' | 'challengeSchedule'
>;

interface VoteChange extends VoteTarget {
  userId: string;
  /** Null for a withdrawal. */
  kind: VoteKind | null;
  createdAt: Date;
}

/** The Helpful votes of a closed challenge are final. Its entries can still be flagged. */
async function assertVotingOpen(
  { challengeSchedule }: Dependencies,
  transaction: Database,
  { challengeId }: VoteTargetRow,
  change: VoteChange,
): Promise<void> {
  if (!challengeId) return;
  if (await challengeSchedule.tryLockOpen(transaction, challengeId, change.createdAt)) return;
  const { viewerVote } = await getVoteSummary(transaction, change, change.userId);
  if ((viewerVote === 'helpful') !== (change.kind === 'helpful')) {
    throw new ConflictError('challenge_closed', `challenge (${challengeId}) is closed`);
  }
}

async function hideFlaggedContent(
  { pushGateway }: Dependencies,
  transaction: Database,
  target: VoteTarget,
  { userId, placeName, reviewId, challengeId }: VoteTargetRow,
): Promise<void> {
  const { targetType, targetId: subjectId } = target;
  await hideContent(transaction, target, 'flags');
  if (targetType === 'reply') await withdrawNotifications(transaction, 'reply', subjectId);
  if (!userId) return;
  // A subject has one notification, and restored content can be hidden again.
  await withdrawNotifications(transaction, 'moderation', subjectId);
  const content = { targetType, reviewId, challengeId };
  const payload = { kind: 'moderation', action: 'hide', subjectId, placeName, content } as const;
  await pushGateway.send([userId], payload, transaction);
}

export async function castVote(
  dependencies: Dependencies,
  userId: string,
  { kind, ...target }: VoteInput,
): Promise<VoteResult> {
  const { targetType, targetId } = target;
  if (targetType === 'photo') await dependencies.challengeSchedule.recordResults(dependencies);
  return runTransaction(dependencies.database, async (transaction) => {
    const row = await lockVoteTarget(transaction, target);
    if (row?.userId === userId) {
      throw new ForbiddenError('own_content', `${targetType} (${targetId}) belongs to the voter`);
    }
    if (!row || !(await isContentPublic(transaction, row))) {
      throw new NotFoundError(targetType, targetId);
    }
    const vote = { ...target, userId, kind, createdAt: dependencies.clock.getNow() };
    await assertVotingOpen(dependencies, transaction, row, vote);
    await saveVote(transaction, vote);
    const summary = await getVoteSummary(transaction, target, userId);
    const isHidden = summary.flags >= HIDING_FLAG_COUNT;
    if (isHidden) await hideFlaggedContent(dependencies, transaction, target, row);
    return { ...summary, isHidden };
  });
}

/** Succeeds when there is no such vote. Hidden content stays hidden until a moderator decides. */
export function withdrawVote(
  dependencies: Dependencies,
  userId: string,
  target: VoteTarget,
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const row = await lockVoteTarget(transaction, target);
    if (!row) return;
    const change = { ...target, userId, kind: null, createdAt: dependencies.clock.getNow() };
    await assertVotingOpen(dependencies, transaction, row, change);
    await deleteVote(transaction, target, userId);
  });
}
