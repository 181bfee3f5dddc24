import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { ignoredBodySchema } from '@/services/api/apiClient';
import { useApi } from '@/services/api/useApi';

/** Deletes the user's own contribution at the API's `path`, and refreshes the lists that show it. */
export function useContributionDeletion(path: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(path, ignoredBodySchema),
    onSettled: async () => {
      void queryClient.invalidateQueries({ queryKey: ['places'] });
      void queryClient.invalidateQueries({ queryKey: ['challenges'] });
      await queryClient.invalidateQueries({ queryKey: ['me'] });
    },
  });
}
