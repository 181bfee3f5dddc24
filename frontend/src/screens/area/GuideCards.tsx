import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { PlaceCard } from '@/features/places/PlaceCard';
import { spacing } from '@/theme/metrics';

const CARD_WIDTH = 300;

export function GuideCards({ places }: { places: readonly PlaceSummary[] }): ReactElement {
  const { t } = useTranslation('area');
  return (
    <View>
      {/* The key resets the scroll offset for another category. */}
      <HorizontalRow key={places.map(({ id }) => id).join()} label={t('essentials')}>
        {places.map((place) => (
          <View key={place.id} style={styles.card}>
            <PlaceCard isCompact place={place} />
          </View>
        ))}
      </HorizontalRow>
    </View>
  );
}

const styles = StyleSheet.create({ card: { width: CARD_WIDTH, paddingBottom: spacing.xs } });
