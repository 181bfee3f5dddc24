import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useNavigationSession } from '@/features/navigation/session/useNavigationSession';

/** Shown while no navigation runs, or while another browser tab runs it. */
export function IdleNavigationScreen(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const { store, reclaimNavigation } = useNavigationSession();
  const { isRestored, isSuspended } = useStore(store);
  const status = isSuspended ? 'suspended' : 'idle';
  const action = isSuspended
    ? { label: t('suspended.action'), onPress: reclaimNavigation }
    : { label: t('common:notFound.action'), onPress: () => router.dismissTo('/') };
  return (
    <Screen
      title={t('title')}
      scrollable
      header={<ScreenHeader title={t('title')} hasBackButton />}
    >
      {isRestored && (
        <EmptyState
          icon="directions"
          title={t(`${status}.title`)}
          message={t(`${status}.message`)}
          action={action}
        />
      )}
    </Screen>
  );
}
