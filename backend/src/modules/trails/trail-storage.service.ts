import { decodeTrack, encodeTrack } from '../../geography/track-codec';
import type { Database } from '../../infrastructure/database/database';
import {
  createElevationFiller,
  type ElevationFiller,
  needsElevationModel,
} from '../elevation/fill-elevation';
import { saveTrailSummaries } from '../places/place-editing.service';
import { describeTrack } from './describe-track';
import { addHighlights } from './highlights/highlights.service';
import { deleteTrailRows, upsertTrails } from './trails.repository';
import type { TrailInput, TrailWrite } from './trails.tables';

/** Fills missing elevation, and computes the statistics and the indexed line. */
export async function prepareTrail(
  input: TrailInput,
  filler: ElevationFiller,
): Promise<TrailWrite> {
  const source = decodeTrack(input.trackData);
  if (!needsElevationModel(source)) {
    return { ...input, ...describeTrack(source), latestModelId: null };
  }
  const { latestModelId } = filler;
  const filledSource = await filler.fillElevation(source);
  if (filledSource === source) return { ...input, ...describeTrack(source), latestModelId };
  const trackData = encodeTrack(filledSource);
  // A reply is computed from the stored track, so the summary uses the same rounded points.
  const description = describeTrack(decodeTrack(trackData));
  return { ...input, ...description, trackData, latestModelId };
}

/** Stores the tracks, and sets the statistics of their places. */
export async function saveTrails(
  transaction: Database,
  writes: readonly TrailWrite[],
): Promise<void> {
  await upsertTrails(transaction, writes);
  await saveTrailSummaries(transaction, await addHighlights(transaction, writes));
}

export async function deleteTrails(
  transaction: Database,
  placeIds: readonly string[],
): Promise<void> {
  await deleteTrailRows(transaction, placeIds);
  await saveTrailSummaries(
    transaction,
    placeIds.map((placeId) => ({ placeId, summary: null })),
  );
}

/** Stores the track of a place that no import owns. */
export async function saveTrail(
  transaction: Database,
  placeId: string,
  trackData: Buffer,
): Promise<void> {
  const filler = await createElevationFiller(transaction);
  const write = await prepareTrail({ placeId, trackHash: null, trackData }, filler);
  await saveTrails(transaction, [write]);
}
