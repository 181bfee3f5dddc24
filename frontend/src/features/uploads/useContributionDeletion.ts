import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorText } from '@/i18n/useErrorText';
import { ignoredBodySchema } from '@/services/api/apiClient';
import { isConnectionError, isNotFoundError } from '@/services/api/ApiError';
import type { WriteKind } from '@/services/api/invalidation';
import { useApi } from '@/services/api/useApi';
import { showToast } from '@/services/toasts';

import { getUploadKind } from './uploadKinds';
import { deleteUpload, uploadsStore } from './uploadsStore';

/** An upload whose response was lost is still queued, although its contribution is listed. */
function deleteQueuedCopies(path: string): void {
  uploadsStore
    .getState()
    .filter(({ kind, payload }) => getUploadKind(kind).getDeletionPath?.(payload) === path)
    .forEach(deleteUpload);
}

/**
 * Deletes the user's own contribution at the API's `path`. A contribution that is already deleted
 * counts as a success.
 */
export function useContributionDeletion(
  writeKind: WriteKind,
  path: string,
  onSuccess?: () => void,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const { describeError } = useErrorText();
  return useMutation({
    meta: { writeKind },
    mutationFn: () =>
      api.delete(path, ignoredBodySchema).catch((error: unknown) => {
        if (!isNotFoundError(error)) throw error;
      }),
    // Only the response may have been lost.
    retry: (failureCount, error) =>
      failureCount === 0 && isConnectionError(error) && onlineManager.isOnline(),
    retryDelay: 0,
    onSuccess: () => {
      deleteQueuedCopies(path);
      onSuccess?.();
    },
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
  });
}
