import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ignoredBodySchema } from '@/services/api/apiClient';
import { isNotFoundError } from '@/services/api/ApiError';
import type { WriteKind } from '@/services/api/invalidation';
import { useApi } from '@/services/api/useApi';
import { useErrorText } from '@/services/api/useErrorText';
import { showToast } from '@/services/toasts';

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
    onSuccess,
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
  });
}
