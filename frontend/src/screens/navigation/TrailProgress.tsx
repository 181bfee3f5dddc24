import type { Danger } from '@vadrouille/domain/dangers/danger';
import type { ElevationProfile } from '@vadrouille/domain/trails/elevation-profile';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pin } from '@/components/map/Pin';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { DangerChartMarker } from '@/features/dangers/DangerMarkers';
import { ChartMarker } from '@/features/trails/chart/ChartMarker';
import { ElevationChart } from '@/features/trails/chart/ElevationChart';
import type { Plot } from '@/features/trails/chart/plotGeometry';
import { useFormatters } from '@/i18n/useFormatters';
import { MAP_COLORS } from '@/theme/mapColors';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

/** Window height in points below which the chart starts collapsed. */
const MIN_EXPANDED_HEIGHT = 700;

interface TrailProgressProps {
  /** Its profile must not be empty. */
  trail: Trail;
  /** True when it is walked from the end of its profile. */
  isReversed: boolean;
  /** The position on `trail.profile`, or null when unknown. */
  profileDistanceM: number | null;
  remainingGainM: number;
  dangers: readonly Danger[];
}

function reverseProfile(profile: ElevationProfile): ElevationProfile {
  const lengthM = profile.at(-1)?.at(-1)?.distanceM ?? 0;
  return profile
    .map((points) =>
      points.map((point) => ({ ...point, distanceM: lengthM - point.distanceM })).reverse(),
    )
    .reverse();
}

/** The remaining climb, over a profile that reads left to right in the direction of travel. */
export function TrailProgress({
  trail,
  isReversed,
  profileDistanceM,
  remainingGainM,
  dangers,
}: TrailProgressProps): ReactElement {
  const { t } = useTranslation('navigation');
  const { formatElevation } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(useWindowDimensions().height >= MIN_EXPANDED_HEIGHT);
  const profile = useMemo(
    () => (isReversed ? reverseProfile(trail.profile) : trail.profile),
    [trail.profile, isReversed],
  );
  const gainText = t('trail.remainingGain', { elevation: formatElevation(remainingGainM) });

  function renderPosition(plot: Plot): ReactElement | null {
    if (profileDistanceM === null) return null;
    return (
      <ChartMarker
        plot={plot}
        distanceM={isReversed ? plot.lengthM - profileDistanceM : profileDistanceM}
      >
        <View testID="profile-position">
          <Pin color={MAP_COLORS.userPosition} diameter={18} />
        </View>
      </ChartMarker>
    );
  }

  function renderOverlay(plot: Plot): ReactElement {
    return (
      <>
        {dangers.map((danger) => (
          <DangerChartMarker
            key={danger.id}
            danger={danger}
            trail={trail}
            plot={plot}
            isReversed={isReversed}
          />
        ))}
        {renderPosition(plot)}
      </>
    );
  }

  return (
    <View style={styles.container}>
      <PressableScale
        aria-label={`${gainText}, ${t('trail.profile')}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="north-east" size={20} color="primary" />
        <Text variant="bodyStrong" style={styles.gain}>
          {gainText}
        </Text>
        <Icon name={isExpanded ? 'expand-more' : 'expand-less'} color="textSecondary" />
      </PressableScale>
      {isExpanded && <ElevationChart profile={profile} renderOverlay={renderOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: -spacing.sm },
  toggle: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  gain: { flex: 1 },
});
