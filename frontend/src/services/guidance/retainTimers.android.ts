import { AppRegistry, AppState } from 'react-native';

import { guidanceModule } from './guidanceModule';

const TASK_NAME = 'guidance-timers';

const activeSubscriptions = new Set<unknown>();
const taskResolvers: (() => void)[] = [];

function finishUnusedTasks(): void {
  if (activeSubscriptions.size > 0) return;
  for (const resolveTask of taskResolvers.splice(0)) resolveTask();
}

function runTask(): Promise<void> {
  return new Promise((resolve) => {
    taskResolvers.push(resolve);
    finishUnusedTasks();
  });
}

AppRegistry.registerHeadlessTask(TASK_NAME, () => runTask);

/** React Native pauses every timer with the activity, unless a headless task is running. */
export function retainTimers(onError: (error: Error) => void): () => void {
  function startTask(): void {
    guidanceModule.startHeadlessTask(TASK_NAME).catch((error: Error) => {
      if (AppState.currentState === 'active') onError(error);
    });
  }

  // The task's service can be rejected in the background, and stops when the app is swiped away.
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') startTask();
  });
  activeSubscriptions.add(subscription);
  startTask();
  return () => {
    subscription.remove();
    activeSubscriptions.delete(subscription);
    // Deferred, so that a caller who releases and retains at once keeps the same service.
    void Promise.resolve().then(finishUnusedTasks);
  };
}
