import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createPageSchema, type Page } from '@vadrouille/domain/http/pagination';
import {
  type Trail,
  type TrailPlace,
  trailPlaceSchema,
  trailSchema,
} from '@vadrouille/domain/trails/trail';

import {
  computeStaleTimeMs,
  type DatedWeather,
  fetchWeather,
} from '@/features/weather/fetchWeather';
import { useApi } from '@/services/api/useApi';

const trailPlacePageSchema = createPageSchema(trailPlaceSchema);

export function useTrailQuery(placeId: string, { isEnabled = true } = {}): UseQueryResult<Trail> {
  const api = useApi();
  return useQuery({
    queryKey: ['trail', placeId],
    queryFn: ({ signal }) => api.get(`/places/${placeId}/trail`, trailSchema, { signal }),
    enabled: isEnabled,
  });
}

export function useHighestPointWeatherQuery(
  placeId: string,
  { isEnabled = true } = {},
): UseQueryResult<DatedWeather> {
  const api = useApi();
  return useQuery({
    queryKey: ['weather', 'highestPoint', placeId],
    queryFn: ({ signal }) => fetchWeather(api, `/places/${placeId}/trail/weather`, signal),
    staleTime: computeStaleTimeMs,
    enabled: isEnabled,
  });
}

export function useTrailPlacesQuery(placeId: string): UseQueryResult<Page<TrailPlace>> {
  const api = useApi();
  return useQuery({
    queryKey: ['places', 'alongTrail', placeId],
    queryFn: ({ signal }) =>
      api.get(`/places/${placeId}/trail/places`, trailPlacePageSchema, { signal }),
  });
}
