import { z } from 'zod';

import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { defineJob } from '../../infrastructure/jobs/job';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import type { ServerDependencies } from '../../server-dependencies';
import {
  findChallenge,
  listUnrecordedChallenges,
  lockSchedule,
  updateChallenge,
} from './challenges.repository';
import type { ChallengeRow } from './challenges.tables';
import { lockRankedEntries } from './entries.repository';

export const announceResultJob = defineJob({
  name: 'announce_challenge_result',
  payloadSchema: z.object({ id: z.guid() }),
  run: ({ database, pushGateway }, { id }) =>
    runTransaction(database, async (transaction) => {
      const challenge = await findChallenge(transaction, { id });
      if (!challenge) return;
      const entries = await lockRankedEntries(transaction, challenge);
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

async function recordResult(transaction: Database, challenge: ChallengeRow): Promise<void> {
  const entries = await lockRankedEntries(transaction, challenge);
  const winner = entries.find(({ isVisible }) => isVisible);
  await updateChallenge(transaction, challenge.id, {
    isResultRecorded: true,
    winnerPhotoId: winner?.id,
    winningVoteCount: winner?.voteCount,
  });
  if (winner) await enqueueJob(transaction, announceResultJob, { id: challenge.id });
}

/**
 * Records the winner of each challenge that has ended, once. Call it before reading a challenge and
 * before changing votes or entries, so that no result depends on when the scheduled job runs.
 */
export async function recordChallengeResults({
  database,
  clock,
}: Pick<ServerDependencies, 'database' | 'clock'>): Promise<void> {
  const now = clock.getNow();
  if ((await listUnrecordedChallenges(database, now)).length === 0) return;
  await runTransaction(database, async (transaction) => {
    await lockSchedule(transaction);
    for (const challenge of await listUnrecordedChallenges(transaction, now)) {
      await recordResult(transaction, challenge);
    }
  });
}
