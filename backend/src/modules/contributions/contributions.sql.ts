import type { Author } from '@vadrouille/domain/contributions/author';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { PlaceStatus } from '@vadrouille/domain/places/place';
import type { VoteKind, VoteSummary, VoteTargetType } from '@vadrouille/domain/votes/vote';
import { type AliasedRawBuilder, type RawBuilder, sql, type SqlBool } from 'kysely';

import { buildAuthorColumn } from '../users/users.sql';

export const TARGET_TABLES = { photo: 'photos', review: 'reviews', reply: 'replies' } as const;

type Columns<Row> = {
  [Name in keyof Row & string]: AliasedRawBuilder<Row[Name], Name>;
}[keyof Row & string][];

export interface ContributionColumns extends VoteSummary {
  author: Author | null;
  place: PlaceReference;
  placeStatus: PlaceStatus;
}

export function buildTargetCondition({
  targetType,
  targetId,
}: {
  targetType: VoteTargetType;
  targetId: unknown;
}): RawBuilder<SqlBool> {
  return sql`votes.target_type = ${targetType} AND votes.target_id = ${targetId}`;
}

export function buildVoteColumns(
  isTarget: RawBuilder<SqlBool>,
  viewerId?: string,
): Columns<VoteSummary> {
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
      'id', places.id, 'name', places.name, 'category', places.category, 'commune', places.commune,
      'isCommuneApproximate', places.is_commune_approximate
    )`.as('place'),
    sql<PlaceStatus>`places.status`.as('placeStatus'),
  ];
}

/** A danger and its photo are public while it is true. `now` defaults to the database time. */
export function buildActiveDangerCondition(now?: Date): RawBuilder<boolean> {
  return sql`(dangers.status = 'active'
    AND (dangers.expires_at IS NULL OR dangers.expires_at > ${now ?? sql`now()`}))`;
}
