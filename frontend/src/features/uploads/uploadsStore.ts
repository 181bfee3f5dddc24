import { useMemo } from 'react';
import { z } from 'zod';

import { deletePhotoFile } from '@/services/photos/photoFiles';
import { useSessionUser } from '@/services/session/session';
import { createPersistedStore } from '@/services/storage/createPersistedStore';

import { type UploadRejection, uploadRejectionSchema } from './uploadRejection';
import {
  getUploadKind,
  UPLOAD_KINDS,
  type UploadKindName,
  type UploadPayload,
} from './uploadKinds';

export interface Upload<Name extends UploadKindName = UploadKindName> {
  id: string;
  userId: string;
  kind: Name;
  payload: UploadPayload<Name>;
  createdAt: string;
  /** A rejected upload is not sent again until the user retries or edits it. */
  refusal: UploadRejection | null;
  /** The user has discarded it. It stays, unlisted, until the server has undone it too. */
  isRetracted?: boolean;
}

const uploadSchema = z.union(
  Object.entries(UPLOAD_KINDS).map(([name, { payloadSchema }]) =>
    z.object({
      id: z.string(),
      userId: z.string(),
      kind: z.literal(name),
      payload: payloadSchema,
      createdAt: z.iso.datetime(),
      refusal: uploadRejectionSchema.nullable(),
      isRetracted: z.boolean().optional(),
    }),
  ),
) as z.ZodType as z.ZodType<Upload>;

/** The unsent uploads of every user of the device, oldest first. */
export const uploadsStore = createPersistedStore({
  name: 'uploads',
  version: 1,
  schema: z.array(uploadSchema),
  initialState: [],
});

/** Returns the signed-in user's unsent uploads, oldest first. */
export function useUploads<Name extends UploadKindName>(kind?: Name): Upload<Name>[] {
  const userId = useSessionUser()?.id;
  const uploads = uploadsStore.useStore((state) => state);
  return useMemo(
    () =>
      uploads.filter(
        (upload) =>
          upload.userId === userId && !upload.isRetracted && upload.kind === (kind ?? upload.kind),
      ) as Upload<Name>[],
    [uploads, userId, kind],
  );
}

/** Equal for the uploads of one user that concern the same contribution. */
export function getQueueKey({ id, userId, kind, payload }: Upload): string {
  return [userId, kind, getUploadKind(kind).getReplacementKey?.(payload) ?? id].join('/');
}

export function listPhotoIds({ kind, payload }: Upload): string[] {
  return getUploadKind(kind).getPhotoIds?.(payload) ?? [];
}

/** Deletes the files of `photoIds`, except those that a queued upload needs. */
export function releasePhotos(photoIds: readonly string[]): void {
  const queuedPhotoIds = uploadsStore
    .getState()
    .filter(({ isRetracted }) => !isRetracted)
    .flatMap(listPhotoIds);
  const unusedPhotoIds = photoIds.filter((photoId) => !queuedPhotoIds.includes(photoId));
  void Promise.allSettled(unusedPhotoIds.map(deletePhotoFile));
}

/** Keeps the upload's photo files, for a form that reuses them. */
export function dequeueUpload(uploadId: string): void {
  uploadsStore.update((uploads) => uploads.filter(({ id }) => id !== uploadId));
}

export function releaseUploadFiles(upload: Upload): void {
  releasePhotos(listPhotoIds(upload));
  getUploadKind(upload.kind).releaseFiles?.(upload.payload);
}

/** Removes `upload` and its files from the device only. */
export function deleteUpload(upload: Upload): void {
  dequeueUpload(upload.id);
  releaseUploadFiles(upload);
}

export function updateUpload(
  uploadId: string,
  changes: Pick<Upload, 'refusal' | 'isRetracted'>,
): void {
  uploadsStore.update((uploads) =>
    uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
  );
}
