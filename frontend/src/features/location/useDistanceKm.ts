import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';

import { useUserLocation } from './useUserLocation';

/** Returns the distance from the user to `target`, or undefined while their position is unknown. */
export function useDistanceKm(target: Coordinates): number | undefined {
  const { coordinates } = useUserLocation();
  return coordinates ? computeDistanceM(coordinates, target) / 1000 : undefined;
}
