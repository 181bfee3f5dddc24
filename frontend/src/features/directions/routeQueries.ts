import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { TravelMode } from '@vadrouille/domain/routing/route';

import { useLocale } from '@/i18n/useLocale';
import { useApi } from '@/services/api/useApi';
import { usePreferences } from '@/services/preferences';

import { findRoute, type FoundRoute } from './findRoute';

/** Stays pending while `from` is null. */
export function useRouteQuery(
  from: Coordinates | null,
  to: Coordinates,
  mode: TravelMode,
): UseQueryResult<FoundRoute> {
  const api = useApi();
  const locale = useLocale();
  const { units } = usePreferences();
  return useQuery({
    queryKey: ['route', from, to, mode, locale, units],
    queryFn: from
      ? ({ signal }): Promise<FoundRoute> => findRoute(api, { from, to }, mode, signal)
      : skipToken,
  });
}
