import type { UseQueryResult } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { PlaceClimate } from '@vadrouille/domain/climate/climate';

import { useApiQuery } from '@/services/api/useApiQuery';

export function useClimateQuery(
  placeId: string,
  { isEnabled = true } = {},
): UseQueryResult<PlaceClimate> {
  return useApiQuery(PLACE_ENDPOINTS.getPlaceClimate, {
    params: { id: placeId },
    enabled: isEnabled,
  });
}
