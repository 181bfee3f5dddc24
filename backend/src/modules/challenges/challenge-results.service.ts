import { z } from 'zod';

import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { defineJob } from '../../infrastructure/jobs/job';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import {
  findChallenge,
  listUnrecordedChallenges,
  lockSchedule,
  updateChallenge,
} from './challenges.repository';
import { listRankedEntries, type RankedEntry } from './entries.repository';

export const announceResultJob = defineJob({
  name: 'announce_challenge_result',
  payloadSchema: z.object({ id: z.guid() }),
  run: ({ database, pushGateway }, { id }) =>
    runTransaction(database, async (transaction) => {
      const challenge = await findChallenge(transaction, { id });
      if (!challenge) return;
      const entries = await listRankedEntries(transaction, challenge);
      const theme = { fr: challenge.themeFr, en: challenge.themeEn };
      for (const isWinner of [true, false]) {
        const userIds = entries
          .filter((entry) => (entry.id === challenge.winnerPhotoId) === isWinner)
          .map(({ userId }) => userId);
        const payload = { kind: 'challenge', subjectId: id, theme, isWinner } as const;
        await pushGateway.send(userIds, payload, transaction);
      }
    }),
});

/** The best entry that has a vote and that no moderator has removed. */
function findLeader(entries: RankedEntry[]): RankedEntry | undefined {
  return entries.find(
    ({ voteCount, hiddenReason }) => voteCount > 0 && hiddenReason !== 'moderator',
  );
}

function isDecisionAwaited(entries: RankedEntry[]): boolean {
  return Boolean(findLeader(entries)?.hiddenReason);
}

async function recordResult(transaction: Database, id: string, now: Date): Promise<void> {
  await lockSchedule(transaction);
  const challenge = (await listUnrecordedChallenges(transaction, now)).find((row) => row.id === id);
  if (!challenge) return;
  const entries = await listRankedEntries(transaction, challenge, { shouldLock: true });
  if (isDecisionAwaited(entries)) return;
  const winner = findLeader(entries);
  await updateChallenge(transaction, id, {
    isResultRecorded: true,
    winnerPhotoId: winner?.id,
    winningVoteCount: winner?.voteCount,
  });
  if (entries.length > 0) await enqueueJob(transaction, announceResultJob, { id });
}

/**
 * Records the winner of each challenge that has ended, once, unless its leader awaits a moderator.
 * Call it before reading a challenge and before changing votes or entries, so that no result depends
 * on when the scheduled job runs.
 */
export async function recordChallengeResults({
  database,
  clock,
}: Pick<ServerDependencies, 'database' | 'clock'>): Promise<void> {
  const now = clock.getNow();
  for (const challenge of await listUnrecordedChallenges(database, now)) {
    // A result can wait for days, during which no request should take the schedule's lock.
    if (isDecisionAwaited(await listRankedEntries(database, challenge))) continue;
    await runTransaction(database, (transaction) => recordResult(transaction, challenge.id, now));
  }
}
