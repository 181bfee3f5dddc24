import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { usePlacePhotos } from '@/features/photos/usePlacePhotos';
import { CategoryBadge } from '@/features/places/CategoryBadge';
import { PlaceImage } from '@/features/places/PlaceImage';
import { usePlaceFacts } from '@/features/places/usePlaceFacts';
import { useFormatters } from '@/i18n/useFormatters';
import { photoScrim } from '@/theme/gradients';
import { spacing } from '@/theme/metrics';

import { HERO_HEIGHT, TOP_BAR_HEIGHT } from './layout';
import { useDistanceKm } from './useDistanceKm';

/** Characters above which the name is set in a smaller size. */
const LONG_NAME_LENGTH = 36;

interface PlaceHeroProps {
  place: PlaceSummary;
  elevationM: number | null;
}

export function PlaceHero({ place, elevationM }: PlaceHeroProps): ReactElement {
  const { t } = useTranslation('placeDetail');
  const { formatElevation } = useFormatters();
  const insets = useSafeAreaInsets();
  const { photos } = usePlacePhotos(place.id);
  // `place.distanceKm` may be measured from a town or from another place.
  const cardFacts = usePlaceFacts({ ...place, distanceKm: useDistanceKm(place) });
  const facts = [
    place.commune,
    elevationM !== null && t('elevation', { elevation: formatElevation(elevationM) }),
    ...cardFacts.map((fact) =>
      fact.icon === 'star' ? `★\u00A0${fact.text}` : fact.accessibilityLabel,
    ),
  ].filter(Boolean);

  return (
    <View style={[styles.hero, { minHeight: HERO_HEIGHT + insets.top, paddingTop: insets.top }]}>
      <PlaceImage
        place={{ ...place, thumbnailUrl: photos?.[0]?.url ?? place.thumbnailUrl }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient {...photoScrim} style={StyleSheet.absoluteFill} />
      <View style={styles.caption}>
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
            {facts.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  caption: { gap: spacing.xs, padding: spacing.lg, marginTop: TOP_BAR_HEIGHT + spacing.xxl },
});
