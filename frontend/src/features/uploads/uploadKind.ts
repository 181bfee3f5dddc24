import type { QueryClient } from '@tanstack/react-query';
import type { Endpoints } from '@vadrouille/domain/api/endpoints';
import type { PhotoFields, UploadedPhoto } from '@vadrouille/domain/photos/photo';
import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { ApiClient } from '@/services/api/apiClient';
import type { WriteKind } from '@/services/api/invalidation';
import type { IconName } from '@/theme/icons';

export interface SendContext {
  /** Sends nothing unless the upload's author is the user signed in. */
  api: ApiClient;
  /** Posts a photo stored on the device, with the other text fields of `POST /photos`. */
  uploadPhoto: (photoId: string, fields?: Omit<PhotoFields, 'id'>) => Promise<UploadedPhoto>;
}

export interface Deletion {
  endpoint: Endpoints['deletePhoto' | 'deleteReply' | 'deleteReview' | 'withdrawSubmission'];
  id: string;
}

/** One kind of contribution that the queue can store, show and send. */
export interface UploadKind<Payload, Result> {
  /** Part of the stored format: a breaking change needs a migration in `uploadsStore.ts`. */
  payloadSchema: z.ZodType<Payload>;
  writeKind: WriteKind;
  icon: IconName;
  /** For example, `{ label: 'Review', subject: 'Pont du Gard' }`. */
  describePayload(payload: Payload, t: TFunction): { label: string; subject: string };
  /** Must be idempotent, since a lost response makes it run again. */
  sendPayload(payload: Payload, context: SendContext): Promise<Result>;
  /** Updates the query cache, before `writeKind` invalidates it. */
  handleSent?(result: Result, payload: Payload, queryClient: QueryClient): Promise<unknown> | void;
  /** The request that removes what `sendPayload` created. */
  getDeletion?(payload: Payload): Deletion | undefined;
  /** Undoes a `sendPayload` that has no deletion, and that may never have reached the server. */
  revertPayload?(payload: Payload, context: SendContext): Promise<unknown>;
  /** An upload replaces its author's queued one of the same kind and key. */
  getReplacementKey?(payload: Payload): string;
  /** The files to delete from the device once the upload is sent or discarded. */
  getPhotoIds?(payload: Payload): string[];
  /** Deletes the upload's files other than photos, once it is sent or discarded. */
  releaseFiles?(payload: Payload): void;
  /** The form that corrects a rejected upload. It reads the draft with `useUploads`. */
  getEditHref?(payload: Payload, uploadId: string): Href;
}

export function defineUploadKind<Payload, Result>(
  kind: UploadKind<Payload, Result>,
): UploadKind<Payload, Result> {
  return kind;
}
