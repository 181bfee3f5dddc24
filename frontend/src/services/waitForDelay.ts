import { onlineManager } from '@tanstack/react-query';

/** Resolves after `delayMs`, or earlier when the connection returns or `signal` aborts. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, signal?.aborted ? 0 : delayMs);
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && stopWaiting());
    signal?.addEventListener('abort', stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      signal?.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}
