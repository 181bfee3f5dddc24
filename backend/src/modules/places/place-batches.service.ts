import pMap from 'p-map';

import type { Database } from '../../infrastructure/database/database';
import { type BatchWriter, runTransaction } from '../../infrastructure/database/transaction';
import { splitBatches } from '../../infrastructure/split-batches';
import { lockPlaces, markBulkChange } from './place-editing.repository';

/** A transaction of this size takes about 0.1 s, which is then the longest wait of a user's write. */
export const BATCH_PLACE_COUNT = 200;

/** This process computes one batch while PostgreSQL writes the other. */
const CONCURRENT_BATCH_COUNT = 2;

/** Calls `writeBatch` in a transaction that has locked the existing places of `placeIds`. */
export function writePlaceBatch(
  database: Database,
  placeIds: readonly string[],
  writeBatch: BatchWriter,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await markBulkChange(transaction);
    await lockPlaces(transaction, placeIds);
    await writeBatch(transaction, placeIds);
  });
}

/** Writes any number of places, in one short transaction per batch. */
export async function writePlaceBatches(
  database: Database,
  placeIds: readonly string[],
  writeBatch: BatchWriter,
): Promise<void> {
  await pMap(
    splitBatches(placeIds, BATCH_PLACE_COUNT),
    (batchIds) => writePlaceBatch(database, batchIds, writeBatch),
    { concurrency: CONCURRENT_BATCH_COUNT },
  );
}
