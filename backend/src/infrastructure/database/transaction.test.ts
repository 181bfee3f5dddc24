import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { waitForBlockedSessions } from '../../../../test/blocked-sessions';
import { runTransaction } from './transaction';

const { database } = await startFileBackend();
const acquireLock = (transaction, key) =>
  sql`SELECT pg_advisory_xact_lock(${key})`.execute(transaction);

it('runs the victim of a deadlock again', async () => {
  let secondResult;
  const runSecond = vi.fn(async (transaction) => {
    await acquireLock(transaction, 2);
    await acquireLock(transaction, 1);
  });
  const runFirst = vi.fn(async (transaction) => {
    await acquireLock(transaction, 1);
    if (!secondResult) {
      secondResult = runTransaction(database, runSecond);
      await waitForBlockedSessions(database);
      await acquireLock(transaction, 2);
    }
  });

  await runTransaction(database, runFirst);
  await secondResult;

  expect(runFirst.mock.calls.length + runSecond.mock.calls.length).toBe(3);
});

it('does not retry after another error', async () => {
  const operation = vi.fn((transaction) => sql`SELECT 1 / 0`.execute(transaction));
  await expect(runTransaction(database, operation)).rejects.toThrow('division by zero');
  expect(operation).toHaveBeenCalledOnce();
});
