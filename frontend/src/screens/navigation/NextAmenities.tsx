import type { NextAmenity } from '@vadrouille/domain/navigation/trail-cues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWaypoints } from '@/features/trail-guide/useWaypoints';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

function AmenityItem({ amenity, distanceM }: NextAmenity): ReactElement | null {
  const { t } = useTranslation('navigation');
  const { formatDistance } = useFormatters();
  const [waypoint] = useWaypoints([], [amenity]);
  if (!waypoint) return null;
  // The type, since a fountain's name does not say whether its water is drinkable.
  const label = waypoint.description ?? waypoint.label;
  return (
    <View style={styles.item}>
      <Icon name={waypoint.icon} size={20} color="primary" />
      <Text style={styles.text}>
        {t('trail.amenityAhead', { label, distance: formatDistance(distanceM / 1000) })}
      </Text>
    </View>
  );
}

export function NextAmenities({ items }: { items: readonly NextAmenity[] }): ReactElement {
  return (
    <View style={styles.row}>
      {items.map((item) => (
        <AmenityItem key={item.amenity.kind} {...item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
  text: { flexShrink: 1 },
});
