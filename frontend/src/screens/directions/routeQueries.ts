import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MAP_ENDPOINTS } from '@vadrouille/domain/api/maps';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { TravelMode } from '@vadrouille/domain/routing/route';

import { findRoute, type FoundRoute } from '@/features/directions/findRoute';
import { useParisDate } from '@/features/weather/useParisDate';
import { useLocale } from '@/i18n/useLocale';
import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';
import { usePreferences } from '@/services/preferences';

/** Stays pending while `from` is null. `date` defaults to today. */
export function useRouteQuery(
  from: Coordinates | null,
  to: Coordinates,
  mode: TravelMode,
  date: string | undefined,
): UseQueryResult<FoundRoute> {
  const api = useApi();
  const locale = useLocale();
  const today = useParisDate();
  const { units, routeAvoidances = [] } = usePreferences();
  return useQuery({
    queryKey: [
      ...getQueryKey(MAP_ENDPOINTS.getRoute),
      from,
      to,
      mode,
      date ?? today,
      routeAvoidances,
      locale,
      units,
    ],
    queryFn: from
      ? ({ signal }): Promise<FoundRoute> => findRoute(api, { from, to, date }, mode, signal)
      : skipToken,
  });
}
