import { type Href, router } from 'expo-router';
import { useCallback } from 'react';

import type { NotificationTarget } from '@/services/notifications/systemNotificationTypes';

import { useReadMutation } from './notificationQueries';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const { mutate: markRead } = useReadMutation();
  return useCallback(
    ({ id, href }) => {
      markRead({ id });
      router.navigate(href as Href);
    },
    [markRead],
  );
}
