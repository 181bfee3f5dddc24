import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorText } from '@/i18n/useErrorText';
import { isConnectionError, isNotFoundError } from '@/services/api/ApiError';
import type { WriteKind } from '@/services/api/invalidation';
import { useApi } from '@/services/api/useApi';
import { showToast } from '@/services/toasts';

import type { Deletion } from './uploadKind';
import { getUploadKind } from './uploadKinds';
import { deleteUpload, uploadsStore } from './uploadsStore';

/** An upload whose response was lost is still queued, although its contribution is listed. */
function deleteQueuedCopies({ endpoint, id }: Deletion): void {
  for (const upload of uploadsStore.getState()) {
    const deletion = getUploadKind(upload.kind).getDeletion?.(upload.payload);
    if (deletion?.endpoint === endpoint && deletion.id === id) deleteUpload(upload);
  }
}

/** Deletes the user's own contribution. One that is already deleted counts as a success. */
export function useContributionDeletion(
  writeKind: WriteKind,
  deletion: Deletion,
  onSuccess?: () => void,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const { describeError } = useErrorText();
  return useMutation({
    meta: { writeKind },
    mutationFn: () =>
      api
        .sendRequest(deletion.endpoint, { params: { id: deletion.id } })
        .catch((error: unknown) => {
          if (!isNotFoundError(error)) throw error;
        }),
    // Only the response may have been lost.
    retry: (failureCount, error) =>
      failureCount === 0 && isConnectionError(error) && onlineManager.isOnline(),
    retryDelay: 0,
    onSuccess: () => {
      deleteQueuedCopies(deletion);
      onSuccess?.();
    },
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
  });
}
