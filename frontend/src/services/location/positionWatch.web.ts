import { GPS_TIMEOUT_MS } from '@vadrouille/domain/navigation/thresholds';

import { createPositionFix } from './createPositionFix';
import type { WatchOptions } from './locationProvider';

/**
 * Browsers report only changes of position, but a new watch reports the current one. Restarting it
 * after this silence (ms) distinguishes a user at rest from a lost signal.
 */
const RESTART_DELAY_MS = GPS_TIMEOUT_MS / 2;

let watchId: number | undefined;
let restartTimer: ReturnType<typeof setTimeout> | undefined;

function clearWatch(): void {
  clearTimeout(restartTimer);
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

/** expo-location's web watch does not request high accuracy, so this uses the browser's API. */
export async function startPositionWatch({ onFix }: WatchOptions): Promise<void> {
  function scheduleRestart(): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartWatch, RESTART_DELAY_MS);
  }

  function handlePosition(position: GeolocationPosition): void {
    scheduleRestart();
    onFix(createPositionFix(position));
  }

  function restartWatch(): void {
    clearWatch();
    watchId = navigator.geolocation.watchPosition(handlePosition, null, {
      enableHighAccuracy: true,
    });
    scheduleRestart();
  }

  restartWatch();
}

export async function stopPositionWatch(): Promise<void> {
  clearWatch();
}
