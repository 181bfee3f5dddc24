import type { CheckReason } from '@vadrouille/domain/contributions/check-reason';

import type { Database } from '../../infrastructure/database/database';
import {
  deleteFingerprints,
  hasMatchingFingerprint,
  insertFingerprints,
  type RemovalTarget,
} from './removals.repository';

/** Stores fingerprints of `target` that outlive its deletion, until its author's account is deleted. */
export function recordRemoval(transaction: Database, target: RemovalTarget): Promise<void> {
  return insertFingerprints(transaction, target, true);
}

/** Like `recordRemoval`, except that flags on a review do not hide the same text elsewhere. */
export function recordHidingByFlags(transaction: Database, target: RemovalTarget): Promise<void> {
  return insertFingerprints(transaction, target, target.targetType !== 'review');
}

/** Stops hiding content that a moderator approved. An earlier, different version stays recorded. */
export function recordApproval(transaction: Database, target: RemovalTarget): Promise<void> {
  return deleteFingerprints(transaction, target);
}

/** Gives `previously_removed` when the stored `target` repeats or replaces removed content. */
export async function listRemovalReasons(
  database: Database,
  target: RemovalTarget,
): Promise<CheckReason[]> {
  return (await hasMatchingFingerprint(database, target)) ? ['previously_removed'] : [];
}
