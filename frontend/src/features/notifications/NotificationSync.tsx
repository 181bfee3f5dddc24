import { useQueryClient } from '@tanstack/react-query';
import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import type {
  InboxNotification,
  UnreadSummary,
} from '@vadrouille/domain/notifications/notification';
import { type ReactElement, useEffect } from 'react';

import { getQueryKey } from '@/services/api/queryKeys';
import { subscribeToLiveMessages } from '@/services/live/liveMessages';
import { setBackgroundTaskEnabled } from '@/services/notifications/backgroundTask';
import {
  dismissSystemNotifications,
  subscribeToNotificationPresses,
} from '@/services/notifications/systemNotifications';
import { useServices } from '@/services/ServicesContext';
import { useSessionUser } from '@/services/session/session';

import { AlertPositionSync } from './AlertPositionSync';
import { useSettingsQuery, useUnreadSummary } from './notificationQueries';
import { presentNotifications } from './presentNotifications';
import { useOpenNotification } from './useOpenNotification';

function addNotification(
  summary: UnreadSummary | undefined,
  notification: InboxNotification,
): UnreadSummary {
  const { unreadCount = 0, items = [] } = summary ?? {};
  if (items.some(({ id }) => id === notification.id)) return { unreadCount, items };
  return { unreadCount: unreadCount + 1, items: [notification, ...items] };
}

/** Connects the inbox to the live connection, the background task and system notifications. */
export function NotificationSync(): ReactElement | null {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const userId = useSessionUser()?.id;
  const unreadItems = useUnreadSummary()?.items;
  const settings = useSettingsQuery().data;
  const openNotification = useOpenNotification();

  useEffect(() => {
    const reportError = (error: Error): void => crashReporter.reportError(error);
    setBackgroundTaskEnabled(userId !== undefined).catch(reportError);
    if (userId === undefined) dismissSystemNotifications().catch(reportError);
  }, [crashReporter, userId]);

  useEffect(() => {
    if (userId === undefined) return;
    return subscribeToLiveMessages((message) => {
      if (message.type === 'notification') {
        queryClient.setQueryData<UnreadSummary>(
          getQueryKey(ACCOUNT_ENDPOINTS.getUnreadSummary, { userId }),
          (summary) => addNotification(summary, message.notification),
        );
      }
    });
  }, [queryClient, userId]);

  useEffect(() => {
    if (userId === undefined || !unreadItems) return;
    presentNotifications(userId, unreadItems).catch((error: Error) =>
      crashReporter.reportError(error),
    );
  }, [crashReporter, unreadItems, userId]);

  useEffect(() => subscribeToNotificationPresses(openNotification), [openNotification]);

  return settings?.danger ? <AlertPositionSync /> : null;
}
