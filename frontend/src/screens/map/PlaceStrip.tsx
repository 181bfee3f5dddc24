import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlaceCard } from '@/features/places/PlaceCard';
import { PlaceCardSkeleton } from '@/features/places/PlaceCardSkeleton';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/metrics';

/** A wide window shows as many whole cards of at least this width as fit. */
const MIN_ITEM_WIDTH = 300;
/** Points of the window beside the whole cards, where the next one shows. */
const NEXT_ITEM_PEEK = 36;

interface PlaceStripProps {
  /** Undefined while loading. */
  places: readonly PlaceSummary[] | undefined;
  origin: Coordinates | null;
  /** Called with the place of the leading card. */
  onPlaceFocus: (place: PlaceSummary | undefined) => void;
}

export const PlaceStrip = memo(function PlaceStrip({
  places,
  origin,
  onPlaceFocus,
}: PlaceStripProps): ReactElement {
  const { t } = useTranslation('map');
  const windowWidth = useWindowDimensions().width;
  const availableWidth = windowWidth - NEXT_ITEM_PEEK;
  const wholeItemCount = Math.max(1, Math.floor(availableWidth / MIN_ITEM_WIDTH));
  const itemStyle = { ...styles.item, width: availableWidth / wholeItemCount };
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
    onPlaceFocus(places?.[0]);
    return () => onPlaceFocus(undefined);
  }, [places, onPlaceFocus]);

  if (!places) {
    return (
      <View style={itemStyle}>
        <PlaceCardSkeleton />
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="group"
      aria-label={t('bestInView')}
      snapToInterval={itemStyle.width}
      // The web has no `snapToInterval`, but its paging snaps to each child.
      pagingEnabled={Platform.OS === 'web'}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={windowWidth > MAX_CONTENT_WIDTH}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) =>
        onPlaceFocus(places[Math.round(nativeEvent.contentOffset.x / itemStyle.width)])
      }
      contentContainerStyle={styles.content}
    >
      {places.map((place) => (
        <View key={place.id} style={itemStyle}>
          <PlaceCard
            isCompact
            place={
              origin ? { ...place, distanceKm: computeDistanceM(origin, place) / 1000 } : place
            }
          />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingRight: spacing.md },
  // The web's paging wraps each item in a column, which the item must fill.
  item: { flexGrow: 1, paddingLeft: spacing.md, paddingBottom: spacing.md },
});
