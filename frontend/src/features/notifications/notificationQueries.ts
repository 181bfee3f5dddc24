import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import type { ReadInput, UnreadSummary } from '@vadrouille/domain/notifications/notification';
import type { NotificationSettings } from '@vadrouille/domain/notifications/settings';

import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';
import { useApiQuery } from '@/services/api/useApiQuery';
import { useSessionUser } from '@/services/session/session';

/** Undefined for a visitor, and until it has loaded. */
export function useUnreadSummary(): UnreadSummary | undefined {
  const userId = useSessionUser()?.id;
  return useApiQuery(ACCOUNT_ENDPOINTS.getUnreadSummary, {
    userId,
    enabled: userId !== undefined,
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useReadMutation(): UseMutationResult<unknown, Error, ReadInput> {
  const api = useApi();
  return useMutation({
    meta: { writeKind: 'inbox' },
    mutationFn: (body: ReadInput) =>
      api.sendRequest(ACCOUNT_ENDPOINTS.markNotificationsRead, { body }),
  });
}

export function useSettingsQuery(): UseQueryResult<NotificationSettings> {
  const userId = useSessionUser()?.id;
  return useApiQuery(ACCOUNT_ENDPOINTS.getNotificationSettings, {
    userId,
    enabled: userId !== undefined,
  });
}

export function useSettingsMutation(): UseMutationResult<
  NotificationSettings,
  Error,
  Partial<NotificationSettings>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const userId = useSessionUser()?.id;
  const queryKey = getQueryKey(ACCOUNT_ENDPOINTS.getNotificationSettings, { userId });
  return useMutation({
    // Mutations of one scope run in order, so the last response contains every change.
    scope: { id: 'notificationSettings' },
    mutationFn: (changes: Partial<NotificationSettings>) =>
      api.sendRequest(ACCOUNT_ENDPOINTS.updateNotificationSettings, { body: changes, userId }),
    onSuccess: async (settings): Promise<void> => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
    },
  });
}
