import { MAP_ENDPOINTS } from '@vadrouille/domain/api/maps';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import type { Route, RouteAvoidance, TravelMode } from '@vadrouille/domain/routing/route';

import { getLocale } from '@/i18n/getLocale';
import type { ApiClient } from '@/services/api/apiClient';
import { getPreferences } from '@/services/preferences';

interface RouteRequest {
  from: Coordinates;
  to: Coordinates;
  mode: TravelMode;
  fromStop?: boolean;
  heading?: number | null;
  /** The server's default is today. */
  date?: string;
  /** Replaces the user's choice. */
  avoid?: RouteAvoidance[];
}

/** Requests a route in the user's language and units, that avoids what they chose to. */
export function fetchRoute(
  api: ApiClient,
  { from, to, avoid, ...options }: RouteRequest,
  signal?: AbortSignal,
): Promise<Route> {
  const { units, routeAvoidances } = getPreferences();
  const query = {
    ...options,
    from: formatPointQuery(from),
    to: formatPointQuery(to),
    locale: getLocale(),
    units,
    avoid: (avoid ?? routeAvoidances)?.join() || undefined,
  };
  return api.sendRequest(MAP_ENDPOINTS.getRoute, { query, signal });
}
