const LOCK_NAME = 'vadrouille.navigation';

let isLockAcquired = false;

/** A hidden tab receives no position, so the lock is taken from its holder by a visible tab. */
export function acquireTabLock(onLost: () => void): boolean {
  if (document.hidden) return false;
  if (isLockAcquired) return true;
  isLockAcquired = true;
  // The request rejects when another tab steals the lock. `locks` needs a secure context.
  navigator.locks
    ?.request(LOCK_NAME, { steal: true }, () => new Promise(() => undefined))
    .catch((error: Error) => {
      if (error.name !== 'AbortError') return;
      isLockAcquired = false;
      onLost();
    });
  return true;
}
