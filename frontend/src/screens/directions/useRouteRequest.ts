import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { formatPointQuery, pointQuerySchema } from '@vadrouille/domain/geo/geo-query';
import { type TravelMode, travelModeSchema } from '@vadrouille/domain/routing/route';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useUserLocation } from '@/features/location/useUserLocation';

/** Straight distance (m) up to which the default mode is `walk`. */
const MAX_DEFAULT_WALK_M = 2500;

interface RouteRequest {
  /** The picked point, or else the user's position. */
  origin: Coordinates | null;
  isOriginPicked: boolean;
  /** True when `origin` is null and the position cannot be read. */
  isOriginRequired: boolean;
  mode: TravelMode;
  setMode: (mode: TravelMode) => void;
  /** Null selects the user's position. */
  setOrigin: (origin: Coordinates | null) => void;
}

/** Keeps the mode and the picked origin in the URL. Without one, requests the user's position. */
export function useRouteRequest(destination: Coordinates): RouteRequest {
  const params = useLocalSearchParams();
  const { status, latestCoordinates, requestLocation } = useUserLocation();
  const [hasPrompted, setHasPrompted] = useState(false);
  const pickedOrigin = pointQuerySchema.safeParse(params.from).data;
  const origin = pickedOrigin ?? latestCoordinates;
  const needsPosition = !pickedOrigin && status !== 'checking';

  const requestPosition = useEffectEvent(requestLocation);
  useEffect(() => {
    if (needsPosition) void requestPosition().then(() => setHasPrompted(true));
  }, [needsPosition]);

  // A dismissed prompt leaves the permission undetermined.
  const isDenied = status === 'denied' || (status === 'undetermined' && hasPrompted);
  const isNearby = origin && computeDistanceM(origin, destination) <= MAX_DEFAULT_WALK_M;
  return {
    origin,
    isOriginPicked: pickedOrigin !== undefined,
    isOriginRequired: !origin && (isDenied || status === 'unavailable'),
    mode: travelModeSchema.safeParse(params.mode).data ?? (isNearby ? 'walk' : 'car'),
    setMode: (mode) => router.setParams({ mode }),
    setOrigin: (point) => router.setParams({ from: point ? formatPointQuery(point) : undefined }),
  };
}
