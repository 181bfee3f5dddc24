import { keepPreviousData } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { TRIP_STOP_MAX_COUNT } from '@vadrouille/domain/trips/limits';
import { findStop, isTripFull, type Trip } from '@vadrouille/domain/trips/trip';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getAccessRestriction } from '@/features/places/accessRestriction';
import { favoritesStore } from '@/features/places/favoritesStore';
import { formatPlaceLocality } from '@/features/places/placeLocality';
import { addTripStop } from '@/features/trips/tripsStore';
import { useApiQuery } from '@/services/api/useApiQuery';
import { CATEGORY_ICONS } from '@/theme/categories';
import { radii } from '@/theme/metrics';

const PAGE_SIZE = 15;

/** Stays open after each stop, so that several can be added in a row. */
export function AddStopsSheet({
  trip,
  onClose,
}: {
  trip: Trip;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['trips', 'places']);
  const favorites = favoritesStore.useStore(({ places }) => places);
  const [favoriteCount, setFavoriteCount] = useState(PAGE_SIZE);
  const [searchText, setSearchText] = useState('');
  const query = { q: searchText.trim(), limit: PAGE_SIZE };
  const search = useApiQuery(PLACE_ENDPOINTS.searchPlaces, {
    query,
    enabled: query.q !== '',
    placeholderData: keepPreviousData,
  });

  function renderPlace(place: SavedPlace & Pick<PlaceSummary, 'access'>): ReactElement {
    const isIncluded = findStop(trip, place.id) !== undefined;
    const restriction = getAccessRestriction(place);
    const details = [
      restriction && t(`places:access.${restriction.access}`),
      formatPlaceLocality(place),
    ];
    return (
      <ListRow
        key={place.id}
        icon={isIncluded ? 'check' : CATEGORY_ICONS[place.category]}
        label={place.name}
        description={isIncluded ? t('add.included') : details.filter(Boolean).join(' · ')}
        actionIcon="add-circle-outline"
        onPress={isIncluded ? undefined : (): void => addTripStop(trip.id, place)}
      />
    );
  }

  function renderFavorites(): ReactElement {
    if (favorites.length === 0) return <Text color="textSecondary">{t('add.hint')}</Text>;
    return (
      <ListGroup title={t('add.favorites')}>
        {favorites.slice(0, favoriteCount).map(renderPlace)}
        {favorites.length > favoriteCount && (
          <Button
            variant="text"
            label={t('add.more')}
            onPress={() => setFavoriteCount(favoriteCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    );
  }

  function renderResults(): ReactElement {
    if (search.error)
      return <ErrorState error={search.error} onRetry={() => void search.refetch()} />;
    if (!search.data) return <Skeleton height={160} radius={radii.lg} />;
    if (search.data.items.length === 0)
      return <Text color="textSecondary">{t('add.noResult')}</Text>;
    return <ListGroup title={t('add.results')}>{search.data.items.map(renderPlace)}</ListGroup>;
  }

  return (
    <Sheet
      visible
      isFullHeight={!isTripFull(trip)}
      title={t('add.title')}
      footer={<Button label={t('add.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {isTripFull(trip) ? (
        <Banner message={t('add.full', { limit: TRIP_STOP_MAX_COUNT })} />
      ) : (
        <>
          <SearchField
            label={t('add.search')}
            placeholder={t('add.search')}
            value={searchText}
            onSearch={setSearchText}
            isLoading={search.isFetching}
          />
          {query.q === '' ? renderFavorites() : renderResults()}
        </>
      )}
    </Sheet>
  );
}
