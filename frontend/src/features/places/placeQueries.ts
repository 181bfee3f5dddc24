import type { UseQueryResult } from '@tanstack/react-query';
import type { NearbyAmenity } from '@vadrouille/domain/amenities/amenity';
import { AMENITY_ENDPOINTS } from '@vadrouille/domain/api/amenities';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { Place } from '@vadrouille/domain/places/place';
import type { PlacePage } from '@vadrouille/domain/places/place-query';

import { useApiQuery } from '@/services/api/useApiQuery';

/** Places listed in the Nearby section. */
const NEARBY_PLACE_COUNT = 5;

export function usePlaceQuery(placeId: string, { isEnabled = true } = {}): UseQueryResult<Place> {
  return useApiQuery(PLACE_ENDPOINTS.getPlace, { params: { id: placeId }, enabled: isEnabled });
}

/** Returns the nearest amenities of each kind, nearest first. */
export function useAmenitiesQuery(placeId: string): UseQueryResult<NearbyAmenity[]> {
  return useApiQuery(AMENITY_ENDPOINTS.listPlaceAmenities, {
    params: { id: placeId },
    query: {},
    select: (page) => page.items,
  });
}

export function useNearbyQuery(placeId: string): UseQueryResult<PlacePage> {
  return useApiQuery(PLACE_ENDPOINTS.listNearbyPlaces, {
    params: { id: placeId },
    query: { limit: NEARBY_PLACE_COUNT },
  });
}
