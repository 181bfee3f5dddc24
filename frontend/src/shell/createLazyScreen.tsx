import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTheme } from '@/theme/useTheme';

/**
 * Returns a route component whose code the web downloads on first use. It uses a query because
 * `React.lazy` caches a rejection, so a download that failed offline could never be retried.
 */
export function createLazyScreen<ExportName extends string>(
  exportName: ExportName,
  importModule: () => Promise<Record<NoInfer<ExportName>, ComponentType>>,
): ComponentType {
  return function LazyScreen(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { data, error, refetch } = useQuery({
      queryKey: ['screenModule', exportName],
      queryFn: importModule,
      staleTime: Infinity,
      gcTime: Infinity,
    });

    const LoadedScreen: ComponentType | undefined = data?.[exportName];
    if (LoadedScreen) return <LoadedScreen />;
    if (!error) {
      return (
        <Screen>
          <ActivityIndicator aria-label={t('loading')} color={colors.primary} style={styles.fill} />
        </Screen>
      );
    }
    return (
      <Screen
        scrollable
        edges={['top', 'bottom']}
        header={<ScreenHeader hasBackButton title={t('appName')} />}
      >
        <ErrorState error={error} onRetry={() => void refetch()} />
      </Screen>
    );
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
