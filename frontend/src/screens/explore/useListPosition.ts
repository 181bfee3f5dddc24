import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { useEffect, useState } from 'react';

import { useUserLocation } from '@/features/location/useUserLocation';

/** The longest time (ms) for which the first list waits for a position. */
const POSITION_TIMEOUT_MS = 4000;

export interface ListPosition {
  coordinates: Coordinates | null;
  /** True while a permitted position is being read, for at most `POSITION_TIMEOUT_MS`. */
  isPending: boolean;
}

/**
 * Returns the position that orders the list by default. It is constant while `isScrolled`, so that
 * a late fix or a move does not replace the list being read.
 */
export function useListPosition(isScrolled: boolean): ListPosition {
  const location = useUserLocation();
  const [coordinates, setCoordinates] = useState(location.coordinates);
  const [isSettled, setIsSettled] = useState(false);
  const isReading = location.status === 'checking' || location.status === 'locating';
  if (!isReading && !isSettled) setIsSettled(true);
  // A revoked permission applies at once.
  const canChange = !isScrolled || location.status === 'denied';
  if (canChange && coordinates !== location.coordinates) setCoordinates(location.coordinates);

  useEffect(() => {
    if (isSettled) return undefined;
    const timer = setTimeout(() => setIsSettled(true), POSITION_TIMEOUT_MS);
    return (): void => clearTimeout(timer);
  }, [isSettled]);

  return { coordinates, isPending: !isSettled };
}
