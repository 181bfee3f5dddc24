/**
 * Makes this browser tab the only one that guides, and returns false if it is hidden. A phone runs
 * a single instance of the app, which never loses the lock.
 */
export function acquireTabLock(_onLost: () => void): boolean {
  return true;
}
