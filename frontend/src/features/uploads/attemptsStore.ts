import { create } from 'zustand';

import { setRefusal, type Upload } from './uploadsStore';

/** The delay before each retry. After the last, an upload waits for `resetAttempts`. */
const RETRY_DELAYS_MS = [2000, 8000, 30_000];

interface Backoff {
  failureCount: number;
  /** Epoch milliseconds. Infinity once the retries are spent. */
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

export function recordFailure(uploadId: string, retryAfterS: number = 0): void {
  const previousCount = useAttemptsStore.getState().backoffs[uploadId]?.failureCount ?? 0;
  const delayMs = Math.max(RETRY_DELAYS_MS[previousCount] ?? Infinity, retryAfterS * 1000);
  setBackoff(uploadId, { failureCount: previousCount + 1, nextAttemptAt: Date.now() + delayMs });
}

export function resetAttempts(): void {
  useAttemptsStore.setState({ backoffs: {} });
}

export function retryUpload(uploadId: string): void {
  setBackoff(uploadId, undefined);
  setRefusal(uploadId, null);
}

export type UploadStatus = 'sending' | 'waiting' | 'refused';

export function useUploadStatus({ id, refusal }: Upload): UploadStatus {
  const isSending = useAttemptsStore(({ activeUploadId }) => activeUploadId === id);
  if (refusal) return 'refused';
  return isSending ? 'sending' : 'waiting';
}
