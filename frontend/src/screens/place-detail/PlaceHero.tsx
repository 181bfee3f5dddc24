import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { useDistanceKm } from '@/features/location/useDistanceKm';
import { openGallery } from '@/features/photos/openGallery';
import { usePlacePhotos } from '@/features/photos/usePlacePhotos';
import { CategoryBadge } from '@/features/places/CategoryBadge';
import { PlaceImage } from '@/features/places/PlaceImage';
import { formatCommune } from '@/features/places/placeLocality';
import { usePlaceFacts } from '@/features/places/usePlaceFacts';
import { useFormatters } from '@/i18n/useFormatters';
import { photoScrim } from '@/theme/gradients';
import { spacing } from '@/theme/metrics';

import { HERO_HEIGHT, TOP_BAR_HEIGHT } from './layout';

/** Characters above which the name is set in a smaller size. */
const LONG_NAME_LENGTH = 36;

interface PlaceHeroProps {
  place: PlaceSummary;
  elevationM: number | null;
  isElevationEstimated?: boolean;
}

export function PlaceHero({
  place,
  elevationM,
  isElevationEstimated,
}: PlaceHeroProps): ReactElement {
  const { t } = useTranslation('placeDetail');
  const { formatElevation } = useFormatters();
  const insets = useSafeAreaInsets();
  const coverPhoto = usePlacePhotos(place.id).photos?.[0];
  // `place.distanceKm` may be measured from a town or from another place.
  const cardFacts = usePlaceFacts({ ...place, distanceKm: useDistanceKm(place) });
  const facts = [
    // A village has the name of its commune.
    [formatCommune(place), place.department].find(
      (areaName) => areaName && areaName !== place.name,
    ),
    elevationM !== null &&
      Math.round(elevationM) !== 0 &&
      t(isElevationEstimated ? 'estimatedElevation' : 'elevation', {
        elevation: formatElevation(elevationM),
      }),
    ...cardFacts.map((fact) => fact.inlineText),
  ].filter(Boolean);

  return (
    <View style={[styles.hero, { minHeight: HERO_HEIGHT + insets.top, paddingTop: insets.top }]}>
      <PlaceImage place={place} url={coverPhoto?.url} style={StyleSheet.absoluteFill} />
      {/* A pointer shortcut. Keyboards and screen readers use the Photos section. */}
      {coverPhoto && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => openGallery(coverPhoto)}
        />
      )}
      <View style={styles.caption}>
        <LinearGradient {...photoScrim} style={styles.scrim} />
        <CategoryBadge category={place.category} />
        <Heading
          level={1}
          variant={place.name.length > LONG_NAME_LENGTH ? 'title' : 'display'}
          color="onScrim"
        >
          {place.name}
        </Heading>
        {facts.length > 0 && (
          <Text variant="label" color="onScrim">
            {facts.join('\u00A0· ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', overflow: 'hidden' },
  caption: {
    gap: spacing.xs,
    padding: spacing.lg,
    marginTop: TOP_BAR_HEIGHT + spacing.xxl,
    pointerEvents: 'box-none',
  },
  // Sized from the caption, so that every line of a long name is over the dark part.
  scrim: {
    position: 'absolute',
    top: '-110%',
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
