import type { Clock } from './clock';

/** An import by any process is visible within this delay. */
const VALUE_TTL_MS = 1000;

/** Calls `readValue` at most once a second. While it fails, the reader keeps its last value. */
export function createCachedReader<Value>(
  clock: Clock,
  readValue: () => Promise<Value>,
): () => Promise<Value> {
  let latest: { value: Value; readAtMs: number } | undefined;
  let pendingRead: Promise<Value> | undefined;

  async function refreshValue(): Promise<Value> {
    let value: Value;
    try {
      value = await readValue();
    } catch (error) {
      if (!latest) throw error;
      value = latest.value;
    } finally {
      pendingRead = undefined;
    }
    latest = { value, readAtMs: clock.getNow().getTime() };
    return value;
  }

  return async () =>
    latest && Math.abs(clock.getNow().getTime() - latest.readAtMs) < VALUE_TTL_MS
      ? latest.value
      : (pendingRead ??= refreshValue());
}
