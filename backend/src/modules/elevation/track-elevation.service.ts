import { MAX_ROUTE_SPAN_M } from '@vadrouille/domain/routing/limits';
import { roundPoint } from '@vadrouille/domain/trails/simplify-track';
import { getLengthM, measureTrack, type Track } from '@vadrouille/domain/trails/track';

import type { Database } from '../../infrastructure/database/database';
import { createElevationFiller } from './fill-elevation';

/** Resolves to null outside the fine models, and for a track longer than a walking route's span. */
export async function sampleTrackElevation(
  database: Database,
  track: Track,
): Promise<Track | null> {
  if (getLengthM(measureTrack(track)) > MAX_ROUTE_SPAN_M.walk) return null;
  const sampledTrack = await (await createElevationFiller(database)).sampleTrack(track);
  return sampledTrack?.map((points) => points.map(roundPoint)) ?? null;
}
