import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DangerNotice } from '@/features/dangers/DangerNotice';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';

import type { Guidance } from './session/guidance';

export function NavigationNotices({ guidance }: { guidance: Guidance }): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { plan, isOffline, isRerouting, rerouteErrorCode, isAfterSunset, sunsetMs } = guidance;
  const { isDemo } = plan.kind === 'route' ? plan.route : plan.trail;
  // A recalculation can add a T3 path that the preview did not have.
  const isDemanding = plan.kind === 'route' && plan.route.warnings.includes('demanding_path');
  const [nearestWarning] = guidance.dangerWarnings;
  const hasRerouteFailed = rerouteErrorCode !== null && !isOffline && !isRerouting;

  function renderNotice(icon: IconName, text: string, isWarning: boolean = false): ReactElement {
    return (
      <View style={[styles.notice, isWarning && styles.warning]}>
        <Icon name={icon} size={18} color={isWarning ? 'warning' : 'text'} />
        <Text variant="label" style={styles.text}>
          {text}
        </Text>
      </View>
    );
  }

  return (
    <View aria-live="polite" style={styles.notices}>
      {nearestWarning && <DangerNotice {...nearestWarning} />}
      {isOffline && renderNotice('cloud-off', t('notices.offline'))}
      {isRerouting && renderNotice('alt-route', t('notices.rerouting'))}
      {hasRerouteFailed && renderNotice('alt-route', t('notices.rerouteFailed'), true)}
      {isAfterSunset &&
        sunsetMs !== null &&
        !guidance.hasArrived &&
        renderNotice('wb-twilight', t('notices.afterSunset', { time: formatTime(sunsetMs) }), true)}
      {isDemanding && renderNotice('terrain', t('notices.demandingPath'), true)}
      {isDemo && renderNotice('science', t(`${plan.kind}.demo`), true)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  notices: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'none' },
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  warning: { backgroundColor: colors.warningContainer },
  text: { flexShrink: 1 },
}));
