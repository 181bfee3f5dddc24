import { estimateSchema } from '@vadrouille/domain/recording/outing';
import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/createPersistedStore';

const sourceSchema = z.object({
  /** The id of a catalogue hike, or of a private walk. */
  id: z.string(),
  name: z.string(),
  estimate: estimateSchema,
  /** True once guidance has found the trail complete. */
  isCompleted: z.boolean(),
});
export type RecordingSource = z.infer<typeof sourceSchema>;

const recordingSchema = z.object({
  /** Names the log file, and becomes the id of the saved walk. */
  id: z.uuid(),
  /** The run of the app, or the browser tab, that appends to the log. */
  runId: z.uuid(),
  isPaused: z.boolean(),
  source: sourceSchema.optional(),
});
export type Recording = z.infer<typeof recordingSchema>;

/** The recording that is not saved yet. Its fixes are in a log file. */
export const recordingStore = createPersistedStore({
  name: 'recording',
  isBackupExcluded: true,
  version: 1,
  schema: z.object({ recording: recordingSchema.nullable(), recordsGuidance: z.boolean() }),
  initialState: { recording: null, recordsGuidance: true },
});

export function updateRecording(changes: Partial<Recording>): void {
  recordingStore.update((state) => ({
    ...state,
    recording: state.recording && { ...state.recording, ...changes },
  }));
}
