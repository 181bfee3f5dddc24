import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/apiClient';
import { useApi } from '@/services/api/useApi';

/** Runs `sendRequest`, then refreshes the editor and the public views. */
export function useChallengeMutation(
  sendRequest: (api: ApiClient) => Promise<unknown>,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    meta: { writeKind: 'challenge' },
    mutationFn: async () => sendRequest(api),
  });
}
