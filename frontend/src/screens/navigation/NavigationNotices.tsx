import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGuidanceNotices } from '@/features/conditions/useGuidanceNotices';
import { DangerNotice } from '@/features/dangers/DangerNotice';
import { WARNING_STYLES } from '@/features/directions/routeWarnings';
import type { Guidance } from '@/features/navigation/session/guidance';
import { useFormatters } from '@/i18n/useFormatters';
import { useNowMs } from '@/services/useNowMs';
import { spacing } from '@/theme/metrics';

import { NoticePill } from './NoticePill';

const ROAD_WARNINGS = ['tidal', 'closed_origin'] as const;

function SunsetNotice({ sunsetMs }: { sunsetMs: number }): ReactElement {
  const { t } = useTranslation('navigation');
  const time = useFormatters().formatTime(sunsetMs);
  const text = sunsetMs > useNowMs() ? t('notices.afterSunset', { time }) : t('notices.atNight');
  return <NoticePill icon="wb-twilight" text={text} isWarning isDismissible />;
}

interface NavigationNoticesProps {
  guidance: Guidance;
  onHeightChange: (height: number) => void;
}

/** A danger warning shows alone, so that the map around the danger stays visible. */
export function NavigationNotices({
  guidance,
  onHeightChange,
}: NavigationNoticesProps): ReactElement {
  const { t } = useTranslation(['navigation', 'directions']);
  const { plan, isOffline, isRerouting, rerouteErrorCode, isAfterSunset, sunsetMs } = guidance;
  const { isDemo } = plan.kind === 'route' ? plan.route : plan.trail;
  // A recalculation can add a warning that the preview did not have.
  const warnings = plan.kind === 'route' ? plan.route.warnings : [];
  const conditionNotices = useGuidanceNotices(plan);
  // Such a notice also gives the time of low water.
  const hasTidalNotice = conditionNotices.some(({ icon }) => icon === 'waves');
  const roadWarnings = ROAD_WARNINGS.filter(
    (warning) => warnings.includes(warning) && !(warning === 'tidal' && hasTidalNotice),
  );
  const [nearestWarning] = guidance.dangerWarnings;
  const hasRerouteFailed = rerouteErrorCode !== null && !isOffline && !isRerouting;

  return (
    <View
      aria-live="polite"
      style={styles.notices}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {nearestWarning && <DangerNotice {...nearestWarning} />}
      {/* Hidden without unmounting, which would restore a dismissed notice. */}
      <View style={[styles.pills, nearestWarning && styles.hidden]}>
        {isOffline && <NoticePill icon="cloud-off" text={t('notices.offline')} />}
        {isRerouting && <NoticePill icon="alt-route" text={t('notices.rerouting')} />}
        {hasRerouteFailed && (
          <NoticePill icon="alt-route" text={t('notices.rerouteFailed')} isWarning />
        )}
        {isAfterSunset && sunsetMs !== null && !guidance.hasArrived && (
          <SunsetNotice sunsetMs={sunsetMs} />
        )}
        {conditionNotices.map((notice) => (
          <NoticePill key={notice.text} {...notice} isWarning isDismissible />
        ))}
        {roadWarnings.map((warning) => (
          <NoticePill
            key={warning}
            icon={WARNING_STYLES[warning].icon}
            text={t(`directions:shortWarnings.${warning}`)}
            isWarning
            isDismissible
          />
        ))}
        {warnings.includes('demanding_path') && (
          <NoticePill icon="terrain" text={t('notices.demandingPath')} isWarning isDismissible />
        )}
        {isDemo && <NoticePill icon="science" text={t(`${plan.kind}.demo`)} isWarning />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { flex: 1, pointerEvents: 'box-none' },
  pills: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
