import { setImmediate } from 'node:timers/promises';

import { createElevationFiller, type ElevationFiller } from '../../modules/trails/fill-elevation';
import { prepareTrail } from '../../modules/trails/trail-storage.service';
import {
  type TrailInput,
  type TrailWrite,
  upsertTrails,
} from '../../modules/trails/trails.repository';
import type { ImportContext } from '../pipeline/import-context';
import {
  deleteOrphanedTrails,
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

/** Computes the trails whose track has changed, or that a new elevation model may cover. */
export async function refreshTrails(context: ImportContext): Promise<void> {
  const { transaction, force, readPaths, reportProgress } = context;
  if (readPaths.size === 0) return;

  await deleteOrphanedTrails(transaction);
  const placeIds = await listOutdatedTrailIds(transaction, { includeUnchanged: force });
  if (placeIds.length === 0) return;
  reportProgress(`Computing ${placeIds.length} ${placeIds.length === 1 ? 'trail' : 'trails'}`);
  const filler = await createElevationFiller(transaction);
  let writes: TrailWrite[] = [];
  for (let start = 0; start < placeIds.length; start += BATCH_TRAIL_COUNT) {
    const batchIds = placeIds.slice(start, start + BATCH_TRAIL_COUNT);
    const inputs = await listTrailInputs(transaction, batchIds);
    [, writes] = await Promise.all([
      upsertTrails(transaction, writes),
      prepareBatch(inputs, filler),
    ]);
  }
  await upsertTrails(transaction, writes);
}
