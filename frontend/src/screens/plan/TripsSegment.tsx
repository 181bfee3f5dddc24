import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TripCard } from '@/features/trips/TripCard';
import { tripsStore, useTrips } from '@/features/trips/tripsStore';

import { SavedList } from './SavedList';

export function TripsSegment(): ReactElement {
  const { t } = useTranslation('trips');
  const trips = useTrips();
  const isHydrated = tripsStore.useIsHydrated();
  return (
    <SavedList
      items={trips}
      isHydrated={isHydrated}
      renderItem={({ item }) => <TripCard trip={item} />}
      emptyState={{ icon: 'route', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
