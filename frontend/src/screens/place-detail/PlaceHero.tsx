import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useDistanceKm } from '@/features/location/useDistanceKm';
import { openGallery } from '@/features/photos/openGallery';
import { usePlacePhotos } from '@/features/photos/usePlacePhotos';
import { CategoryBadge } from '@/features/places/CategoryBadge';
import { PlaceImage } from '@/features/places/PlaceImage';
import { formatCommune } from '@/features/places/placeLocality';
import { usePlaceFacts } from '@/features/places/usePlaceFacts';
import { useFormatters } from '@/i18n/useFormatters';

import { HeroFrame } from './HeroFrame';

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
  ].flatMap((fact) => fact || []);

  return (
    <HeroFrame title={place.name} facts={facts} badge={<CategoryBadge category={place.category} />}>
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
    </HeroFrame>
  );
}
