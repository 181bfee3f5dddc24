import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { ignoredBodySchema } from '@/services/api/apiClient';
import { isNotFoundError } from '@/services/api/ApiError';
import { useApi } from '@/services/api/useApi';
import { useErrorText } from '@/services/api/useErrorText';
import { showToast } from '@/services/toasts';

function invalidatePhotoLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ['places'] });
  void queryClient.invalidateQueries({ queryKey: ['challenges'] });
}

/**
 * Deletes the user's own contribution at the API's `path`. `updateCache` then refreshes the public
 * lists that show it. A contribution that is already deleted counts as a success.
 */
export function useContributionDeletion(
  path: string,
  updateCache: (queryClient: QueryClient) => Promise<void> | void = invalidatePhotoLists,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { describeError } = useErrorText();
  return useMutation({
    mutationFn: () =>
      api.delete(path, ignoredBodySchema).catch((error: unknown) => {
        if (!isNotFoundError(error)) throw error;
      }),
    onSuccess: () => updateCache(queryClient),
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['me'] }),
  });
}
