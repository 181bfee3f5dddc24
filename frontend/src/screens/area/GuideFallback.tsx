import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailFallback } from '@/components/ui/DetailFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

/** The whole screen while the guide is loading, missing or unreachable. */
export function GuideFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation(['area', 'common']);
  return (
    <Screen header={<ScreenHeader hasBackButton title={t('common:appName')} />}>
      <DetailFallback
        query={query}
        missingState={{
          icon: 'explore-off',
          title: t('missing.title'),
          message: t('missing.message'),
          action: { label: t('common:notFound.action'), onPress: () => router.dismissTo('/') },
        }}
      />
    </Screen>
  );
}
