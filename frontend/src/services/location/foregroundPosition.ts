import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createPositionFix } from './createPositionFix';
import type { PositionListener, PositionOptions } from './locationProvider';

/** A cached fix up to this age (ms) is returned at once, without waking the location hardware. */
const CACHED_FIX_MAX_AGE_MS = 60_000;
/** Requested time (ms) between two fixes on Android. */
const FIX_INTERVAL_MS = 2000;
/** expo-location's compass calibration level from which the error is under 35 degrees. */
const MIN_COMPASS_ACCURACY = 2;

async function readLocation(isPrecise: boolean): Promise<Location.LocationObject> {
  const cachedLocation = isPrecise
    ? null
    : await Location.getLastKnownPositionAsync({ maxAge: CACHED_FIX_MAX_AGE_MS });
  // Android's balanced priority leaves the satellites off, and so needs a network.
  const needsSatellites = isPrecise || Platform.OS === 'android';
  return (
    cachedLocation ??
    Location.getCurrentPositionAsync({
      accuracy: needsSatellites ? Location.Accuracy.High : Location.Accuracy.Balanced,
      // Android would otherwise open its accuracy dialog at launch.
      mayShowUserSettingsDialog: false,
    })
  );
}

export function getCurrentPosition({
  timeoutMs,
  isPrecise = false,
}: PositionOptions): Promise<PositionFix> {
  // expo-location has no timeout option and can wait indefinitely indoors.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position fix within timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    void readLocation(isPrecise)
      .then((location) => resolve(createPositionFix(location)), reject)
      .finally(() => clearTimeout(timer));
  });
}

export function subscribeToPosition({ onFix, onCompassHeading }: PositionListener): () => void {
  const subscriptions = [
    Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: FIX_INTERVAL_MS,
        // Android's default of 50 m would leave a device at rest without fixes.
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      (location) => onFix(createPositionFix(location)),
    ),
    Location.watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
      // `trueHeading` is negative until the declination is known.
      const headingDeg = trueHeading >= 0 ? trueHeading : magHeading;
      onCompassHeading(accuracy >= MIN_COMPASS_ACCURACY ? headingDeg : null);
    }),
    // Either rejects when the permission has been revoked, which lets the position become stale.
  ].map((subscription) => subscription.catch(() => null));

  return () => {
    for (const subscription of subscriptions) void subscription.then((watch) => watch?.remove());
  };
}
