import { createElevationFiller } from '../../modules/trails/fill-elevation';
import { saveTrails } from '../../modules/trails/trail-storage.service';
import type { ImportContext } from '../pipeline/import-context';
import {
  deleteOrphanedTrails,
  listOutdatedTrailIds,
  listTrailInputs,
} from './imported-trails.repository';

/** Tracks decoded at a time, which bounds the memory of the step. */
const BATCH_TRAIL_COUNT = 100;

/** Computes the trails whose track has changed, or that a new elevation model may cover. */
export async function refreshTrails(context: ImportContext): Promise<void> {
  const { transaction, force, readPaths, reportProgress } = context;
  if (readPaths.size === 0) return;

  await deleteOrphanedTrails(transaction);
  const placeIds = await listOutdatedTrailIds(transaction, { includeUnchanged: force });
  if (placeIds.length === 0) return;
  reportProgress(`Computing ${placeIds.length} ${placeIds.length === 1 ? 'trail' : 'trails'}`);
  const filler = await createElevationFiller(transaction);
  for (let start = 0; start < placeIds.length; start += BATCH_TRAIL_COUNT) {
    const batchIds = placeIds.slice(start, start + BATCH_TRAIL_COUNT);
    await saveTrails(transaction, await listTrailInputs(transaction, batchIds), filler);
  }
}
