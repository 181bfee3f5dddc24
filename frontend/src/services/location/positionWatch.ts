import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { createSerialQueue } from '../createSerialQueue';
import { createPositionFix } from './createPositionFix';
import type { WatchOptions } from './locationProvider';

const TASK_NAME = 'navigation-position';

/** Requested time (ms) between two fixes on Android. */
const FIX_INTERVAL_MS = 1000;

let fixListener: WatchOptions['onFix'] | null = null;

// It must be defined while the entry loads: the system runs it without mounting any component.
// iOS passes an error and no data while it has no fix, and then goes on trying.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (error) return;
  for (const location of data.locations) fixListener?.(createPositionFix(location));
});

/** Keeps a stop from running before the preceding start, which would leave the task running. */
const enqueueOperation = createSerialQueue();

/** A task started in the foreground needs only the foreground permission, on both systems. */
export function startPositionWatch({ mode, notification, onFix }: WatchOptions): Promise<void> {
  fixListener = onFix;
  return enqueueOperation(async () => {
    // Android forbids starting a foreground service from the background, but restores its own.
    const isInBackground = AppState.currentState === 'background';
    if (isInBackground && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;
    // Android would otherwise register a task that never delivers a fix.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are off');

    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: mode === 'car' ? Location.Accuracy.BestForNavigation : Location.Accuracy.Highest,
      activityType:
        mode === 'car' ? Location.ActivityType.AutomotiveNavigation : Location.ActivityType.Fitness,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      // iOS would not resume after a rest until the app returns to the foreground.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        killServiceOnDestroy: true,
      },
    });
  });
}

export function stopPositionWatch(): Promise<void> {
  fixListener = null;
  return enqueueOperation(async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  });
}
