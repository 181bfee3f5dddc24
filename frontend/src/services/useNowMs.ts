import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** Returns the current time, and renders again every `TICK_INTERVAL_MS` while enabled. */
export function useNowMs({ isEnabled = true } = {}): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);
  return nowMs;
}
