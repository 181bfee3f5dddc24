import { simplifyTrack } from '@vadrouille/domain/trails/simplify-track';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import { trailSummarySchema } from '@vadrouille/domain/trails/trail-summary';

import type { Database } from '../../infrastructure/database/database';
import { type ElevationFiller, needsElevationModel } from './fill-elevation';
import { type AttributedTrack, decodeTrack, encodeTrack } from './track-codec';
import { removeElevations } from './trail-reply';
import { type TrailInput, type TrailWrite, upsertTrails } from './trails.repository';

function describeTrack(source: AttributedTrack): Pick<TrailWrite, 'summary' | 'line'> {
  const statistics = computeTrailStatistics(source.track, source);
  return {
    summary: trailSummarySchema.parse({ ...statistics, isDemo: source.isDemo ?? false }),
    line: removeElevations(simplifyTrack(source.track)),
  };
}

async function prepareTrail(input: TrailInput, filler: ElevationFiller): Promise<TrailWrite> {
  const source = decodeTrack(input.trackData);
  if (!needsElevationModel(source)) {
    return { ...input, ...describeTrack(source), latestModelId: null };
  }
  const trackData = encodeTrack(await filler.fillElevation(source));
  // A reply is computed from the stored track, so the summary uses the same rounded points.
  const description = describeTrack(decodeTrack(trackData));
  return { ...input, ...description, trackData, latestModelId: filler.latestModelId };
}

/** Fills missing elevation, stores each track and sets the figures of its place. */
export async function saveTrails(
  transaction: Database,
  inputs: readonly TrailInput[],
  filler: ElevationFiller,
): Promise<void> {
  const writes: TrailWrite[] = [];
  for (const input of inputs) writes.push(await prepareTrail(input, filler));
  await upsertTrails(transaction, writes);
}
