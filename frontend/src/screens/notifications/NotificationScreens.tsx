import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountScreen } from '@/features/auth/AccountScreen';

import { InboxList } from './InboxList';
import { NotificationSettingsForm } from './NotificationSettingsForm';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  return (
    <AccountScreen title={t('title')}>
      <InboxList />
    </AccountScreen>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  return (
    <AccountScreen scrollable title={t('settings.title')}>
      <NotificationSettingsForm />
    </AccountScreen>
  );
}
