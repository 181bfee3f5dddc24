import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { HOUR_MS } from '@vadrouille/domain/units/durations';

import { recordingStore, updateRecording } from '@/features/recording/recordingStore';
import { saveRecording } from '@/features/recording/saveRecording';
import { useRecordingSession, useRecordingStatus } from '@/features/recording/useRecording';
import { useDefaultWalkName } from '@/features/recording/useRecordingActions';

import { createRecordingSource } from './session/trailRecording';

/** A recording that has been stopped for longer (ms) belongs to another walk. */
const SAME_WALK_TIMEOUT_MS = 6 * HOUR_MS;

/** Returns a function that records a trail's guidance if `recordsGuidance` is set. */
export function useTrailRecordingStart(): (plan: NavigationPlan) => Promise<void> {
  const session = useRecordingSession();
  const status = useRecordingStatus();
  const formatDefaultName = useDefaultWalkName();

  async function saveEarlierWalk(): Promise<void> {
    const endMs = (await session.loadTrack()).segments.at(-1)?.at(-1)?.timestampMs ?? 0;
    const isCompleted = recordingStore.getState().recording?.source?.isCompleted;
    if (isCompleted || Date.now() - endMs > SAME_WALK_TIMEOUT_MS) {
      await saveRecording(session, formatDefaultName);
    }
  }

  return async (plan) => {
    const source = createRecordingSource(plan);
    if (!source) return;
    if (status !== 'recording') {
      if (!recordingStore.getState().recordsGuidance) return;
      // After a failure the earlier recording is whole, and guidance offers to continue it.
      if (
        status !== 'idle' &&
        !(await saveEarlierWalk().then(
          () => true,
          () => false,
        ))
      )
        return;
      await session.startRecording();
    }
    updateRecording({ source });
  };
}
