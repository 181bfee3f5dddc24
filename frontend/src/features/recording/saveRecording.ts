import { COMPLETION_SHARE } from '@vadrouille/domain/navigation/thresholds';
import { convertToTrack } from '@vadrouille/domain/recording/recorded-figures';
import { RECORDING_MIN_LENGTH_M } from '@vadrouille/domain/recording/thresholds';
import type { WalkSummary } from '@vadrouille/domain/walks/walk';

import { findWalk } from '@/services/walks/walksStore';
import { saveWalk } from '@/services/walks/walkStorage';

import type { RecordingSession } from './recordingSession';
import { recordingStore } from './recordingStore';

/**
 * Turns the recording into a walk of the same id, so that a retry makes no duplicate. Discards one
 * that is too short, and returns null. After a rejection, the recording is paused and whole.
 */
export async function saveRecording(
  session: RecordingSession,
  formatDefaultName: (startedAt: string) => string,
): Promise<WalkSummary | null> {
  session.pauseRecording();
  const track = await session.loadTrack();
  const { recording } = recordingStore.getState();
  const startedAtMs = track.segments[0]?.[0]?.timestampMs;
  if (!recording || startedAtMs === undefined || track.distanceM < RECORDING_MIN_LENGTH_M) {
    await session.clearRecording();
    return null;
  }
  const { id, source } = recording;
  const startedAt = new Date(startedAtMs).toISOString();
  const hike = source && !findWalk(source.id) ? source : undefined;
  const isHikeDone =
    hike?.isCompleted ||
    track.distanceM / 1000 >= COMPLETION_SHARE * (hike?.estimate.distanceKm ?? Infinity);
  const walk = await saveWalk({
    id,
    name: source?.name ?? formatDefaultName(startedAt),
    origin: 'recorded',
    createdAt: startedAtMs,
    track: convertToTrack(track),
    timesMs: track.segments.map((points) => points.map(({ timestampMs }) => timestampMs)),
    sourcePlaceId: hike?.id,
    outing: {
      startedAt,
      movingTimeS: Math.round(track.movingTimeS),
      estimate: source?.estimate,
      donePlaceIds: hike && isHikeDone ? [hike.id] : [],
      hasPlacesChecked: false,
    },
  });
  await session.clearRecording();
  return walk;
}
