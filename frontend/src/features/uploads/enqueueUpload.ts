import { ApiError } from '@/services/api/ApiError';
import { createUuid } from '@/services/createUuid';
import { getSession } from '@/services/session/session';

import {
  getUploadKind,
  type UploadKindName,
  type UploadPayload,
  type UploadResult,
} from './uploadKinds';
import { getQueueKey, releaseUploadFiles, type Upload, uploadsStore } from './uploadsStore';

/** Milliseconds for which a form waits for the first attempt, which then goes on without it. */
const OUTCOME_TIMEOUT_MS = 5000;

/** The reason why an upload is queued. */
export type QueueCause = 'connection' | 'server' | 'session';
export type UploadOutcome<Result> =
  { status: 'sent'; result: Result } | { status: 'queued'; cause: QueueCause };

interface EnqueueOptions {
  /** Returns false once the caller cannot take back a rejected payload, which then stays queued. */
  isFormOpen?: () => boolean;
  /** Called once the upload is on disk, from which point the caller's own copy is redundant. */
  onStored?: () => void;
}

type OutcomeListener = (outcome: UploadOutcome<unknown> | ApiError) => boolean;

const outcomeListeners = new Map<string, OutcomeListener>();

/** Settles the `enqueueUpload` call of `uploadId`. Returns false unless an open form receives it. */
export function reportOutcome(
  uploadId: string,
  outcome: UploadOutcome<unknown> | ApiError,
): boolean {
  const listener = outcomeListeners.get(uploadId);
  outcomeListeners.delete(uploadId);
  return listener?.(outcome) ?? false;
}

function waitForOutcome(
  uploadId: string,
  isFormOpen: () => boolean,
): Promise<UploadOutcome<unknown> | ApiError> {
  return new Promise((resolve) => {
    const timer = setTimeout(
      () => reportOutcome(uploadId, { status: 'queued', cause: 'connection' }),
      OUTCOME_TIMEOUT_MS,
    );
    outcomeListeners.set(uploadId, (outcome) => {
      clearTimeout(timer);
      resolve(outcome);
      return isFormOpen();
    });
  });
}

/**
 * Stores a contribution of the signed-in user, and resolves after its first attempt. It rejects,
 * and leaves the draft and its photo files to the caller, with a `ZodError` for an invalid `payload`,
 * or with an `ApiError` when the upload is rejected or can be neither sent nor stored. A rejection
 * after `queued` stays in the queue.
 */
export async function enqueueUpload<Name extends UploadKindName>(
  kind: Name,
  payload: UploadPayload<Name>,
  { isFormOpen = (): boolean => true, onStored }: EnqueueOptions = {},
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
  const isReplaced = (queuedUpload: Upload): boolean =>
    !queuedUpload.isRetracted && getQueueKey(queuedUpload) === getQueueKey(upload);
  const replacedUploads = uploadsStore.getState().filter(isReplaced);
  const replaceUploads = (replacements: Upload[]): Promise<boolean> =>
    uploadsStore.commit((uploads) => [
      ...uploads.filter((queuedUpload) => !isReplaced(queuedUpload)),
      ...replacements,
    ]);

  const pendingOutcome = waitForOutcome(upload.id, isFormOpen);
  const isStored = await replaceUploads([upload]);
  if (isStored) onStored?.();
  const outcome = await pendingOutcome;
  if (outcome instanceof ApiError) throw outcome;
  if (outcome.status === 'queued' && !isStored && isFormOpen()) {
    await replaceUploads(replacedUploads);
    throw new ApiError(`An upload of kind (${kind}) could be neither sent nor stored`, {
      status: 507,
      code: 'not_saved',
    });
  }
  replacedUploads.forEach(releaseUploadFiles);
  return outcome as UploadOutcome<UploadResult<Name>>;
}
