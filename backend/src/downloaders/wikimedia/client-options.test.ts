import { expect, it, onTestFinished, vi } from 'vitest';

import { createRequestPacer } from '../../infrastructure/download/request-pacer';
import { WIKIMEDIA_CLIENT_OPTIONS } from './client-options';

it.each([
  ['upload.wikimedia.org', 'upload.wikimedia.org', 100, 900],
  ['thumb.wikimedia.org', 'thumb.wikimedia.org', 100, 25],
  ['commons.wikimedia.org', 'upload.wikimedia.org', 2000, 0],
  ['fr.wikipedia.org', 'en.wikipedia.org', 100, 250],
  ['fr.wikipedia.org', 'fr.wikipedia.org', 1001, 5000],
])(
  'between %s and %s, after a response of %i ms, waits %i ms',
  async (firstHostname, secondHostname, durationMs, expectedDelayMs) => {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    const pacer = createRequestPacer(WIKIMEDIA_CLIENT_OPTIONS.paces);
    await pacer.waitBeforeRequest(firstHostname);
    vi.advanceTimersByTime(durationMs);
    pacer.recordResponse(firstHostname, durationMs);

    const startMs = Date.now();
    await Promise.all([pacer.waitBeforeRequest(secondHostname), vi.runAllTimersAsync()]);

    expect(Date.now() - startMs).toBe(expectedDelayMs);
  },
);
