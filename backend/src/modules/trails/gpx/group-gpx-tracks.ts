import { groupBy } from '@vadrouille/domain/collections/group-by';
import { getLengthM, measureTrack } from '@vadrouille/domain/trails/track';

import { mergeUnorderedLines } from './merge-lines';
import type { GpxTrack } from './read-gpx';

/** Metres. A shorter open track is a fragment of the nearby trail of the same name. */
export const TRACK_FRAGMENT_MAX_LENGTH_M = 1000;

/** Returns one track per trail. Short tracks of one name, or of none, are parts of one trail. */
export function groupGpxTracks(tracks: readonly GpxTrack[]): GpxTrack[] {
  return [...groupBy(tracks, ({ name }) => name).values()].flatMap((sameNameTracks) => {
    const parts = sameNameTracks.flatMap(({ segments }) => segments);
    const meanLengthM = getLengthM(measureTrack(parts)) / sameNameTracks.length;
    if (sameNameTracks.length === 1 || meanLengthM >= TRACK_FRAGMENT_MAX_LENGTH_M)
      return sameNameTracks;
    return { ...sameNameTracks[0], segments: mergeUnorderedLines(parts) };
  });
}
