import type { Author } from '@vadrouille/domain/contributions/author';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { PlaceStatus } from '@vadrouille/domain/places/place';
import type {
  VoteKind,
  VoteSummary,
  VoteTarget,
  VoteTargetType,
} from '@vadrouille/domain/votes/vote';
import {
  type AliasedRawBuilder,
  type Insertable,
  type RawBuilder,
  type Selectable,
  sql,
  type SqlBool,
  type Updateable,
} from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { buildAuthorColumn } from '../users/users.sql';
import type { VotesTable, VoteTargetColumns } from './votes.tables';

export const TARGET_TABLES = { photo: 'photos', review: 'reviews', reply: 'replies' } as const;

type Columns<Row> = {
  [Name in keyof Row & string]: AliasedRawBuilder<Row[Name], Name>;
}[keyof Row & string][];

export interface ContributionColumns extends VoteSummary {
  author: Author | null;
  place: PlaceReference;
  placeStatus: PlaceStatus;
}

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

function buildTargetCondition({
  targetType,
  targetId,
}: {
  targetType: VoteTargetType;
  targetId: unknown;
}): RawBuilder<SqlBool> {
  return sql`votes.target_type = ${targetType} AND votes.target_id = ${targetId}`;
}

function buildVoteColumns(isTarget: RawBuilder<SqlBool>, viewerId?: string): Columns<VoteSummary> {
  const fromVotes = sql`FROM votes WHERE ${isTarget}`;
  return [
    sql<number>`(SELECT count(*) ${fromVotes} AND kind = 'helpful')`.as('helpful'),
    sql<number>`(SELECT count(*) ${fromVotes} AND kind = 'flag' AND NOT is_flag_dismissed)`.as(
      'flags',
    ),
    sql<VoteKind | null>`(SELECT kind ${fromVotes} AND votes.user_id = ${viewerId ?? null})`.as(
      'viewerVote',
    ),
  ];
}

/** For a query that joins the table of `targetType` with `places`. */
export function buildContributionColumns(
  targetType: VoteTargetType,
  viewerId?: string,
): Columns<ContributionColumns> {
  const table = TARGET_TABLES[targetType];
  const isTarget = buildTargetCondition({ targetType, targetId: sql.ref(`${table}.id`) });
  return [
    ...buildVoteColumns(isTarget, viewerId),
    buildAuthorColumn(`${table}.userId`),
    sql<PlaceReference>`json_build_object(
      'id', places.id, 'name', places.name, 'category', places.category, 'commune', places.commune
    )`.as('place'),
    sql<PlaceStatus>`places.status`.as('placeStatus'),
  ];
}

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

export function updateVoteTarget(
  database: Database,
  { targetType, targetId }: VoteTarget,
  changes: Updateable<VoteTargetColumns>,
): Promise<{ placeId: string | null } | undefined> {
  return database
    .updateTable(TARGET_TABLES[targetType])
    .set(changes)
    .where('id', '=', targetId)
    .returning('placeId')
    .executeTakeFirst();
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
