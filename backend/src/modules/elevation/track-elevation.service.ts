import { roundToTenth } from '@vadrouille/domain/math/round-to-tenth';
import { MAX_ROUTE_SPAN_M } from '@vadrouille/domain/routing/limits';
import {
  getLengthM,
  measureTrack,
  type Track,
  type TrackPoint,
} from '@vadrouille/domain/trails/track';

import type { Database } from '../../infrastructure/database/database';
import { createElevationFiller } from './fill-elevation';

function roundPoint([lon, lat, elevationM]: TrackPoint): TrackPoint {
  const position: [number, number] = [Number(lon.toFixed(6)), Number(lat.toFixed(6))];
  return elevationM === undefined ? position : [...position, roundToTenth(elevationM)];
}

/** Resolves to null outside the fine models, and for a track longer than a walking route's span. */
export async function sampleTrackElevation(
  database: Database,
  track: Track,
): Promise<Track | null> {
  if (getLengthM(measureTrack(track)) > MAX_ROUTE_SPAN_M.walk) return null;
  const sampledTrack = await (await createElevationFiller(database)).sampleTrack(track);
  return sampledTrack?.map((points) => points.map(roundPoint)) ?? null;
}
