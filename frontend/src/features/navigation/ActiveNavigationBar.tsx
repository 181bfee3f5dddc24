import { router, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsOnline } from '@/services/connectivity';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import type { Guidance } from './session/guidance';
import { useGuidance } from './session/useNavigationSession';
import { useInstruction } from './useInstruction';

/** Names the destination, after the state of the navigation when that needs attention. */
function GuidanceBar({ guidance }: { guidance: Guidance }): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // While offline, `OfflineBanner` covers the top inset.
  const paddingTop = useIsOnline() ? insets.top : 0;
  const { kind, icon, title } = useInstruction(guidance);
  const isAlert = kind === 'alert';
  const { plan, hasArrived, offRoute, reachedEnd } = guidance;
  const status = isAlert || hasArrived || offRoute || reachedEnd ? title : undefined;
  useAnnouncement(status);

  const name = [status, plan.destination.name].filter(Boolean).join(' · ');
  return (
    <View
      role="region"
      aria-label={t('title')}
      style={[styles.bar, isAlert && styles.alert, { paddingTop }]}
    >
      <StatusBar style="light" />
      <PressableScale
        aria-label={t('resume.label', { name })}
        onPress={() => router.navigate('/navigation')}
        style={styles.button}
      >
        <Icon name={status ? icon : 'navigation'} size={18} color="onScrim" />
        <Text
          aria-live="polite"
          variant="label"
          color="onScrim"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="label" color={isAlert ? 'onScrim' : 'accent'}>
          {t(status ? 'resume.view' : 'resume.action')}
        </Text>
      </PressableScale>
    </View>
  );
}

/** Links every other screen to the active navigation. */
export function ActiveNavigationBar(): ReactElement | null {
  const guidance = useGuidance();
  const pathname = usePathname();
  return guidance && pathname !== '/navigation' ? <GuidanceBar guidance={guidance} /> : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.guidanceSurface },
  alert: { backgroundColor: colors.alertSurface },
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
