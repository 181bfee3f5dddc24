import { truncateText } from '@vadrouille/domain/i18n/truncate-text';
import type { FileTrack, TrackDocument } from '@vadrouille/domain/track-files/track-document';
import { joinAdjacentSegments } from '@vadrouille/domain/trails/join-segments';
import { limitPointCount } from '@vadrouille/domain/walks/limit-point-count';
import { WALK_MAX_SEGMENT_COUNT, WALK_NAME_MAX_LENGTH } from '@vadrouille/domain/walks/limits';
import type { WalkSummary } from '@vadrouille/domain/walks/walk';

import { createTimeSlicer } from '@/services/createTimeSlicer';
import type { FileSource } from '@/services/track-files/pendingTrackFile';
import { TrackFileError } from '@/services/track-files/TrackFileError';
import { saveWalk } from '@/services/walks/walkStorage';

export type OpenedFile = TrackDocument & { fileName?: string };

export async function openTrackFile(source: FileSource): Promise<OpenedFile> {
  const file = source();
  const { readTrackFile } = await import('@/services/track-files/readTrackFile');
  // An Android document may have an opaque id for a name.
  const fileName = /([^/:]+)\.\w+$/.exec(file.name)?.[1];
  return { ...(await readTrackFile(file)), fileName };
}

/** Saves `tracks` as one walk, with all the waypoints of `file`. */
export async function importTracks(
  file: OpenedFile,
  tracks: readonly FileTrack[],
  defaultName: string,
): Promise<WalkSummary> {
  const yieldIfDue = createTimeSlicer();
  const segments = joinAdjacentSegments(tracks.flatMap((track) => track.segments));
  if (segments.length > WALK_MAX_SEGMENT_COUNT) throw new TrackFileError('tooManyParts');
  const track = limitPointCount(segments);
  const timesMs = track.map((points) => points.map((point) => file.timesMs.get(point) ?? NaN));
  const trackName = tracks.length === 1 ? tracks[0]?.name : undefined;
  const name = trackName ?? file.name ?? file.fileName ?? defaultName;
  const hasTimes = track.length > 0 && timesMs.every((times) => times.every(Number.isFinite));
  await yieldIfDue();
  return saveWalk({
    name: truncateText(name, WALK_NAME_MAX_LENGTH),
    origin: 'file',
    track,
    timesMs: hasTimes ? timesMs : undefined,
    waypoints: file.waypoints,
  });
}
