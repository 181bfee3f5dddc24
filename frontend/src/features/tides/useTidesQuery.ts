import type { UseQueryResult } from '@tanstack/react-query';
import { CONDITION_ENDPOINTS } from '@vadrouille/domain/api/conditions';
import type { TideReport } from '@vadrouille/domain/tides/tide';
import { addDays } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';

import { useParisDate } from '@/features/weather/useParisDate';
import { useApiQuery } from '@/services/api/useApiQuery';

/** The reply covers `date` and the next day. The dates of the coming week share one request. */
export function useTidesQuery(
  placeId: string,
  date: string,
  { isEnabled = true } = {},
): UseQueryResult<TideReport> {
  const today = useParisDate();
  const isWithinWeek = date >= today && date < addDays(today, WEATHER_DAY_COUNT);
  return useApiQuery(CONDITION_ENDPOINTS.getPlaceTides, {
    params: { id: placeId },
    query: isWithinWeek ? { from: today, days: WEATHER_DAY_COUNT + 1 } : { from: date, days: 2 },
    staleTime: Infinity,
    enabled: isEnabled,
  });
}
