import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { useSettingsQuery, useUnreadSummary } from './notificationQueries';

/** The inbox and the notification settings, on Profile. */
export function NotificationRows(): ReactElement {
  const { t } = useTranslation('notifications');
  const count = useUnreadSummary()?.unreadCount ?? 0;
  const settings = useSettingsQuery().data;
  return (
    <ListGroup>
      <ListRow
        icon="notifications"
        label={t('title')}
        value={count > 0 ? t('unreadCount', { count }) : undefined}
        onPress={() => router.push('/notifications')}
      />
      <ListRow
        icon="edit-notifications"
        label={t('settings.title')}
        description={settings && t(settings.danger ? 'settings.alertsOn' : 'settings.alertsOff')}
        onPress={() => router.push('/notification-settings')}
      />
    </ListGroup>
  );
}
