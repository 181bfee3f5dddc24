import {
  getChallengeStatus,
  getMonthPeriod,
  getParisMonth,
} from '@vadrouille/domain/challenges/schedule';
import { getSeasonalTheme } from '@vadrouille/domain/challenges/seasonal-themes';
import { z } from 'zod';

import { NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { defineJob } from '../../infrastructure/jobs/job';
import type {
  ChallengeSchedule,
  ServerDependencies,
} from '../../infrastructure/server-dependencies';
import { recordChallengeResults } from './challenge-results.service';
import {
  findChallenge,
  insertChallenge,
  listOverlappingChallenges,
  lockSchedule,
  lockScheduleShared,
} from './challenges.repository';
import type { ChallengeRow } from './challenges.tables';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

/** The challenge starts after any other that a moderator has extended into `month`. */
async function insertSeasonalChallenge(transaction: Database, month: string): Promise<void> {
  await lockSchedule(transaction);
  if (await findChallenge(transaction, { month })) return;
  const period = getMonthPeriod(month);
  const overlaps = await listOverlappingChallenges(transaction, period);
  const startsAt = overlaps.at(-1)?.endsAt ?? period.startsAt;
  if (startsAt >= period.endsAt) return;
  const { fr, en } = getSeasonalTheme(month);
  await insertChallenge(transaction, { ...period, startsAt, month, themeFr: fr, themeEn: en });
}

/** Records the results that are due, and gives the current month a challenge if it has none. */
export async function advanceSchedule(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  await recordChallengeResults(dependencies);
  const month = getParisMonth(clock.getNow());
  if (await findChallenge(database, { month })) return;
  await runTransaction(database, (transaction) => insertSeasonalChallenge(transaction, month));
}

/** Notifies entrants of a result even when nobody opens the app. */
export const recordResultsJob = defineJob({
  name: 'record_challenge_results',
  payloadSchema: z.object({}),
  cron: '1 * * * *',
  run: recordChallengeResults,
});

export async function getChallengeRow(database: Database, id: string): Promise<ChallengeRow> {
  const row = await findChallenge(database, { id });
  if (!row) throw new NotFoundError('challenge', id);
  return row;
}

export const challengeSchedule: ChallengeSchedule = {
  recordResults: recordChallengeResults,
  async tryLockOpen(transaction, id, now): Promise<boolean> {
    await lockScheduleShared(transaction);
    const row = await getChallengeRow(transaction, id);
    return !row.isResultRecorded && getChallengeStatus(row, now) === 'open';
  },
};
