import { simplifyTrack } from '@vadrouille/domain/trails/simplify-track';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import { trailSummarySchema } from '@vadrouille/domain/trails/trail-summary';

import { type AttributedTrack, decodeTrack, encodeTrack } from '../../geography/track-codec';
import type { Database } from '../../infrastructure/database/database';
import {
  createElevationFiller,
  type ElevationFiller,
  needsElevationModel,
} from '../elevation/fill-elevation';
import { saveTrailSummaries } from '../places/place-editing.service';
import { removeElevations } from './trail-reply';
import { deleteTrailRows, upsertTrails } from './trails.repository';
import type { TrailInput, TrailWrite } from './trails.tables';

function describeTrack(source: AttributedTrack): Pick<TrailWrite, 'summary' | 'line'> {
  const statistics = computeTrailStatistics(source.track, source);
  return {
    summary: trailSummarySchema.parse({ ...statistics, isDemo: source.isDemo ?? false }),
    line: removeElevations(simplifyTrack(source.track)),
  };
}

/** Fills missing elevation, and computes the statistics and the indexed line. */
export async function prepareTrail(
  input: TrailInput,
  filler: ElevationFiller,
): Promise<TrailWrite> {
  const source = decodeTrack(input.trackData);
  if (!needsElevationModel(source)) {
    return { ...input, ...describeTrack(source), latestModelId: null };
  }
  const trackData = encodeTrack(await filler.fillElevation(source));
  // A reply is computed from the stored track, so the summary uses the same rounded points.
  const description = describeTrack(decodeTrack(trackData));
  return { ...input, ...description, trackData, latestModelId: filler.latestModelId };
}

/** Stores the tracks, and sets the statistics of their places. */
export async function saveTrails(
  transaction: Database,
  writes: readonly TrailWrite[],
): Promise<void> {
  await upsertTrails(transaction, writes);
  await saveTrailSummaries(transaction, writes);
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
