import type { RouteJunction } from '@vadrouille/domain/offline/route-reuse';
import type { Route, TravelMode } from '@vadrouille/domain/routing/route';

import type { ApiClient } from '@/services/api/apiClient';
import { findRecentRoute, type RouteEnds, saveRecentRoute } from '@/services/offline/recentRoutes';
import { requestWithFallback } from '@/services/offline/requestWithFallback';
import { showToast } from '@/services/toasts';

import { fetchRoute } from './fetchRoute';

export interface FoundRoute {
  route: Route;
  /** Present when `route` is a recent route rather than a new one. */
  junction?: RouteJunction;
}

/** Fetches and saves a route, or reuses a recent one when the server does not respond. */
export function findRoute(
  api: ApiClient,
  { date, ...ends }: RouteEnds & { date?: string },
  mode: TravelMode,
  signal?: AbortSignal,
): Promise<FoundRoute> {
  return requestWithFallback<FoundRoute>(api, {
    sendRequest: async (requestSignal) => {
      const route = await fetchRoute(api, { ...ends, mode, date }, requestSignal);
      saveRecentRoute(ends, route).catch(() =>
        showToast({ tone: 'error', message: (t) => t('storage.routeNotSaved') }),
      );
      return { route };
    },
    readFallback: () => findRecentRoute(ends, mode),
    signal,
  });
}
