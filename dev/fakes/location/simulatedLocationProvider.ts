import { computeBearingDeg } from '@vadrouille/domain/geo/bearing';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';

import type { NavigationSnapshot } from '@/features/navigation/session/guidance';
import type { LocationProvider, WatchOptions } from '@/services/location/locationProvider';

import {
  createCircleSimulator,
  createMovementSimulator,
  type MovementSimulator,
} from './movementSimulator';
import { simulationStore, updateSimulation } from './simulationStore';

const FIX_INTERVAL_MS = 1000;

function createStationaryFix(position: Coordinates): PositionFix {
  return {
    ...position,
    accuracyM: 5,
    altitudeM: null,
    headingDeg: null,
    speedMps: 0,
    timestampMs: Date.now(),
  };
}

/** Reports the simulated position when one is set, and otherwise defers to `deviceProvider`. */
export function createSimulatedLocationProvider(
  deviceProvider: LocationProvider,
  getSnapshot: () => NavigationSnapshot | null,
): LocationProvider {
  let fixTimer: ReturnType<typeof setInterval> | undefined;
  let trip: { plan?: NavigationPlan; simulateMovement: MovementSimulator } | undefined;

  function getSimulatedPosition(): Coordinates | null {
    return simulationStore.getState().position;
  }

  function emitSimulatedFix(onFix: WatchOptions['onFix']): void {
    const previousPosition = getSimulatedPosition();
    const snapshot = getSnapshot();
    if (!previousPosition) return;
    const { plan, progressM = 0 } = snapshot ?? {};
    if (!trip || trip.plan !== plan) {
      const simulateMovement = plan
        ? createMovementSimulator(plan, progressM)
        : createCircleSimulator();
      trip = { plan, simulateMovement };
      if (simulationStore.getState().movement === 'stray') updateSimulation({ movement: 'follow' });
    }
    const position = trip.simulateMovement(previousPosition, simulationStore.getState());
    updateSimulation({ position });
    onFix({
      ...createStationaryFix(position),
      headingDeg: computeBearingDeg(previousPosition, position),
      speedMps: computeDistanceM(previousPosition, position) / (FIX_INTERVAL_MS / 1000),
    });
  }

  return {
    getPermission: async () =>
      getSimulatedPosition() ? 'granted' : deviceProvider.getPermission(),
    getAccess: async () =>
      getSimulatedPosition()
        ? { permission: 'granted', canAskAgain: true, isApproximate: false }
        : deviceProvider.getAccess(),
    requestPermission: async () =>
      getSimulatedPosition() ? 'granted' : deviceProvider.requestPermission(),

    async getCurrentPosition(options): Promise<PositionFix> {
      const position = getSimulatedPosition();
      return position ? createStationaryFix(position) : deviceProvider.getCurrentPosition(options);
    },

    subscribeToPosition(listener): () => void {
      const timer = setInterval(() => {
        const position = getSimulatedPosition();
        // A simulated navigation delivers its own fixes.
        if (position && !trip) listener.onFix(createStationaryFix(position));
      }, FIX_INTERVAL_MS);
      // A browser would prompt for the permission that the simulation replaces.
      const unsubscribe = getSimulatedPosition()
        ? undefined
        : deviceProvider.subscribeToPosition({
            ...listener,
            onFix: (fix) => !getSimulatedPosition() && listener.onFix(fix),
          });
      return () => {
        clearInterval(timer);
        unsubscribe?.();
      };
    },

    async startPositionWatch({ onFix, ...options }): Promise<void> {
      clearInterval(fixTimer);
      fixTimer = setInterval(() => emitSimulatedFix(onFix), FIX_INTERVAL_MS);
      if (getSimulatedPosition() && (await deviceProvider.getPermission()) !== 'granted') return;
      // The device's watch also keeps a simulation running on a locked phone.
      await deviceProvider.startPositionWatch({
        ...options,
        onFix(fix): void {
          if (!getSimulatedPosition()) onFix(fix);
        },
      });
    },

    stopPositionWatch(): Promise<void> {
      clearInterval(fixTimer);
      trip = undefined;
      return deviceProvider.stopPositionWatch();
    },
  };
}
