import { placeCategorySchema } from '@vadrouille/domain/places/category';
import { z } from 'zod';

import { uploadRejectionSchema } from '@/features/uploads/uploadRejection';
import { dequeueUpload, releasePhotos, type Upload } from '@/features/uploads/uploadsStore';
import { releaseGpxFile } from '@/services/gpx/releaseGpxFile';
import { storedGpxSchema } from '@/services/gpx/storedGpx';
import { createPersistedStore } from '@/services/storage/createPersistedStore';

const draftSchema = z.object({
  photoIds: z.array(z.string()),
  name: z.string(),
  category: placeCategorySchema.nullable(),
  coordinates: z.object({ lon: z.number(), lat: z.number() }).nullable(),
  description: z.string(),
  gpxFile: storedGpxSchema.optional(),
  /** The server's error response when this draft was last sent. */
  refusal: uploadRejectionSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  photoIds: [],
  name: '',
  category: null,
  coordinates: null,
  description: '',
  refusal: null,
};

/** One draft per user id. */
const draftsStore = createPersistedStore({
  name: 'submissionDrafts',
  version: 1,
  schema: z.record(z.string(), draftSchema),
  initialState: {},
});

/** The pin does not count, since the form places it by itself. */
function hasContent({ photoIds, name, category, description }: Draft): boolean {
  return photoIds.length > 0 || category !== null || (name + description).trim() !== '';
}

export function findDraft(userId: string): Draft | undefined {
  return draftsStore.getState()[userId];
}

/** A `draft` without content removes the stored one, and leaves its photo files. */
export function saveDraft(userId: string, draft: Draft): void {
  // Also protects a stored draft that could not be read.
  if (!hasContent(draft) && !findDraft(userId)) return;
  draftsStore.update(({ [userId]: _previousDraft, ...otherDrafts }) =>
    hasContent(draft) ? { ...otherDrafts, [userId]: draft } : otherDrafts,
  );
}

export function discardDraft(userId: string): void {
  releasePhotos(findDraft(userId)?.photoIds ?? []);
  releaseGpxFile(findDraft(userId)?.gpxFile);
  saveDraft(userId, EMPTY_DRAFT);
}

/** Removes a rejected submission from the queue, to replace its author's draft. */
export function moveUploadToDraft({ id, userId, payload, refusal }: Upload<'submission'>): void {
  const { photoIds, name, category, lon, lat, description, gpxFile } = payload;
  releasePhotos(findDraft(userId)?.photoIds.filter((photoId) => !photoIds.includes(photoId)) ?? []);
  const replacedGpxFile = findDraft(userId)?.gpxFile;
  if (replacedGpxFile?.id !== gpxFile?.id) releaseGpxFile(replacedGpxFile);
  saveDraft(userId, {
    photoIds,
    name,
    category,
    coordinates: { lon, lat },
    description: description ?? '',
    gpxFile,
    refusal,
  });
  dequeueUpload(id);
}
