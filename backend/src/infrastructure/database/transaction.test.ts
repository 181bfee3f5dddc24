import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { waitForBlockedSessions } from '../../../../test/blocked-sessions';
import { deferUntilCommit, runTransaction } from './transaction';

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

it('runs a deferred write once, after the operation and with the ids of every call', async () => {
  const writeBatch = vi.fn();
  await runTransaction(database, async (transaction) => {
    deferUntilCommit(transaction, writeBatch, ['a', 'b']);
    deferUntilCommit(transaction, writeBatch, ['b', 'c']);
    expect(writeBatch).not.toHaveBeenCalled();
  });
  expect(writeBatch.mock.calls.map(([, ids]) => ids)).toEqual([['a', 'b', 'c']]);
  expect(() => deferUntilCommit(database, writeBatch, ['a'])).toThrow('runTransaction');
});
