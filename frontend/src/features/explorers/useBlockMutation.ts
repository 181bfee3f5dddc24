import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';

import { useErrorText } from '@/i18n/useErrorText';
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
        ? api.sendRequest(ACCOUNT_ENDPOINTS.blockUser, { body: { userId } })
        : api.sendRequest(ACCOUNT_ENDPOINTS.unblockUser, { params: { userId } }),
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
  });
}
