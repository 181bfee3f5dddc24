import type { UseQueryResult } from '@tanstack/react-query';
import { WEATHER_ENDPOINTS } from '@vadrouille/domain/api/weather';
import type { HourlyReport } from '@vadrouille/domain/weather/weather-hour';

import { useApiQuery } from '@/services/api/useApiQuery';
import type { Savable } from '@/services/offline/savedReplies';

import { WEATHER_CACHE_TTL_MS } from './weatherCache';

export function usePlaceHours(
  placeId: string,
  date: string,
  { isEnabled = true, dayCount = 1 } = {},
): UseQueryResult<Savable<HourlyReport>> {
  return useApiQuery(WEATHER_ENDPOINTS.getPlaceHours, {
    params: { id: placeId },
    query: { date, days: dayCount },
    staleTime: WEATHER_CACHE_TTL_MS,
    enabled: isEnabled,
  });
}
