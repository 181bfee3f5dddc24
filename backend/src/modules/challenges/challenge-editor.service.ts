import type {
  Challenge,
  ChallengeChanges,
  ChallengeInput,
  ChallengeStatus,
} from '@vadrouille/domain/challenges/challenge';
import {
  canOpenEarly,
  type ChallengePeriod,
  getChallengeStatus,
  getLatestEnd,
  getMonthPeriod,
} from '@vadrouille/domain/challenges/schedule';

import { ConflictError, InvalidInputError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { getChallengeRow } from './challenge-schedule.service';
import {
  deleteChallenge,
  findChallenge,
  insertChallenge,
  listOverlappingChallenges,
  lockSchedule,
  updateChallenge,
} from './challenges.repository';
import { type ChallengeDependencies, getChallenge } from './challenges.service';
import type { ChallengeRow } from './challenges.tables';

async function assertValidPeriod(
  transaction: Database,
  { month, startsAt, endsAt }: ChallengePeriod & { month: string },
  now: Date,
): Promise<void> {
  const latestEnd = getLatestEnd(month);
  if (endsAt <= now || endsAt <= startsAt || endsAt > latestEnd) {
    throw new InvalidInputError(
      `endsAt must be in the future, after startsAt and at most ${latestEnd.toISOString()}`,
      { endsAt: 'invalid_challenge_end' },
    );
  }
  const overlaps = await listOverlappingChallenges(transaction, { startsAt, endsAt });
  const overlap = overlaps.find((row) => row.month !== month);
  if (overlap) {
    throw new ConflictError('challenge_overlap', `The period overlaps challenge (${overlap.id})`);
  }
}

/** The challenge starts with its month, or once the previous one has ended. */
export async function createChallenge(
  dependencies: ChallengeDependencies,
  input: ChallengeInput,
): Promise<Challenge> {
  const { month } = input;
  const { id } = await runTransaction(dependencies.database, async (transaction) => {
    await lockSchedule(transaction);
    const existingRow = await findChallenge(transaction, { month });
    if (existingRow && existingRow.id === input.id) return existingRow;
    if (existingRow) throw new ConflictError('month_taken', `month (${month}) has a challenge`);
    if (input.id && (await findChallenge(transaction, { id: input.id }))) {
      throw new ConflictError('id_in_use', `id (${input.id}) is already in use`);
    }
    const period = getMonthPeriod(month);
    const overlaps = await listOverlappingChallenges(transaction, period);
    const values = {
      ...input,
      startsAt: overlaps.find((row) => row.month < month)?.endsAt ?? period.startsAt,
      endsAt: new Date(input.endsAt ?? period.endsAt),
    };
    await assertValidPeriod(transaction, values, dependencies.clock.getNow());
    return insertChallenge(transaction, values);
  });
  return getChallenge(dependencies, { id });
}

function assertStatus(row: ChallengeRow, allowedStatuses: ChallengeStatus[], now: Date): void {
  const status = getChallengeStatus(row, now);
  if (!allowedStatuses.includes(status)) {
    throw new ConflictError(`challenge_${status}`, `challenge (${row.id}) is ${status}`);
  }
}

async function changeChallenge(
  dependencies: ChallengeDependencies,
  id: string,
  allowedStatuses: ChallengeStatus[],
  getChanges: (now: Date, row: ChallengeRow) => Partial<ChallengeRow>,
): Promise<Challenge> {
  await runTransaction(dependencies.database, async (transaction) => {
    await lockSchedule(transaction);
    const now = dependencies.clock.getNow();
    const row = await getChallengeRow(transaction, id);
    const status = getChallengeStatus(row, now);
    assertStatus(row, allowedStatuses, now);
    const changedRow = { ...row, ...getChanges(now, row) };
    const isClosing = status === 'open' && changedRow.endsAt.getTime() === now.getTime();
    if (status !== 'closed' && !isClosing) await assertValidPeriod(transaction, changedRow, now);
    await updateChallenge(transaction, id, changedRow);
  });
  return getChallenge(dependencies, { id });
}

/** Only the texts of a closed challenge can change, since its result is final. */
export function editChallenge(
  dependencies: ChallengeDependencies,
  id: string,
  { endsAt, ...texts }: ChallengeChanges,
): Promise<Challenge> {
  if (!endsAt)
    return changeChallenge(dependencies, id, ['upcoming', 'open', 'closed'], () => texts);
  const changes = { ...texts, endsAt: new Date(endsAt) };
  return changeChallenge(dependencies, id, ['upcoming', 'open'], () => changes);
}

export function openChallenge(dependencies: ChallengeDependencies, id: string): Promise<Challenge> {
  return changeChallenge(dependencies, id, ['upcoming'], (now, { month }) => {
    if (canOpenEarly(month, now)) return { startsAt: now };
    throw new ConflictError('challenge_too_early', `month (${month}) is later than next month`);
  });
}

export function closeChallenge(
  dependencies: ChallengeDependencies,
  id: string,
): Promise<Challenge> {
  return changeChallenge(dependencies, id, ['open'], (now) => ({ endsAt: now }));
}

/** Succeeds when there is no such challenge. Its month then gets a seasonal theme. */
export function deletePlannedChallenge(
  { database, clock }: ChallengeDependencies,
  id: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockSchedule(transaction);
    const row = await findChallenge(transaction, { id });
    if (!row) return;
    assertStatus(row, ['upcoming'], clock.getNow());
    await deleteChallenge(transaction, id);
  });
}
