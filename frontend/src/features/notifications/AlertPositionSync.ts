import { useQuery } from '@tanstack/react-query';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { roundAlertPosition } from '@vadrouille/domain/notifications/alert-position';

import { useUserLocation } from '@/features/location/useUserLocation';
import { ignoredBodySchema } from '@/services/api/apiClient';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import { useSessionUser } from '@/services/session/session';

const UPDATE_INTERVAL_MS = 5 * 60_000;
/** Minimum age of the last update for a return to the foreground to send another. */
const STALE_TIME_MS = 60_000;
const POSITION_TIMEOUT_MS = 20_000;

/** Sends the rounded position while the app is in the foreground. Mount it only after an opt-in. */
export function AlertPositionSync(): null {
  const api = useApi();
  const { locationProvider } = useServices();
  const userId = useSessionUser()?.id;
  const { status } = useUserLocation();

  useQuery({
    queryKey: ['alertPosition', userId],
    queryFn: async ({ signal }): Promise<Coordinates | null> => {
      const position = await locationProvider
        .getCurrentPosition({ timeoutMs: POSITION_TIMEOUT_MS })
        .then(roundAlertPosition, () => null);
      if (position) {
        await api.post('/me/alert-position', ignoredBodySchema, position, { userId, signal });
      }
      return position;
    },
    enabled: status === 'located' || status === 'unavailable',
    staleTime: ({ state }) => (state.data ? STALE_TIME_MS : 0),
    refetchInterval: UPDATE_INTERVAL_MS,
    // An opt-out deletes the server's position, so the next opt-in must send one at once.
    gcTime: 0,
  });

  return null;
}
