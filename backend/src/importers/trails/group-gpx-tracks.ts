import { groupBy } from '@vadrouille/domain/collections/group-by';
import { getLengthM, measureTrack } from '@vadrouille/domain/trails/track';

import { TRACK_FRAGMENT_MAX_LENGTH_M } from '../catalogue/merge/match-tracks';
import { mergeUnorderedLines } from './merge-lines';
import type { GpxTrack } from './read-gpx';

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
