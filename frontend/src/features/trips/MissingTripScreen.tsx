import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { TRIPS_HREF } from './tripNavigation';

export function MissingTripScreen(): ReactElement {
  const { t } = useTranslation('trips');
  return (
    <Screen
      title={t('title')}
      scrollable
      edges={['top', 'bottom']}
      header={<ScreenHeader title={t('title')} hasBackButton parentHref={TRIPS_HREF} />}
    >
      <EmptyState
        icon="route"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => router.dismissTo(TRIPS_HREF) }}
      />
    </Screen>
  );
}
