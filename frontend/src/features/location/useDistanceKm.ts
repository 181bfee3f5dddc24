import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { useStore } from 'zustand';

import { usePositionSource } from '@/services/location/positionSource';

import { useUserLocation } from './useUserLocation';

/** Distances are multiples of it (m), so that most fixes render nothing. */
const DISTANCE_STEP_M = 10;

/** Returns the distance from the latest fix to `target`, or undefined without a position. */
export function useDistanceKm(target: Coordinates): number | undefined {
  const { status } = useUserLocation();
  return useStore(usePositionSource().store, ({ fix }) => {
    if (status !== 'located' || !fix) return undefined;
    return (Math.round(computeDistanceM(fix, target) / DISTANCE_STEP_M) * DISTANCE_STEP_M) / 1000;
  });
}
