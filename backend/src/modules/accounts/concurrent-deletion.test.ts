import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { waitForBlockedSessions } from '../../../../test/blocked-sessions';
import { createContributors } from '../../../../test/contribution-client';
import { insertActivity } from '../../../../test/factories/activity-factory';
import { refreshAllPlaceWeather } from '../places/place-weather.service';

const backend = await startFileBackend();
const { database } = backend;

/** Starts each operation in order while `lockStatement` blocks it, then releases them together. */
async function runInterleaved(lockStatement, operations) {
  const results = [];
  await database.transaction().execute(async (transaction) => {
    await lockStatement.execute(transaction);
    for (const operation of operations) {
      await waitForBlockedSessions(database, results.push(operation().then((result) => result)));
    }
  });
  // A transaction that starts from here on is the retry of a deadlock's victim.
  const transactionSpy = vi.spyOn(database, 'transaction');
  const responses = await Promise.all(results);
  const retryCount = transactionSpy.mock.calls.length;
  transactionSpy.mockRestore();
  return { statusCodes: responses.map((response) => response?.statusCode), retryCount };
}

it('deletes an account while a reply to its review is being saved', async () => {
  const [author, replier] = await createContributors(backend, 2);
  const { review } = await insertActivity(backend, author.id);

  const outcome = await runInterleaved(sql`LOCK notifications`, [
    () => replier.sendRequest('POST', `/reviews/${review.id}/replies`, { text: 'Merci !' }),
    () => author.sendRequest('DELETE', '/me'),
  ]);

  expect(outcome).toEqual({ statusCodes: [201, 200], retryCount: 0 });
});

it("deletes two accounts that replied to each other's reviews", async () => {
  const users = await createContributors(backend, 2);
  for (const [index, user] of users.entries()) {
    const { review } = await insertActivity(backend, user.id);
    await users[1 - index].sendRequest('POST', `/reviews/${review.id}/replies`, { text: 'Oui.' });
  }

  const outcome = await runInterleaved(
    sql`LOCK votes`,
    users.map((user) => () => user.sendRequest('DELETE', '/me')),
  );

  expect(outcome).toEqual({ statusCodes: [200, 200], retryCount: 0 });
});

it('deletes an account while the weather of its reviewed places is refreshed', async () => {
  const [user] = await createContributors(backend, 1);
  const activities = await Promise.all([1, 2, 3, 4].map(() => insertActivity(backend, user.id)));

  const outcome = await runInterleaved(
    sql`SELECT FROM place_weather WHERE place_id = ${activities[2].place.id} FOR UPDATE`,
    [() => refreshAllPlaceWeather(database), () => user.sendRequest('DELETE', '/me')],
  );

  expect(outcome).toEqual({ statusCodes: [undefined, 200], retryCount: 0 });
});
