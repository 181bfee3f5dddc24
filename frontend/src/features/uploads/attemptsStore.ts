import { create } from 'zustand';

import { canRetractKind } from './uploadKinds';
import { deleteUpload, releaseUploadFiles, updateUpload, type Upload } from './uploadsStore';

/** The delay before each retry. */
const RETRY_DELAYS_MS = [2000, 8000, 30_000];
/** After its retries an upload stays queued, and is attempted only when a health check passes. */
const HEALTH_POLL_INTERVAL_MS = 15_000;
/** The interval doubles, up to this, each time that an upload fails on a healthy server. */
const MAX_ATTEMPT_INTERVAL_MS = 240_000;

interface Backoff {
  failureCount: number;
  /** Epoch milliseconds. */
  nextAttemptAt: number;
}

interface AttemptsState {
  activeUploadId: string | null;
  backoffs: Partial<Record<string, Backoff>>;
}

/** Not persisted, so that a restart gives every upload its retries again. */
export const useAttemptsStore = create<AttemptsState>(() => ({
  activeUploadId: null,
  backoffs: {},
}));

function setBackoff(uploadId: string, backoff: Backoff | undefined): void {
  useAttemptsStore.setState(({ backoffs }) => ({ backoffs: { ...backoffs, [uploadId]: backoff } }));
}

function getFailureCount(uploadId: string): number {
  return useAttemptsStore.getState().backoffs[uploadId]?.failureCount ?? 0;
}

export function areRetriesExhausted(uploadId: string): boolean {
  return getFailureCount(uploadId) > RETRY_DELAYS_MS.length;
}

export function recordFailure(uploadId: string, retryAfterS: number = 0): void {
  const previousCount = getFailureCount(uploadId);
  const intervalMs = HEALTH_POLL_INTERVAL_MS * 2 ** (previousCount - RETRY_DELAYS_MS.length);
  const backoffMs = RETRY_DELAYS_MS[previousCount] ?? Math.min(intervalMs, MAX_ATTEMPT_INTERVAL_MS);
  const nextAttemptAt = Date.now() + Math.max(backoffMs, retryAfterS * 1000);
  setBackoff(uploadId, { failureCount: previousCount + 1, nextAttemptAt });
}

export function recordFailedHealthCheck(uploadId: string): void {
  const nextAttemptAt = Date.now() + HEALTH_POLL_INTERVAL_MS;
  setBackoff(uploadId, { failureCount: getFailureCount(uploadId), nextAttemptAt });
}

export function resetAttempts(): void {
  useAttemptsStore.setState({ backoffs: {} });
}

export function retryUpload(uploadId: string): void {
  setBackoff(uploadId, undefined);
  updateUpload(uploadId, { refusal: null });
}

/** An attempt whose response was lost may have published `upload`, so a retraction replaces it. */
export function discardUpload(upload: Upload): void {
  if (!canRetractKind(upload.kind)) return deleteUpload(upload);
  updateUpload(upload.id, { isRetracted: true, refusal: null });
  setBackoff(upload.id, undefined);
  releaseUploadFiles(upload);
}

export type UploadStatus = 'sending' | 'waiting' | 'rejected';

export function useUploadStatus({ id, refusal }: Upload): UploadStatus {
  const isSending = useAttemptsStore(({ activeUploadId }) => activeUploadId === id);
  if (refusal) return 'rejected';
  return isSending ? 'sending' : 'waiting';
}
