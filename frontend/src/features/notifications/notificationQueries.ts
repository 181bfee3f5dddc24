import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type ReadInput,
  type UnreadSummary,
  unreadSummarySchema,
} from '@vadrouille/domain/notifications/notification';
import {
  type NotificationSettings,
  notificationSettingsSchema,
} from '@vadrouille/domain/notifications/settings';

import { type ApiClient, ignoredBodySchema } from '@/services/api/apiClient';
import { useApi } from '@/services/api/useApi';
import { useSessionUser } from '@/services/session/session';

export const INBOX_QUERY_KEY = ['me', 'notifications'];
const SETTINGS_PATH = '/me/notification-settings';

// These keys hold the user id, so that no render applies one user's data to the next.
export function getUnreadQueryKey(userId: string | undefined): unknown[] {
  return [...INBOX_QUERY_KEY, 'unread', userId];
}

function getSettingsQueryKey(userId: string | undefined): unknown[] {
  return ['me', 'notificationSettings', userId];
}

export function fetchUnreadSummary(api: ApiClient, userId?: string): Promise<UnreadSummary> {
  return api.get('/me/notifications/unread', unreadSummarySchema, { userId });
}

/** Undefined for a visitor, and until it has loaded. */
export function useUnreadSummary(): UnreadSummary | undefined {
  const api = useApi();
  const userId = useSessionUser()?.id;
  return useQuery({
    queryKey: getUnreadQueryKey(userId),
    queryFn: () => fetchUnreadSummary(api, userId),
    enabled: userId !== undefined,
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useReadMutation(): UseMutationResult<unknown, Error, ReadInput> {
  const api = useApi();
  return useMutation({
    meta: { writeKind: 'inbox' },
    mutationFn: (input: ReadInput) => api.post('/me/notifications/read', ignoredBodySchema, input),
  });
}

export function useSettingsQuery(): UseQueryResult<NotificationSettings> {
  const api = useApi();
  const userId = useSessionUser()?.id;
  return useQuery({
    queryKey: getSettingsQueryKey(userId),
    queryFn: ({ signal }) => api.get(SETTINGS_PATH, notificationSettingsSchema, { signal }),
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
  const queryKey = getSettingsQueryKey(userId);
  return useMutation({
    // Mutations of one scope run in order, so the last response holds every change.
    scope: { id: SETTINGS_PATH },
    mutationFn: (changes: Partial<NotificationSettings>) =>
      api.patch(SETTINGS_PATH, notificationSettingsSchema, changes, { userId }),
    onSuccess: async (settings): Promise<void> => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
    },
  });
}
