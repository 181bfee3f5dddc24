import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { TripSummary } from '@/features/directions/TripSummary';
import type { Guidance } from '@/features/navigation/session/guidance';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, radii, spacing } from '@/theme/metrics';

import { ModeSwitch } from './ModeSwitch';
import { StoppedRecordingBanner } from './RecordingControls';
import { TrailOutlook } from './TrailOutlook';
import { TrailProgress } from './TrailProgress';

/** From this remaining duration, a time of day would be ambiguous. */
const MAX_ETA_DURATION_S = 24 * 3600;

interface ProgressPanelProps {
  guidance: Guidance;
  onMinimize: () => void;
  onEnd: () => void;
  onHeightChange: (height: number) => void;
}

export function ProgressPanel({
  guidance,
  onMinimize,
  onEnd,
  onHeightChange,
}: ProgressPanelProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatTime } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const { plan, position, hasArrived, remainingDurationS, remainingGainM, etaMs } = guidance;
  const isReversed = plan.kind === 'trail' && plan.isReversed !== (guidance.direction === -1);
  const hasEta = etaMs !== null && (remainingDurationS ?? 0) < MAX_ETA_DURATION_S;

  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
    >
      {!hasArrived && plan.kind === 'trail' && <StoppedRecordingBanner />}
      {hasArrived ? (
        <Button icon="check" label={t('done')} onPress={onEnd} />
      ) : (
        <View style={styles.summary}>
          <IconButton icon="arrow-back" label={t('minimize')} onPress={onMinimize} />
          <TripSummary
            durationS={remainingDurationS}
            distanceM={guidance.remainingDistanceM}
            detail={hasEta ? t('eta', { time: formatTime(etaMs) }) : undefined}
          />
          <Button
            color="danger"
            label={t('end.action')}
            onPress={() => setIsConfirming(true)}
            style={styles.endButton}
          />
        </View>
      )}
      {plan.kind === 'route' && position && !guidance.isAtDestination && (
        <ModeSwitch plan={plan} position={position} hasArrived={hasArrived} />
      )}
      {plan.kind === 'trail' && !hasArrived && (
        <TrailOutlook
          trail={plan.trail}
          isReversed={isReversed}
          amenities={guidance.nextAmenities}
        />
      )}
      {plan.kind === 'trail' &&
        !hasArrived &&
        plan.trail.profile.length > 0 &&
        remainingGainM !== null && (
          <TrailProgress
            trail={plan.trail}
            isReversed={isReversed}
            profileDistanceM={guidance.profileDistanceM}
            remainingGainM={remainingGainM}
            dangers={guidance.dangers}
          />
        )}
      <ConfirmDialog
        visible={isConfirming}
        title={t('end.title')}
        message={t('end.message')}
        confirmLabel={t('end.confirm')}
        cancelLabel={t('end.cancel')}
        destructive
        onConfirm={() => {
          setIsConfirming(false);
          onEnd();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    ...contentColumn,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: -spacing.md },
  endButton: { paddingHorizontal: spacing.md, backgroundColor: colors.dangerContainer },
}));
