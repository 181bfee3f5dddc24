import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { placeSchema, type Place } from '@vadrouille/domain/places/place';
import { placePageSchema, type PlacePage } from '@vadrouille/domain/places/place-query';

import { useApi } from '@/services/api/useApi';

/** Places listed in the Nearby section. */
const NEARBY_PLACE_COUNT = 5;

export const NEARBY_QUERY_KEY = ['places', 'nearby'];

export function usePlaceQuery(placeId: string, { isEnabled = true } = {}): UseQueryResult<Place> {
  const api = useApi();
  return useQuery({
    queryKey: ['places', 'detail', placeId],
    queryFn: ({ signal }) =>
      api.get(`/places/${encodeURIComponent(placeId)}`, placeSchema, { signal }),
    enabled: isEnabled,
  });
}

export function useNearbyQuery(placeId: string): UseQueryResult<PlacePage> {
  const api = useApi();
  return useQuery({
    queryKey: [...NEARBY_QUERY_KEY, placeId],
    queryFn: ({ signal }) =>
      api.get(`/places/${encodeURIComponent(placeId)}/nearby`, placePageSchema, {
        params: { limit: NEARBY_PLACE_COUNT },
        signal,
      }),
  });
}
