import { router, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/services/connectivity';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { useActivePlan } from './session/useNavigationSession';

/** Links every other screen to the active navigation. */
export function ActiveNavigationBar(): ReactElement | null {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // While offline, `OfflineBanner` covers the top inset.
  const paddingTop = useIsOnline() ? insets.top : 0;
  const plan = useActivePlan();
  const pathname = usePathname();
  if (!plan || pathname === '/navigation') return null;

  const { name } = plan.destination;
  return (
    <View role="region" aria-label={t('title')} style={[styles.bar, { paddingTop }]}>
      <StatusBar style="light" />
      <PressableScale
        aria-label={t('resume.label', { name })}
        onPress={() => router.navigate('/navigation')}
        style={styles.button}
      >
        <Icon name="navigation" size={18} color="onScrim" />
        <Text variant="label" color="onScrim" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="label" color="accent">
          {t('resume.action')}
        </Text>
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.guidanceSurface },
  button: {
    ...contentColumn,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1 },
}));
