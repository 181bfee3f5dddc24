import type { VoteSummary, VoteTarget } from '@vadrouille/domain/votes/vote';
import { type Insertable, type Selectable, sql, type SqlBool, type Updateable } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { executeContentWrite } from '../places/place-statistics.service';
import { buildTargetCondition, buildVoteColumns, TARGET_TABLES } from './contributions.sql';
import type { VotesTable, VoteTargetColumns } from './contributions.tables';

export type VoteTargetRow = Pick<
  Selectable<VoteTargetColumns>,
  'status' | 'hiddenReason' | 'checkReasons'
> & {
  userId: string | null;
  placeId: string | null;
  /** True for a photo that is published without a place. */
  isStandalone: boolean;
  /** Set for a challenge entry. */
  challengeId: string | null;
  /** Set for a reply. */
  reviewId: string | null;
  placeName: string | null;
};

export function getVoteSummary(
  database: Database,
  target: VoteTarget,
  viewerId: string,
): Promise<VoteSummary> {
  return database
    .selectNoFrom(buildVoteColumns(buildTargetCondition(target), viewerId))
    .executeTakeFirstOrThrow();
}

/** Serializes the votes, edits and moderation of `target` until the transaction ends. */
export function lockVoteTarget(
  transaction: Database,
  { targetType, targetId }: VoteTarget,
): Promise<VoteTargetRow | undefined> {
  return transaction
    .selectFrom(TARGET_TABLES[targetType])
    .select(['userId', 'placeId', 'status', 'hiddenReason', 'checkReasons'])
    .select([
      sql.raw<boolean>(targetType === 'photo' ? 'purpose IS NOT NULL' : 'false').as('isStandalone'),
      sql.raw<string | null>(targetType === 'photo' ? 'challenge_id' : 'NULL').as('challengeId'),
      sql.raw<string | null>(targetType === 'reply' ? 'review_id' : 'NULL').as('reviewId'),
      sql<string | null>`(SELECT name FROM places WHERE places.id = place_id)`.as('placeName'),
    ])
    .where('id', '=', targetId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Updates the visibility columns that reviews, replies and photos share. */
export async function setVisibility(
  transaction: Database,
  { targetType, targetId }: VoteTarget,
  changes: Omit<Updateable<VoteTargetColumns>, 'id' | 'createdAt'>,
): Promise<void> {
  const update = transaction.updateTable(TARGET_TABLES[targetType]).set(changes);
  await executeContentWrite(transaction, update.where('id', '=', targetId).returning('placeId'));
}

export async function saveVote(database: Database, vote: Insertable<VotesTable>): Promise<void> {
  await database
    .insertInto('votes')
    .values(vote)
    .onConflict((conflict) =>
      conflict
        .columns(['targetId', 'targetType', 'userId'])
        .doUpdateSet({ kind: vote.kind, createdAt: vote.createdAt })
        .whereRef('votes.kind', 'is distinct from', 'excluded.kind'),
    )
    .execute();
}

/** Keeps the row of a dismissed flag, so that withdrawing and repeating it changes nothing. */
export async function deleteVote(
  database: Database,
  target: VoteTarget,
  userId: string,
): Promise<void> {
  const isVote = sql<SqlBool>`${buildTargetCondition(target)} AND user_id = ${userId}`;
  await database.deleteFrom('votes').where(isVote).where('isFlagDismissed', '=', false).execute();
  await database.updateTable('votes').set({ kind: null }).where(isVote).execute();
}

export async function dismissFlags(database: Database, target: VoteTarget): Promise<void> {
  await database
    .updateTable('votes')
    .set({ isFlagDismissed: true })
    .where(buildTargetCondition(target))
    .where('kind', '=', 'flag')
    .execute();
}

/** Lets the users whose flags were dismissed flag `target` again, after its content has changed. */
export async function deleteDismissedFlags(database: Database, target: VoteTarget): Promise<void> {
  const isDismissed = sql<SqlBool>`${buildTargetCondition(target)} AND is_flag_dismissed`;
  await database
    .deleteFrom('votes')
    .where(isDismissed)
    .where('kind', 'is distinct from', 'helpful')
    .execute();
  await database.updateTable('votes').set({ isFlagDismissed: false }).where(isDismissed).execute();
}
