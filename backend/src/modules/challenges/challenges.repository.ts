import type { ChallengePeriod } from '@vadrouille/domain/challenges/schedule';
import { type Insertable, sql, type Updateable } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { ChallengeRow, ChallengesTable } from './challenges.tables';

const SCHEDULE_LOCK_KEY = sql`hashtext('challenge_schedule')`;

/** Serializes every change to challenges until the transaction ends. */
export async function lockSchedule(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(${SCHEDULE_LOCK_KEY})`.execute(transaction);
}

/** Blocks `lockSchedule`, and so the recording of a result, until the transaction ends. */
export async function lockScheduleShared(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock_shared(${SCHEDULE_LOCK_KEY})`.execute(transaction);
}

export function findChallenge(
  database: Database,
  filter: { id: string } | { month: string },
): Promise<ChallengeRow | undefined> {
  return database
    .selectFrom('challenges')
    .selectAll()
    .where((builder) => builder.and(filter))
    .executeTakeFirst();
}

export function findLastStartedChallenge(
  database: Database,
  now: Date,
): Promise<ChallengeRow | undefined> {
  return database
    .selectFrom('challenges')
    .selectAll()
    .where('startsAt', '<=', now)
    .orderBy('startsAt', 'desc')
    .orderBy('endsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Lists the challenges that overlap `period`, earliest first. */
export function listOverlappingChallenges(
  database: Database,
  period: ChallengePeriod,
): Promise<ChallengeRow[]> {
  return database
    .selectFrom('challenges')
    .selectAll()
    .where('startsAt', '<', period.endsAt)
    .where('endsAt', '>', period.startsAt)
    .orderBy('startsAt')
    .execute();
}

export function listUnrecordedChallenges(database: Database, now: Date): Promise<ChallengeRow[]> {
  return database
    .selectFrom('challenges')
    .selectAll()
    .where('endsAt', '<=', now)
    .where('isResultRecorded', '=', false)
    .execute();
}

export interface ChallengeFilter {
  hasWinner?: true;
}

/** Lists challenges, latest first. */
export function listChallengeRows(
  database: Database,
  { hasWinner }: ChallengeFilter,
  range: CreationRange,
): Promise<ChallengeRow[]> {
  let selection = database.selectFrom('challenges').selectAll();
  if (hasWinner) selection = selection.where('winningVoteCount', 'is not', null);
  return applyCreationRange(selection, ['startsAt', 'id'], range).execute();
}

export function insertChallenge(
  database: Database,
  values: Insertable<ChallengesTable>,
): Promise<ChallengeRow> {
  return database.insertInto('challenges').values(values).returningAll().executeTakeFirstOrThrow();
}

export function updateChallenge(
  database: Database,
  id: string,
  changes: Updateable<ChallengesTable>,
): Promise<ChallengeRow> {
  return database
    .updateTable('challenges')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteChallenge(database: Database, id: string): Promise<void> {
  await database.deleteFrom('challenges').where('id', '=', id).execute();
}
