import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIconButton } from '@/components/ui/BadgedIconButton';

import { useUnreadSummary } from './notificationQueries';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const count = useUnreadSummary()?.unreadCount ?? 0;
  return (
    <BadgedIconButton
      variant="surface"
      icon="notifications-none"
      count={count}
      label={count > 0 ? `${t('title')}, ${t('unreadCount', { count })}` : t('title')}
      onPress={() => router.push('/notifications')}
    />
  );
}
