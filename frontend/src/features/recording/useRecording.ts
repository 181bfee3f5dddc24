import { useServices } from '@/services/ServicesContext';

import { getRecordingSession, type RecordingSession } from './recordingSession';
import { recordingStore } from './recordingStore';

/** `interrupted` means that the app was closed while it recorded. */
export type RecordingStatus = 'idle' | 'recording' | 'paused' | 'interrupted';

export function useRecordingSession(): RecordingSession {
  return getRecordingSession(useServices());
}

export function useRecordingStatus(): RecordingStatus {
  const { runId } = useRecordingSession();
  return recordingStore.useStore(({ recording }) => {
    if (!recording) return 'idle';
    if (recording.isPaused) return 'paused';
    return recording.runId === runId ? 'recording' : 'interrupted';
  });
}
