import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { getChallenge } from '@vadrouille/backend/modules/challenges/challenges.service';
import { castVote } from '@vadrouille/backend/modules/contributions/votes.service';
import { uploadPhoto } from '@vadrouille/backend/modules/photos/photo-upload.service';
import { findOrInsertUser } from '@vadrouille/backend/modules/users/users.repository';
import { addMonths, getParisMonth } from '@vadrouille/domain/challenges/schedule';

import { FakeClock } from '../fakes/fake-clock';
import { FakeSubmissionChecker } from '../fakes/fake-submission-checker';
import { TEST_LOGINS } from '../test-logins';
import { drawLandscape } from './draw-landscape';

/** The first test login has entered, and the others can. */
const ENTRANTS = [
  TEST_LOGINS[0],
  { email: 'ines@example.org', displayName: 'Inès', locale: 'fr' },
  { email: 'malo@example.org', displayName: 'Malo', locale: 'fr' },
  { email: 'ruth@example.org', displayName: 'Ruth', locale: 'en' },
] as const;

/** Each user receives a vote from those before them in `userIds`, so the last one leads. */
async function seedEntries(dependencies: ServerDependencies, userIds: string[]): Promise<void> {
  const { id: challengeId, month } = await getChallenge(dependencies);
  for (const [index, userId] of userIds.entries()) {
    const file = await drawLandscape(`${month} entry ${index}`);
    const { id: targetId } = await uploadPhoto(dependencies, userId, { challengeId, file });
    for (const voterId of userIds.slice(0, index)) {
      await castVote(dependencies, voterId, { targetType: 'photo', targetId, kind: 'helpful' });
    }
  }
}

/** Adds last month's challenge and this month's, unless the database already contains one. */
export async function seedChallenges(serverDependencies: ServerDependencies): Promise<void> {
  const clock = new FakeClock();
  const dependencies = {
    ...serverDependencies,
    clock,
    submissionChecker: new FakeSubmissionChecker(),
  };
  const { database } = dependencies;
  if (await database.selectFrom('challenges').select('id').limit(1).executeTakeFirst()) return;

  const now = serverDependencies.clock.getNow();
  const users = await Promise.all(
    ENTRANTS.map((entrant) => findOrInsertUser(database, { ...entrant, termsAcceptedAt: now })),
  );
  const userIds = users.map(({ id }) => id);
  clock.setNow(`${addMonths(getParisMonth(now), -1)}-15`);
  await seedEntries(dependencies, userIds.toReversed());
  clock.setNow(now);
  await seedEntries(dependencies, userIds);
}
