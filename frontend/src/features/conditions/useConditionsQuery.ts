import type { UseQueryResult } from '@tanstack/react-query';
import { CONDITION_ENDPOINTS, type PlaceConditions } from '@vadrouille/domain/api/conditions';
import { MINUTE_MS } from '@vadrouille/domain/units/durations';

import { useApiQuery } from '@/services/api/useApiQuery';
import type { Savable } from '@/services/offline/savedReplies';

/** A bulletin can be issued at any time, also during a walk. */
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export function useConditionsQuery(placeId: string): UseQueryResult<Savable<PlaceConditions>> {
  return useApiQuery(CONDITION_ENDPOINTS.getPlaceConditions, {
    params: { id: placeId },
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
