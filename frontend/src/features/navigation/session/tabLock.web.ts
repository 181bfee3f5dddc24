const LOCK_NAME = 'vadrouille.navigation';

let isHeld = false;

/** A hidden tab receives no position, so the lock is taken from its holder by a visible tab. */
export function acquireTabLock(onLost: () => void): boolean {
  if (document.hidden) return false;
  if (isHeld) return true;
  isHeld = true;
  // The request rejects when another tab steals the lock. `locks` needs a secure context.
  navigator.locks
    ?.request(LOCK_NAME, { steal: true }, () => new Promise(() => undefined))
    .catch((error: Error) => {
      if (error.name !== 'AbortError') return;
      isHeld = false;
      onLost();
    });
  return true;
}
