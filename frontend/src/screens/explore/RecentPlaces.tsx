import { createPlaceSummary } from '@vadrouille/domain/checklists/saved-place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PlaceCard } from '@/features/places/PlaceCard';
import { useViewedPlaces } from '@/features/weather/weatherCache';
import { spacing } from '@/theme/metrics';

const CARD_WIDTH = 310;
const MAX_CARD_COUNT = 20;

/** The places whose page opens offline, because their weather is saved. */
export function RecentPlaces(): ReactElement | null {
  const { t } = useTranslation('explore');
  const places = useViewedPlaces().slice(0, MAX_CARD_COUNT);
  if (places.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionHeader title={t('recentPlaces')} />
      </View>
      <HorizontalRow label={t('recentPlaces')}>
        {places.map((place) => (
          <View key={place.id} style={styles.card}>
            <PlaceCard isCompact place={createPlaceSummary(place)} />
          </View>
        ))}
      </HorizontalRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { paddingHorizontal: spacing.lg },
  card: { width: CARD_WIDTH, paddingBottom: spacing.xs },
});
