import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useReadMutation, useUnreadSummary } from '@/features/notifications/notificationQueries';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { showToast } from '@/services/toasts';

import { NotificationCard } from './NotificationCard';

export function InboxList(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = usePagedQuery(ACCOUNT_ENDPOINTS.listNotifications);
  const unreadCount = useUnreadSummary()?.unreadCount ?? 0;
  const { mutate: markRead, isPending } = useReadMutation();
  const createdUntil = query.data?.[0]?.createdAt;
  const showFailure = (): void => showToast({ tone: 'error', message: t('saveFailed') });

  return (
    <PagedList
      query={query}
      renderItem={(notification) => <NotificationCard notification={notification} />}
      header={
        createdUntil && unreadCount > 0 ? (
          <Button
            variant="secondary"
            icon="done-all"
            label={t('markAllRead')}
            loading={isPending}
            onPress={() => markRead({ createdUntil }, { onError: showFailure })}
          />
        ) : undefined
      }
      emptyState={
        <EmptyState
          icon="notifications-none"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('settings.title'),
            onPress: () => router.push('/notification-settings'),
          }}
        />
      }
    />
  );
}
