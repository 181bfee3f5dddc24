import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { type AttributedTrack, decodeTrack } from '../../geography/track-codec';

/** A smaller track, of about 350 points, takes under a millisecond to process. */
const MIN_TRACK_BYTES = 2000;

/** Counts encoded bytes. The largest result, a GPX document, is about 13 times as large. */
const MAX_TOTAL_TRACK_BYTES = 4_000_000;

/**
 * Memoizes a pure function of a long track. The key is the content of `trackData` and `input`, so
 * no entry is ever stale. Callers share the result and must not modify it.
 */
export function memoizeByTrack<Input, Result extends object>(
  computeResult: (source: AttributedTrack, input: Input) => Result,
): (trackData: Buffer, input: Input) => Result {
  const results = new LRUCache<string, Result>({ maxSize: MAX_TOTAL_TRACK_BYTES });
  return (trackData, input) => {
    if (trackData.length < MIN_TRACK_BYTES) return computeResult(decodeTrack(trackData), input);
    const key = hash('sha256', trackData) + JSON.stringify(input);
    const result = results.get(key) ?? computeResult(decodeTrack(trackData), input);
    results.set(key, result, { size: trackData.length });
    return result;
  };
}
