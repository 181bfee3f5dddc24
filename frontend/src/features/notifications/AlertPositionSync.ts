import { skipToken, useQuery } from '@tanstack/react-query';
import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { expandBoundingBox } from '@vadrouille/domain/geo/expand-bounding-box';
import { ALERT_RADIUS_M } from '@vadrouille/domain/notifications/alert-position';
import { roundPosition } from '@vadrouille/domain/geo/round-position';
import { useEffect } from 'react';

import { fetchAreaDangers } from '@/features/dangers/fetchDangers';
import { useUserLocation } from '@/features/location/useUserLocation';
import { useApi } from '@/services/api/useApi';
import { usePositionSource } from '@/services/location/positionSource';
import { useSessionUser } from '@/services/session/session';

import { useUnreadSummary } from './notificationQueries';

const UPDATE_INTERVAL_MS = 5 * 60_000;
/** Minimum age of the last update for a move, or a return to the foreground, to send another. */
const STALE_TIME_MS = 60_000;
/** Distance from the last position sent that counts as a move. It exceeds the rounding error. */
const MOVE_DISTANCE_M = 1000;
const POSITION_TIMEOUT_MS = 20_000;

/** Loads the dangers around `position` at each alert, so that offline guidance has them. */
function useAlertedDangers(position: Coordinates | null | undefined): void {
  const api = useApi();
  const alertId = useUnreadSummary()?.items.find(({ payload }) => payload.kind === 'danger')?.id;
  const bbox =
    position &&
    expandBoundingBox([position.lon, position.lat, position.lon, position.lat], ALERT_RADIUS_M);
  useQuery({
    queryKey: ['alertedDangers', alertId, bbox],
    queryFn: alertId && bbox ? ({ signal }) => fetchAreaDangers(api, bbox, signal) : skipToken,
    staleTime: Infinity,
  });
}

/** Sends the rounded position while the app is open or navigating. Mount it only after an opt-in. */
export function AlertPositionSync(): null {
  const api = useApi();
  const { store, readFix } = usePositionSource();
  const userId = useSessionUser()?.id;
  const { status } = useUserLocation();

  async function readPosition(): Promise<Coordinates> {
    const { fix } = store.getState();
    const isRecent = fix && Date.now() - fix.timestampMs < STALE_TIME_MS;
    return isRecent ? fix : readFix({ timeoutMs: POSITION_TIMEOUT_MS });
  }

  const {
    data: sentPosition,
    dataUpdatedAt,
    errorUpdatedAt,
    refetch,
  } = useQuery({
    queryKey: ['alertPosition', userId],
    queryFn: async ({ signal }): Promise<Coordinates | null> => {
      const position = await readPosition().then(roundPosition, () => null);
      if (position) {
        await api.sendRequest(ACCOUNT_ENDPOINTS.updateAlertPosition, {
          body: position,
          userId,
          signal,
        });
      }
      return position;
    },
    enabled: status === 'located' || status === 'unavailable',
    staleTime: ({ state }) => (state.data ? STALE_TIME_MS : 0),
    refetchInterval: UPDATE_INTERVAL_MS,
    // An opt-out deletes the server's position, so the next opt-in must send one at once.
    gcTime: 0,
  });
  const attemptedAtMs = Math.max(dataUpdatedAt, errorUpdatedAt);
  useAlertedDangers(sentPosition);

  useEffect(
    () =>
      store.subscribe(({ fix }) => {
        if (!fix || fix.timestampMs - attemptedAtMs < STALE_TIME_MS) return;
        if (sentPosition && computeDistanceM(sentPosition, fix) < MOVE_DISTANCE_M) return;
        void refetch({ cancelRefetch: false });
      }),
    [store, sentPosition, attemptedAtMs, refetch],
  );

  return null;
}
