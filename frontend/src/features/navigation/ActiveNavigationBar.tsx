import { type Href, router, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { type RecordingStatus, useRecordingStatus } from '@/features/recording/useRecording';
import { useIsOnline } from '@/services/connectivity';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { contentColumn, MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import type { Guidance } from './session/guidance';
import { useGuidance } from './session/useNavigationSession';
import { useInstruction } from './useInstruction';

interface ActivityBarProps {
  title: string;
  icon: IconName;
  text: string;
  /** Read by screen readers in place of `text` and `actionLabel`. */
  label: string;
  actionLabel: string;
  isAlert?: boolean;
  href: Href;
}

function ActivityBar({
  title,
  icon,
  text,
  label,
  actionLabel,
  isAlert,
  href,
}: ActivityBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // While offline, `OfflineBanner` covers the top inset.
  const paddingTop = useIsOnline() ? insets.top : 0;
  return (
    <View
      role="region"
      aria-label={title}
      style={[styles.bar, isAlert && styles.alert, { paddingTop }]}
    >
      <StatusBar style="light" />
      <PressableScale
        aria-label={label}
        onPress={() => router.navigate(href)}
        style={styles.button}
      >
        <Icon name={icon} size={18} color="onScrim" />
        <Text
          aria-live="polite"
          variant="label"
          color="onScrim"
          numberOfLines={1}
          style={styles.name}
        >
          {text}
        </Text>
        <Text variant="label" color={isAlert ? 'onScrim' : 'accent'}>
          {actionLabel}
        </Text>
      </PressableScale>
    </View>
  );
}

/** Names the destination, after the state of the navigation when that needs attention. */
function GuidanceBar({ guidance }: { guidance: Guidance }): ReactElement {
  const { t } = useTranslation('navigation');
  const { kind, icon, title } = useInstruction(guidance);
  const isAlert = kind === 'alert';
  const { plan, hasArrived, offRoute, reachedEnd } = guidance;
  const status = isAlert || hasArrived || offRoute || reachedEnd ? title : undefined;
  useAnnouncement(status);

  const name = [status, plan.destination.name].filter(Boolean).join(' · ');
  return (
    <ActivityBar
      title={t('title')}
      icon={status ? icon : 'navigation'}
      text={name}
      label={t('resume.label', { name })}
      actionLabel={t(status ? 'resume.view' : 'resume.action')}
      isAlert={isAlert}
      href="/navigation"
    />
  );
}

function RecordingBar({ status }: { status: Exclude<RecordingStatus, 'idle'> }): ReactElement {
  const { t } = useTranslation('guidance');
  const text = t(`recording.${status}`);
  const actionLabel = t(status === 'recording' ? 'recording.view' : 'recording.continue');
  return (
    <ActivityBar
      title={text}
      icon={status === 'recording' ? 'radio-button-checked' : 'pause'}
      text={text}
      label={`${text}, ${actionLabel}`}
      actionLabel={actionLabel}
      isAlert={status === 'interrupted'}
      href="/record"
    />
  );
}

/** Links every other screen to the active navigation, or else to the unsaved recording. */
export function ActiveNavigationBar(): ReactElement | null {
  const guidance = useGuidance();
  const status = useRecordingStatus();
  const pathname = usePathname();
  if (pathname === '/navigation') return null;
  if (guidance) return <GuidanceBar guidance={guidance} />;
  return status !== 'idle' && pathname !== '/record' ? <RecordingBar status={status} /> : null;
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
