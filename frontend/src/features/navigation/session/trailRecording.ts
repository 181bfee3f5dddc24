import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { computeDurationMin } from '@vadrouille/domain/trails/duration';

import type { RecordingSession } from '@/features/recording/recordingSession';
import {
  type RecordingSource,
  recordingStore,
  updateRecording,
} from '@/features/recording/recordingStore';

/** Returns undefined for a route. */
export function createRecordingSource(plan: NavigationPlan): RecordingSource | undefined {
  if (plan.kind !== 'trail') return undefined;
  const { placeId: id, name } = plan.destination;
  const { distanceKm, gainM, lossM, durationMin, isLoop } = plan.trail;
  const isInverted = plan.isReversed && !isLoop && gainM !== null && lossM !== null;
  const estimate = isInverted
    ? { distanceKm, gainM: lossM, durationMin: computeDurationMin(distanceKm, lossM, gainM) }
    : { distanceKm, gainM, durationMin };
  return { id, name, estimate, isCompleted: false };
}

/** Pauses the recording of `plan` on arrival, so that the way home is not part of the walk. */
export function completeTrailRecording(session: RecordingSession, plan: NavigationPlan): void {
  const source = recordingStore.getState().recording?.source;
  if (plan.kind !== 'trail' || source?.id !== plan.destination.placeId) return;
  updateRecording({ source: { ...source, isCompleted: true } });
  session.pauseRecording();
}
