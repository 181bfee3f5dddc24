import { ApiError } from '@/services/api/ApiError';
import { createUuid } from '@/services/createUuid';
import { getSession } from '@/services/session/session';

import {
  getUploadKind,
  type UploadKindName,
  type UploadPayload,
  type UploadResult,
} from './uploadKinds';
import { discardUpload, type Upload, uploadsStore } from './uploadsStore';

/** Milliseconds for which a form waits for the first attempt, which then goes on without it. */
const OUTCOME_TIMEOUT_MS = 5000;

export type UploadOutcome<Result> = { status: 'sent'; result: Result } | { status: 'queued' };

const outcomeListeners = new Map<string, (outcome: UploadOutcome<unknown> | ApiError) => void>();

/** Settles the `enqueueUpload` call of `uploadId`. Returns false when it is already settled. */
export function reportOutcome(
  uploadId: string,
  outcome: UploadOutcome<unknown> | ApiError,
): boolean {
  const listener = outcomeListeners.get(uploadId);
  listener?.(outcome);
  return outcomeListeners.delete(uploadId);
}

function waitForOutcome(uploadId: string): Promise<UploadOutcome<unknown>> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reportOutcome(uploadId, { status: 'queued' }),
      OUTCOME_TIMEOUT_MS,
    );
    outcomeListeners.set(uploadId, (outcome) => {
      clearTimeout(timer);
      if (outcome instanceof ApiError) reject(outcome);
      else resolve(outcome);
    });
  });
}

function getQueueKey({ id, userId, kind, payload }: Upload): string {
  return [userId, kind, getUploadKind(kind).getReplacementKey?.(payload) ?? id].join('/');
}

/**
 * Stores a contribution of the signed-in user, and resolves after its first attempt. It rejects,
 * and leaves the draft and its photo files to the caller, with a `ZodError` for an invalid `payload`
 * or with the `ApiError` of a refusal. A refusal after `queued` stays in the queue.
 */
export async function enqueueUpload<Name extends UploadKindName>(
  kind: Name,
  payload: UploadPayload<Name>,
): Promise<UploadOutcome<UploadResult<Name>>> {
  const userId = getSession()?.user.id;
  if (userId === undefined) {
    throw new ApiError(`An upload of kind (${kind}) needs a session`, {
      status: 401,
      code: 'unauthorized',
    });
  }
  const upload: Upload = {
    id: createUuid(),
    userId,
    kind,
    payload: getUploadKind(kind).payloadSchema.parse(payload) as Upload['payload'],
    createdAt: new Date().toISOString(),
    refusal: null,
  };
  const replacedUploads = uploadsStore
    .getState()
    .filter((queuedUpload) => getQueueKey(queuedUpload) === getQueueKey(upload));
  const outcome = waitForOutcome(upload.id);
  uploadsStore.update((uploads) => [...uploads, upload]);
  replacedUploads.forEach(discardUpload);
  return outcome as Promise<UploadOutcome<UploadResult<Name>>>;
}
