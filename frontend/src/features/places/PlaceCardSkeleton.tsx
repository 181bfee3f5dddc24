import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme/metrics';

import { usePlaceCardStyles } from './usePlaceCardStyles';

export function PlaceCardSkeleton(): ReactElement {
  const styles = usePlaceCardStyles();
  return (
    <View style={styles.card}>
      <View style={styles.image}>
        <Skeleton height={98} radius={0} />
      </View>
      <View style={[styles.body, { gap: spacing.sm }]}>
        <Skeleton width={72} height={20} radius={radii.pill} />
        <Skeleton width="80%" height={18} />
        <Skeleton width="55%" height={14} />
      </View>
    </View>
  );
}
