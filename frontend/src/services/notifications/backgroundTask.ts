import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'notification-catch-up';
/** The shortest interval that Android allows. Both systems may wait much longer. */
const MIN_INTERVAL_MIN = 15;

/** Call it while the entry loads: the system runs `runTask` without mounting any component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => Success,
      () => Failed,
    ),
  );
}

export function setBackgroundTaskEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MIN })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
