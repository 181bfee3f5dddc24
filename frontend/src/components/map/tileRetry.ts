const MAX_RETRY_COUNT = 5;

/** The server returns 503 when its render queue is full. `retryCount` is 0 at the first failure. */
export function shouldRetryTile(status: number | null | undefined, retryCount: number): boolean {
  return status === 503 && retryCount < MAX_RETRY_COUNT;
}

export function computeRetryDelayMs(retryCount: number): number {
  return 1000 * 2 ** retryCount;
}
