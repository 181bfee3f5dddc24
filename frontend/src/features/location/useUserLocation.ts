import { useQuery, useQueryClient } from '@tanstack/react-query';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';

import type { LocationPermission } from '@/services/location/locationProvider';
import { useServices } from '@/services/ServicesContext';

/** Time (ms) to wait for a fix before reporting the position as unavailable. */
const POSITION_TIMEOUT_MS = 10_000;
/** Age (ms) after which the position is read again when the app returns to the foreground. */
const POSITION_STALE_TIME_MS = 120_000;
/** A shorter move (m) keeps the previous position, so that GPS noise does not reload a list. */
const MIN_DISPLACEMENT_M = 100;

const PERMISSION_QUERY_KEY = ['location', 'permission'];
const POSITION_QUERY_KEY = ['location', 'position'];

/** `unavailable` means that the permission is granted but the device gave no fix. */
export type LocationStatus =
  'checking' | 'undetermined' | 'denied' | 'locating' | 'located' | 'unavailable';

export interface UserLocation {
  status: LocationStatus;
  /** Not null exactly when `status` is `located`. */
  coordinates: Coordinates | null;
  /** Prompts for the permission if needed, then reads the position. Call it on a user action. */
  requestLocation: () => Promise<void>;
}

// The query cache shares one reading between screens and repeats it on return to the foreground.
const DEVICE_QUERY_OPTIONS = { refetchOnMount: false, refetchOnReconnect: false } as const;

/** Some browsers have no Permissions API, which leaves the position out of reach. */
function denyOnError(permission: Promise<LocationPermission>): Promise<LocationPermission> {
  return permission.catch(() => 'denied');
}

/** Returns the user's position if the permission is already granted. Never prompts by itself. */
export function useUserLocation(): UserLocation {
  const { locationProvider } = useServices();
  const queryClient = useQueryClient();

  const permissionQuery = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => denyOnError(locationProvider.getPermission()),
    refetchOnWindowFocus: 'always',
  });
  const permission = permissionQuery.data;

  const positionQuery = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: POSITION_QUERY_KEY,
    queryFn: async (): Promise<Coordinates | null> => {
      const current = await locationProvider
        .getCurrentPosition({ timeoutMs: POSITION_TIMEOUT_MS })
        .then(({ lon, lat }) => ({ lon, lat }))
        .catch(() => null);
      const previous = queryClient.getQueryData<Coordinates | null>(POSITION_QUERY_KEY);
      if (!previous || !current) return current;
      return computeDistanceM(previous, current) < MIN_DISPLACEMENT_M ? previous : current;
    },
    enabled: permission === 'granted',
    staleTime: ({ state }) => (state.data ? POSITION_STALE_TIME_MS : 0),
    refetchOnWindowFocus: true,
  });

  async function requestLocation(): Promise<void> {
    if (permission === 'granted') {
      await positionQuery.refetch({ cancelRefetch: false });
      return;
    }
    const requestedPermission = await denyOnError(locationProvider.requestPermission());
    queryClient.setQueryData(PERMISSION_QUERY_KEY, requestedPermission);
  }

  if (permission !== 'granted') {
    return { status: permission ?? 'checking', coordinates: null, requestLocation };
  }
  if (positionQuery.data) {
    return { status: 'located', coordinates: positionQuery.data, requestLocation };
  }
  const status = positionQuery.isPending || positionQuery.isFetching ? 'locating' : 'unavailable';
  return { status, coordinates: null, requestLocation };
}
