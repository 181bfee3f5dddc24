export interface HostPace {
  /** The hosts that share this rate limit. */
  hostnamePattern: RegExp;
  /** The shortest delay between the starts of two requests. */
  minIntervalMs: number;
  /** A response that took over `durationMs` delays the next request by `pauseMs`. */
  slowResponse?: { durationMs: number; pauseMs: number };
}

interface RequestPacer {
  waitBeforeRequest(hostname: string): Promise<void>;
  recordResponse(hostname: string, durationMs: number): void;
}

/** A host uses the first of `paces` that matches it, or none. */
export function createRequestPacer(paces: readonly HostPace[]): RequestPacer {
  const states = paces.map((pace) => ({ ...pace, nextStartMs: 0 }));
  const findState = (hostname: string): (typeof states)[number] | undefined =>
    states.find(({ hostnamePattern }) => hostnamePattern.test(hostname));

  return {
    async waitBeforeRequest(hostname) {
      const state = findState(hostname);
      if (!state) return;
      const delayMs = Math.max(0, state.nextStartMs - Date.now());
      state.nextStartMs = Date.now() + delayMs + state.minIntervalMs;
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    },

    recordResponse(hostname, durationMs) {
      const state = findState(hostname);
      if (!state?.slowResponse || durationMs <= state.slowResponse.durationMs) return;
      state.nextStartMs = Math.max(state.nextStartMs, Date.now() + state.slowResponse.pauseMs);
    },
  };
}
