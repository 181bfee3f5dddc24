import { setImmediate } from 'node:timers/promises';

import type { Database } from '../../infrastructure/database/database';
import {
  createElevationFiller,
  type ElevationFiller,
} from '../../modules/elevation/fill-elevation';
import { writePlaceBatch, writePlaceBatches } from '../../modules/places/place-batches.service';
import { deleteTrails, prepareTrail, saveTrails } from '../../modules/trails/trail-storage.service';
import type { TrailInput, TrailWrite } from '../../modules/trails/trails.tables';
import type { PublicationContext } from '../pipeline/import-context';
import {
  listOrphanedTrailIds,
  listOutdatedTrailIds,
  listTrailInputs,
} from './imported-trails.repository';

/** Tracks decoded at a time, which bounds the memory of the step. */
const BATCH_TRAIL_COUNT = 100;

async function prepareBatch(
  inputs: readonly TrailInput[],
  filler: ElevationFiller,
): Promise<TrailWrite[]> {
  // The previous batch is sent first, so the server writes it while this one is computed.
  await setImmediate();
  const writes: TrailWrite[] = [];
  for (const input of inputs) writes.push(await prepareTrail(input, filler));
  return writes;
}

function writeTrails(database: Database, writes: readonly TrailWrite[]): Promise<void> {
  const placeIds = writes.map(({ placeId }) => placeId);
  return writePlaceBatch(database, placeIds, (transaction) => saveTrails(transaction, writes));
}

/** Computes the trails whose track has changed, or that a new elevation model may cover. */
export async function refreshTrails(context: PublicationContext): Promise<void> {
  const { database, force, reportProgress } = context;
  await writePlaceBatches(database, await listOrphanedTrailIds(database), deleteTrails);
  const placeIds = await listOutdatedTrailIds(database, { includeUnchanged: force });
  if (placeIds.length === 0) return;
  reportProgress(`Computing ${placeIds.length} ${placeIds.length === 1 ? 'trail' : 'trails'}`);
  const filler = await createElevationFiller(database);
  let writes: TrailWrite[] = [];
  for (let start = 0; start < placeIds.length; start += BATCH_TRAIL_COUNT) {
    const batchIds = placeIds.slice(start, start + BATCH_TRAIL_COUNT);
    const inputs = await listTrailInputs(database, batchIds);
    [, writes] = await Promise.all([writeTrails(database, writes), prepareBatch(inputs, filler)]);
  }
  await writeTrails(database, writes);
}
