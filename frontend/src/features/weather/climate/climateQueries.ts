import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type PlaceClimate, placeClimateSchema } from '@vadrouille/domain/climate/climate';

import type { ApiClient } from '@/services/api/apiClient';
import { useApi } from '@/services/api/useApi';

export function fetchClimate(
  api: ApiClient,
  placeId: string,
  signal?: AbortSignal,
): Promise<PlaceClimate> {
  return api.get(`/places/${placeId}/climate`, placeClimateSchema, { signal });
}

export function useClimateQuery(
  placeId: string,
  { isEnabled = true } = {},
): UseQueryResult<PlaceClimate> {
  const api = useApi();
  return useQuery({
    queryKey: ['climate', placeId],
    queryFn: ({ signal }) => fetchClimate(api, placeId, signal),
    enabled: isEnabled,
  });
}
