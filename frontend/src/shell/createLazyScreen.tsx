import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTheme } from '@/theme/useTheme';

import { LAZY_SCREENS_QUERY, type LazyScreens } from './lazyScreensQuery';

/** Returns a route component for an export of `lazyScreens`. */
export function createLazyScreen(
  exportName: Extract<keyof LazyScreens, `${string}Screen`>,
): ComponentType {
  return function LazyScreen(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { data, error, refetch } = useQuery(LAZY_SCREENS_QUERY);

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
