import type { NearbyAmenity } from '@vadrouille/domain/amenities/amenity';
import type { Destination } from '@vadrouille/domain/navigation/navigation-plan';
import type { TravelMode } from '@vadrouille/domain/routing/route';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAmenitiesQuery } from '@/features/places/placeQueries';
import { useFormatters } from '@/i18n/useFormatters';

interface ParkingOption {
  /** The place, or its parking once that is chosen. */
  destination: Destination;
  /** Absent on foot, and without a known parking. */
  checkbox?: { label: string; checked: boolean; onChange: (isChecked: boolean) => void };
}

function isParking({ kind }: NearbyAmenity): boolean {
  return kind === 'parking';
}

/** Offers to end a drive at the parking nearest to `place`. Keeps the choice in the URL. */
export function useParkingOption(place: Destination, mode: TravelMode): ParkingOption {
  const { t } = useTranslation('directions');
  const { formatDistance } = useFormatters();
  const isChosen = useLocalSearchParams().parking === 'true';
  const parking = useAmenitiesQuery(place.placeId).data?.find(isParking);
  if (!parking || mode !== 'car') return { destination: place };

  const { lon, lat, distanceM } = parking;
  const name = t('parking.destination', { name: place.name });
  return {
    destination: isChosen ? { ...place, name, lon, lat } : place,
    checkbox: {
      label: t('parking.option', { distance: formatDistance(distanceM / 1000) }),
      checked: isChosen,
      onChange: (isChecked) => router.setParams({ parking: isChecked ? 'true' : undefined }),
    },
  };
}
