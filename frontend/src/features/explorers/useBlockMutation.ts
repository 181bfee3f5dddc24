import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorText } from '@/i18n/useErrorText';
import { ignoredBodySchema } from '@/services/api/apiClient';
import { useApi } from '@/services/api/useApi';
import { showToast } from '@/services/toasts';

export function useBlockMutation(
  userId: string,
): UseMutationResult<unknown, Error, 'block' | 'unblock'> {
  const api = useApi();
  const { describeError } = useErrorText();
  return useMutation({
    meta: { writeKind: 'block' },
    mutationFn: (action) =>
      action === 'block'
        ? api.post('/me/blocks', ignoredBodySchema, { userId })
        : api.delete(`/me/blocks/${userId}`, ignoredBodySchema),
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
  });
}
