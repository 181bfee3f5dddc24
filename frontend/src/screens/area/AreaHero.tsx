import {
  type AreaGuide,
  listHighlights,
  TOWN_GUIDE_RADIUS_KM,
} from '@vadrouille/domain/areas/area-guide';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryIllustration } from '@/components/illustrations/CategoryIllustration';
import { usePlacePhotos } from '@/features/photos/usePlacePhotos';
import { PlaceImage } from '@/features/places/PlaceImage';
import { useFormatters } from '@/i18n/useFormatters';
import { useLocale } from '@/i18n/useLocale';
import { HeroFrame } from '@/screens/place-detail/HeroFrame';

import { countGuidePlaces } from './guidePlaces';

/** The illustration of an area whose highlights have no photo. Other kinds show a panorama. */
const LANDSCAPE_CATEGORIES: Partial<Record<AreaGuide['area']['kind'], PlaceCategory>> = {
  town: 'village',
  countryside: 'village',
  coast: 'beach',
  island: 'beach',
};

function CoverImage({ place }: { place: PlaceSummary }): ReactElement {
  const url = usePlacePhotos(place.id).photos?.[0]?.url;
  return <PlaceImage place={place} url={url} style={StyleSheet.absoluteFill} />;
}

export function AreaHero({ guide }: { guide: AreaGuide }): ReactElement {
  const { t } = useTranslation(['area', 'search']);
  const { formatDistance } = useFormatters();
  const name = guide.area.name[useLocale()];
  const { id, kind, department } = guide.area;
  const coverPlace = listHighlights(guide).find(({ thumbnailUrl }) => thumbnailUrl);
  const places = t('placeCount', { count: countGuidePlaces(guide) });
  const distance = formatDistance(TOWN_GUIDE_RADIUS_KM);
  return (
    <HeroFrame
      title={name}
      facts={[
        department && department !== name ? department : t(`search:kinds.${kind}`),
        guide.town ? t('within', { places, distance }) : places,
      ]}
    >
      {coverPlace ? (
        <CoverImage place={coverPlace} />
      ) : (
        <CategoryIllustration
          category={LANDSCAPE_CATEGORIES[kind] ?? 'panorama'}
          elevationM={guide.weatherPlace?.elevationM ?? undefined}
          placeName={name}
          seed={id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </HeroFrame>
  );
}
