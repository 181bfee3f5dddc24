import { RADIANS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import { createStore, type StoreApi } from 'zustand';

import { type AppServices, useServices } from '../ServicesContext';
import type { LocationProvider, PositionOptions } from './locationProvider';

/** A smaller turn of the compass, in degrees, is treated as sensor noise. */
const MIN_COMPASS_TURN_DEG = 8;

interface PositionState {
  /** The latest fix, which may be old. */
  fix: PositionFix | null;
  /** Null unless a watch is running on a device with a calibrated compass. */
  compassHeadingDeg: number | null;
}

/** Collects every fix that the app obtains, whether for a list, a map or a navigation. */
export interface PositionSource {
  store: Omit<StoreApi<PositionState>, 'setState'>;
  recordFix: (fix: PositionFix) => void;
  readFix: (options: PositionOptions) => Promise<PositionFix>;
  /** Watches the position until every caller has called the returned function. */
  retainWatch: () => () => void;
}

function createPositionSource(locationProvider: LocationProvider): PositionSource {
  const store = createStore<PositionState>(() => ({ fix: null, compassHeadingDeg: null }));
  let watcherCount = 0;
  let unsubscribe: (() => void) | undefined;

  function recordFix(fix: PositionFix): void {
    store.setState({ fix });
  }

  function recordCompassHeading(headingDeg: number | null): void {
    const previousDeg = store.getState().compassHeadingDeg;
    if (headingDeg !== null && previousDeg !== null) {
      const turnCosine = Math.cos((headingDeg - previousDeg) * RADIANS_PER_DEGREE);
      if (turnCosine > Math.cos(MIN_COMPASS_TURN_DEG * RADIANS_PER_DEGREE)) return;
    }
    store.setState({ compassHeadingDeg: headingDeg });
  }

  async function readFix(options: PositionOptions): Promise<PositionFix> {
    const fix = await locationProvider.getCurrentPosition(options);
    recordFix(fix);
    return fix;
  }

  function retainWatch(): () => void {
    watcherCount += 1;
    unsubscribe ??= locationProvider.subscribeToPosition({
      onFix: recordFix,
      onCompassHeading: recordCompassHeading,
    });
    return () => {
      watcherCount -= 1;
      if (watcherCount > 0) return;
      unsubscribe?.();
      unsubscribe = undefined;
      recordCompassHeading(null);
    };
  }

  return { store, recordFix, readFix, retainWatch };
}

const sourcesByServices = new WeakMap<AppServices, PositionSource>();

export function getPositionSource(services: AppServices): PositionSource {
  const source = sourcesByServices.get(services) ?? createPositionSource(services.locationProvider);
  sourcesByServices.set(services, source);
  return source;
}

export function usePositionSource(): PositionSource {
  return getPositionSource(useServices());
}
