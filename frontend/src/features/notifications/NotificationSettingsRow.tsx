import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { useSettingsQuery } from './notificationQueries';

export function NotificationSettingsRow(): ReactElement {
  const { t } = useTranslation('notifications');
  const settings = useSettingsQuery().data;
  return (
    <ListRow
      icon="notifications"
      label={t('settings.title')}
      description={settings && t(settings.danger ? 'settings.alertsOn' : 'settings.alertsOff')}
      onPress={() => router.push('/notification-settings')}
    />
  );
}
