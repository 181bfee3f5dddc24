import { ConflictError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import {
  hasTombstone,
  insertTombstone,
  lockTombstone,
  type TombstoneKey,
} from './tombstones.repository';

/**
 * Call it before the transaction that deletes a contribution, which may not exist yet. A create in
 * flight has then either committed, or will fail `assertNotDeleted`.
 */
export function recordDeletion(database: Database, key: TombstoneKey): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockTombstone(transaction, key);
    await insertTombstone(transaction, key);
  });
}

/** Call it in the transaction of a create, which must not undo a deletion when late or repeated. */
export async function assertNotDeleted(transaction: Database, key: TombstoneKey): Promise<void> {
  await lockTombstone(transaction, key);
  if (await hasTombstone(transaction, key)) {
    throw new ConflictError('already_deleted', `id (${key.id}) belongs to a deleted contribution`);
  }
}
