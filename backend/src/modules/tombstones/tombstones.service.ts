import { ConflictError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { hasTombstone, insertTombstone } from './tombstones.repository';

/** Call it in the transaction in which an author deletes the contribution `id`. */
export function recordDeletion(transaction: Database, id: string): Promise<void> {
  return insertTombstone(transaction, id);
}

/** A device that lost a response repeats its create, which must not undo a later deletion. */
export async function assertNotDeleted(database: Database, id: string): Promise<void> {
  if (await hasTombstone(database, id)) {
    throw new ConflictError('already_deleted', `id (${id}) belongs to a deleted contribution`);
  }
}
