/**
 * Keeps timers running with the screen locked, until the returned function is called. iOS does so
 * by itself while it delivers positions, and a browser cannot.
 */
export function retainTimers(_onError: (error: Error) => void): () => void {
  return () => undefined;
}
