import { toPlaceSummary, type SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { favoritesStore } from '@/features/favorites/favoritesStore';
import { useDistanceKm } from '@/features/place-detail/useDistanceKm';
import { PlaceCard } from '@/features/places/PlaceCard';

import { SavedList } from './SavedList';

function FavoriteCard({ place }: { place: SavedPlace }): ReactElement {
  const distanceKm = useDistanceKm(place);
  return <PlaceCard place={{ ...toPlaceSummary(place), distanceKm }} />;
}

export function FavoritesSegment(): ReactElement {
  const { t } = useTranslation('favorites');
  const places = favoritesStore.useStore((state) => state.places);
  const isHydrated = favoritesStore.useIsHydrated();

  return (
    <SavedList
      items={places}
      isHydrated={isHydrated}
      renderItem={({ item }) => <FavoriteCard place={item} />}
      emptyState={{ icon: 'favorite-border', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
