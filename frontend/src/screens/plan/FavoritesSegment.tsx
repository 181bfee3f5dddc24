import { createPlaceSummary, type SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistanceKm } from '@/features/location/useDistanceKm';
import { favoritesStore } from '@/features/places/favoritesStore';
import { PlaceCard } from '@/features/places/PlaceCard';
import { useParisDate } from '@/features/weather/useParisDate';
import { usePlaceWeather } from '@/features/weather/usePlaceWeather';
import { weatherCache } from '@/features/weather/weatherCache';

import { SavedList } from './SavedList';

function FavoriteCard({ place }: { place: SavedPlace }): ReactElement {
  const distanceKm = useDistanceKm(place);
  const today = useParisDate();
  const { data: weather } = usePlaceWeather(place, 'list');
  const weatherToday = weather?.report.days.find((day) => day.date === today);
  return <PlaceCard place={{ ...createPlaceSummary(place), distanceKm, weatherToday }} />;
}

export function FavoritesSegment(): ReactElement {
  const { t } = useTranslation('favorites');
  const places = favoritesStore.useStore((state) => state.places);
  const isHydrated = favoritesStore.useIsHydrated();
  const isWeatherHydrated = weatherCache.useIsHydrated();

  return (
    <SavedList
      items={places}
      isHydrated={isHydrated && isWeatherHydrated}
      renderItem={({ item }) => <FavoriteCard place={item} />}
      emptyState={{ icon: 'favorite-border', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
