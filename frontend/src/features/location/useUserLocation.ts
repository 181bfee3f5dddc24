import { useQuery, useQueryClient } from '@tanstack/react-query';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { useEffect } from 'react';

import type { PositionOptions } from '@/services/location/locationProvider';
import { usePositionSource } from '@/services/location/positionSource';
import { useLocationAccess } from '@/services/location/useLocationAccess';

const AUTOMATIC_READ: PositionOptions = { timeoutMs: 10_000 };
/** Without a network, a receiver needs about 30 s for its first fix. */
const REQUESTED_READ: PositionOptions = { timeoutMs: 35_000, isPrecise: true };
/** Age (ms) after which the position is read again when the app returns to the foreground. */
const POSITION_STALE_TIME_MS = 120_000;
/** Shortest moves (m) that reload a list and a route. GPS noise must reload neither. */
const MIN_DISPLACEMENTS_M = { list: 100, route: 10 };

const QUERY_KEY = ['location', 'position'];

/** `unavailable` means that the permission is granted but the device gave no fix. */
export type LocationStatus =
  'checking' | 'undetermined' | 'denied' | 'locating' | 'located' | 'unavailable';

interface Reading {
  /** For lists: it ignores moves under 100 m. Not null exactly when `status` is `located`. */
  coordinates: Coordinates | null;
  /** For routes: the position of the last read. */
  latestCoordinates: Coordinates | null;
}

const NO_READING: Reading = { coordinates: null, latestCoordinates: null };

export interface UserLocation extends Reading {
  status: LocationStatus;
  /** Prompts for the permission if needed, then takes a new fix. Call it on a user action. */
  requestLocation: () => Promise<void>;
}

function updateReading(reading: Reading = NO_READING, { lon, lat }: Coordinates): Reading {
  const current = { lon, lat };
  const selectPosition = (previous: Coordinates | null, minDisplacementM: number): Coordinates =>
    previous && computeDistanceM(previous, current) < minDisplacementM ? previous : current;
  return {
    coordinates: selectPosition(reading.coordinates, MIN_DISPLACEMENTS_M.list),
    latestCoordinates: selectPosition(reading.latestCoordinates, MIN_DISPLACEMENTS_M.route),
  };
}

/**
 * Returns the position that server requests use, if the permission is already granted. It never
 * prompts by itself, and it does not follow a watch, whose fixes would reload those requests.
 */
export function useUserLocation(): UserLocation {
  const { permission, requestPermission } = useLocationAccess();
  const { store, readFix } = usePositionSource();
  const queryClient = useQueryClient();

  function readPosition(options: PositionOptions): Promise<Reading> {
    return readFix(options).then(
      (fix) => updateReading(queryClient.getQueryData(QUERY_KEY), fix),
      () => NO_READING,
    );
  }

  const {
    data = NO_READING,
    isPending,
    isFetching,
  } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPosition(AUTOMATIC_READ),
    enabled: permission === 'granted',
    staleTime: ({ state }) => (state.data?.coordinates ? POSITION_STALE_TIME_MS : 0),
    refetchOnMount: false,
    refetchOnReconnect: false,
    refetchOnWindowFocus: true,
  });

  // A watch can obtain the fix that a read timed out on.
  const isMissing = data.coordinates === null;
  useEffect(() => {
    if (!isMissing) return undefined;
    return store.subscribe(({ fix }, previous) => {
      if (!fix || fix === previous.fix) return;
      queryClient.setQueryData<Reading>(QUERY_KEY, (reading) => updateReading(reading, fix));
    });
  }, [isMissing, store, queryClient]);

  async function requestLocation(): Promise<void> {
    if (permission !== 'granted' && (await requestPermission()) !== 'granted') return;
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    await queryClient.prefetchQuery({
      queryKey: QUERY_KEY,
      queryFn: () => readPosition(REQUESTED_READ),
      staleTime: 0,
    });
  }

  if (permission !== 'granted') return { ...NO_READING, status: permission, requestLocation };
  if (!isMissing) return { ...data, status: 'located', requestLocation };
  const status = isPending || isFetching ? 'locating' : 'unavailable';
  return { ...NO_READING, status, requestLocation };
}
