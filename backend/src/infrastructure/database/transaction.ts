import type { Database } from './database';
import { hasSqlState, SQL_STATE } from './database-errors';

const MAX_ATTEMPT_COUNT = 4;

export type BatchWriter = (transaction: Database, ids: readonly string[]) => Promise<void>;

const deferredWrites = new WeakMap<Database, Map<BatchWriter, string[]>>();

/**
 * Calls `writeBatch` once just before `transaction` commits, with the `ids` of every such call.
 * `transaction` must come from `runTransaction`.
 */
export function deferUntilCommit(
  transaction: Database,
  writeBatch: BatchWriter,
  ids: readonly string[],
): void {
  const idsByWriter = deferredWrites.get(transaction);
  if (!idsByWriter) throw new Error('transaction must be an open transaction of runTransaction');
  idsByWriter.set(writeBatch, [...new Set([...(idsByWriter.get(writeBatch) ?? []), ...ids])]);
}

/** Runs the writes that `deferUntilCommit` has queued so far. */
export async function flushDeferredWrites(transaction: Database): Promise<void> {
  const idsByWriter = deferredWrites.get(transaction) ?? [];
  deferredWrites.set(transaction, new Map());
  for (const [writeBatch, ids] of idsByWriter) await writeBatch(transaction, ids);
}

/**
 * Runs `operation` in a transaction, and runs it again when a deadlock rolls it back. Its effects
 * outside the database must therefore be idempotent.
 *
 * A transaction takes its locks in this order, and the rows of one table by ascending id:
 * 1. the acting user's row;
 * 2. existing content: submissions, dangers, reviews, replies, photos;
 * 3. the users whom its new rows reference;
 * 4. published places, then their `place_weather` rows.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      // eslint-disable-next-line no-restricted-syntax
      return await database.transaction().execute(async (transaction) => {
        deferredWrites.set(transaction, new Map());
        const result = await operation(transaction);
        await flushDeferredWrites(transaction);
        deferredWrites.delete(transaction);
        return result;
      });
    } catch (error) {
      const isDeadlock = hasSqlState(error, SQL_STATE.deadlockDetected);
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Runs the reads of `operation` on one snapshot. They lock no row, so they need no retry. */
export function readSnapshot<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  // eslint-disable-next-line no-restricted-syntax
  return database.transaction().setIsolationLevel('repeatable read').execute(operation);
}
