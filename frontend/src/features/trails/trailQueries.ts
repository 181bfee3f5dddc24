import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { TRAIL_ENDPOINTS } from '@vadrouille/domain/api/trails';
import type { Page } from '@vadrouille/domain/http/pagination';
import type { Trail, TrailPlace } from '@vadrouille/domain/trails/trail';
import type { TrailAmenities } from '@vadrouille/domain/trails/trail-amenities';

import {
  computeStaleTimeMs,
  type DatedWeather,
  fetchWeather,
} from '@/features/weather/fetchWeather';
import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';
import { useApiQuery } from '@/services/api/useApiQuery';

export function useTrailQuery(placeId: string, { isEnabled = true } = {}): UseQueryResult<Trail> {
  return useApiQuery(PLACE_ENDPOINTS.getTrail, { params: { id: placeId }, enabled: isEnabled });
}

export function useHighestPointWeatherQuery(
  placeId: string,
  { isEnabled = true } = {},
): UseQueryResult<DatedWeather> {
  const api = useApi();
  return useQuery({
    queryKey: getQueryKey(PLACE_ENDPOINTS.getHighestPointWeather, { params: { id: placeId } }),
    queryFn: ({ signal }) =>
      fetchWeather(api, PLACE_ENDPOINTS.getHighestPointWeather, placeId, signal),
    staleTime: computeStaleTimeMs,
    enabled: isEnabled,
  });
}

export function useTrailAmenitiesQuery(
  placeId: string,
  { isEnabled = true } = {},
): UseQueryResult<TrailAmenities> {
  return useApiQuery(TRAIL_ENDPOINTS.getTrailAmenities, {
    params: { id: placeId },
    enabled: isEnabled,
  });
}

export function useTrailPlacesQuery(placeId: string): UseQueryResult<Page<TrailPlace>> {
  return useApiQuery(PLACE_ENDPOINTS.listTrailPlaces, { params: { id: placeId } });
}
