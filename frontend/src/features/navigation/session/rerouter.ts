import { onlineManager } from '@tanstack/react-query';
import type { Locale } from '@vadrouille/domain/i18n/locale';
import type { RoutePlan } from '@vadrouille/domain/navigation/navigation-plan';
import type { NavigationState } from '@vadrouille/domain/navigation/navigation-state';
import { getMovingHeadingDeg } from '@vadrouille/domain/navigation/position-fix';
import {
  INITIAL_REROUTE_STATE,
  isRerouteDue,
  needsReroute,
} from '@vadrouille/domain/navigation/reroute';
import { AppState } from 'react-native';

import { fetchRoute } from '@/features/directions/fetchRoute';
import { getLocale } from '@/i18n/getLocale';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';

import type { NavigationSnapshot } from './guidance';

interface RerouterOptions {
  api: ApiClient;
  onSuccess: (plan: RoutePlan, maneuverLocale: Locale) => void;
  onFailure: () => void;
}

export interface Rerouter {
  /** Sends a request when one is due, and cancels it once the user is back on the route. */
  handleState(plan: RoutePlan, state: NavigationState): void;
  getStatus(): Pick<NavigationSnapshot, 'isRerouting' | 'rerouteErrorCode'>;
  cancelRequest(): void;
}

/** The online state is not refreshed in the background, where only a request can detect it. */
function mayBeOnline(): boolean {
  return onlineManager.isOnline() || AppState.currentState === 'background';
}

export function createRerouter({ api, onSuccess, onFailure }: RerouterOptions): Rerouter {
  const rerouteState = { ...INITIAL_REROUTE_STATE };
  let abortController: AbortController | undefined;
  let rerouteErrorCode: string | null = null;

  function cancelRequest(): void {
    abortController?.abort();
    rerouteState.isInFlight = false;
    rerouteState.failureCount = 0;
    rerouteErrorCode = null;
  }

  function handleState(plan: RoutePlan, state: NavigationState): void {
    const { fix } = state;
    if (!needsReroute(state)) cancelRequest();
    if (!fix || !mayBeOnline() || !isRerouteDue(state, rerouteState, Date.now())) return;

    abortController = new AbortController();
    rerouteState.isInFlight = true;
    rerouteState.requestedAtMs = Date.now();
    const { signal } = abortController;
    const { mode } = plan.route;
    const locale = getLocale();
    const heading = mode === 'car' ? getMovingHeadingDeg(fix) : null;
    fetchRoute(api, { from: fix, to: plan.destination, mode, heading }, signal).then(
      (route) => {
        if (signal.aborted) return;
        Object.assign(rerouteState, { isInFlight: false, failureCount: 0, origin: fix });
        rerouteErrorCode = null;
        onSuccess({ ...plan, route }, locale);
      },
      (error: unknown) => {
        if (signal.aborted) return;
        rerouteState.isInFlight = false;
        rerouteState.failureCount += 1;
        rerouteErrorCode = error instanceof ApiError ? error.code : 'unknown';
        onFailure();
      },
    );
  }

  return {
    handleState,
    getStatus: () => ({ isRerouting: rerouteState.isInFlight, rerouteErrorCode }),
    cancelRequest,
  };
}
