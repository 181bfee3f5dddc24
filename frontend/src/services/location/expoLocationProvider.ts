import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import * as Location from 'expo-location';

import { createPositionFix } from './createPositionFix';
import type { LocationPermission, LocationProvider, PositionOptions } from './locationProvider';
import { startPositionWatch, stopPositionWatch } from './positionWatch';

/** A cached fix up to this age (ms) is returned at once, without waking the location hardware. */
const CACHED_FIX_MAX_AGE_MS = 60_000;

async function getFix(isPrecise: boolean): Promise<Location.LocationObject> {
  const cachedFix = isPrecise
    ? null
    : await Location.getLastKnownPositionAsync({ maxAge: CACHED_FIX_MAX_AGE_MS });
  if (cachedFix) return cachedFix;

  const options: Location.LocationOptions & { maximumAge: number } = {
    accuracy: isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    // Android would otherwise open its accuracy dialog at launch.
    mayShowUserSettingsDialog: false,
    // Passed on to the browser's Geolocation API, where expo-location accepts any age by default.
    maximumAge: isPrecise ? 0 : CACHED_FIX_MAX_AGE_MS,
  };
  return Location.getCurrentPositionAsync(options);
}

export const expoLocationProvider: LocationProvider = {
  async getPermission(): Promise<LocationPermission> {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  async requestPermission(): Promise<LocationPermission> {
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  getCurrentPosition({ timeoutMs, isPrecise = false }: PositionOptions): Promise<PositionFix> {
    // expo-location has no timeout option and can wait indefinitely indoors.
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`No position fix within timeoutMs (${timeoutMs})`)),
        timeoutMs,
      );
      void getFix(isPrecise)
        .then((location) => resolve(createPositionFix(location)), reject)
        .finally(() => clearTimeout(timer));
    });
  },

  startPositionWatch,
  stopPositionWatch,
};
