import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/services/ServicesContext';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => {
    hideSplashScreen();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <Screen scrollable title={t('errors.crash.title')} edges={['top', 'bottom']}>
      <EmptyState
        icon="error-outline"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{ label: t('actions.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
