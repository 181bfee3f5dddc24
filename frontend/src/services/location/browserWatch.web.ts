import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import { GPS_TIMEOUT_MS } from '@vadrouille/domain/navigation/thresholds';

import { createPositionFix } from './createPositionFix';

/**
 * Browsers report only changes of position, but a new watch reports the current one. Restarting it
 * after this silence (ms) distinguishes a user at rest from a lost signal.
 */
const RESTART_DELAY_MS = GPS_TIMEOUT_MS / 2;

interface WatchListener {
  onFix: (fix: PositionFix) => void;
  onError?: (error: GeolocationPositionError) => void;
}

const listeners = new Set<WatchListener>();
let watchId: number | undefined;
let restartTimer: ReturnType<typeof setTimeout> | undefined;

function clearWatch(): void {
  clearTimeout(restartTimer);
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

function scheduleRestart(): void {
  clearTimeout(restartTimer);
  restartTimer = setTimeout(restartWatch, RESTART_DELAY_MS);
}

function restartWatch(): void {
  clearWatch();
  // expo-location's web watch does not request high accuracy, so this uses the browser's API.
  watchId = navigator.geolocation.watchPosition(
    (position) => {
      scheduleRestart();
      for (const { onFix } of [...listeners]) onFix(createPositionFix(position));
    },
    (error) => [...listeners].forEach(({ onError }) => onError?.(error)),
    { enableHighAccuracy: true },
  );
  scheduleRestart();
}

/** All listeners share one watch: beside a running one, Chromium responds only at the next move. */
export function subscribeToBrowserWatch(listener: WatchListener): () => void {
  listeners.add(listener);
  restartWatch();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearWatch();
  };
}
