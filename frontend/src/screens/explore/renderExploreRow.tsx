import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { memo, type ReactElement } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { PlaceCard } from '@/features/places/PlaceCard';
import type { AdSlotProps } from '@/services/adSlot';
import { useServices } from '@/services/ServicesContext';
import type { IllustrationPalette } from '@/theme/illustrationPalettes';
import { spacing } from '@/theme/metrics';

import type { ExploreRow } from './exploreRows';

interface PlaceRowProps {
  place: PlaceSummary;
  distanceKm: number | undefined;
  palette?: IllustrationPalette;
}

/** `place` is the cached object, so appending a page does not re-render the mounted cards. */
const PlaceRow = memo(function PlaceRow({
  place,
  distanceKm,
  palette,
}: PlaceRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <PlaceCard place={{ ...place, distanceKm }} palette={palette} />
    </View>
  );
});

const AdRow = memo(function AdRow({ slotIndex }: AdSlotProps): ReactElement {
  const { AdSlot } = useServices();
  return (
    <View style={styles.row}>
      <AdSlot slotIndex={slotIndex} />
    </View>
  );
});

export function renderExploreRow({ item }: ListRenderItemInfo<ExploreRow>): ReactElement {
  if (item.type === 'ad') return <AdRow slotIndex={item.slotIndex} />;
  return <PlaceRow place={item.place} distanceKm={item.distanceKm} palette={item.palette} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
