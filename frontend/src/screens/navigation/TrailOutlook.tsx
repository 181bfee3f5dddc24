import type { NextAmenity } from '@vadrouille/domain/navigation/trail-cues';
import type { Trail } from '@vadrouille/domain/trails/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWaypoints } from '@/features/trail-guide/useWaypoints';
import { useFormatters } from '@/i18n/useFormatters';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

function OutlookItem({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.item}>
      <Icon name={icon} size={20} color="primary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

function AmenityItem({ amenity, distanceM }: NextAmenity): ReactElement | null {
  const { t } = useTranslation('navigation');
  const { formatDistance } = useFormatters();
  const [waypoint] = useWaypoints([], [amenity]);
  if (!waypoint) return null;
  // The type, since a fountain's name does not say whether its water is drinkable.
  const label = waypoint.description ?? waypoint.label;
  const text = t('trail.amenityAhead', { label, distance: formatDistance(distanceM / 1000) });
  return <OutlookItem icon={waypoint.icon} text={text} />;
}

interface TrailOutlookProps {
  trail: Trail;
  /** True when it is walked from the end of its track. */
  isReversed: boolean;
  amenities: readonly NextAmenity[];
}

/** The next water and hut. Without a profile the climb left is unknown, so it adds the total. */
export function TrailOutlook({
  trail,
  isReversed,
  amenities,
}: TrailOutlookProps): ReactElement | null {
  const { t } = useTranslation('navigation');
  const { formatElevation } = useFormatters();
  const directedGainM = isReversed && !trail.isLoop ? trail.lossM : trail.gainM;
  const totalGainM = trail.profile.length === 0 ? directedGainM : null;
  if (amenities.length === 0 && totalGainM === null) return null;
  return (
    <View style={styles.row}>
      {amenities.map((item) => (
        <AmenityItem key={item.amenity.kind} {...item} />
      ))}
      {totalGainM !== null && (
        <OutlookItem
          icon="north-east"
          text={t('trail.totalGain', { elevation: formatElevation(totalGainM) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
  text: { flexShrink: 1 },
});
