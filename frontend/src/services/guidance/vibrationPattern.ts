const PULSE_MS = 500;
const PAUSE_MS = 250;

/** A turn has one pulse, so that it can be told from an alert's three without looking. */
export type PulseCount = 1 | 3;

/** Alternates pulses and pauses, from a pulse. */
export function createPatternMs(pulseCount: PulseCount): number[] {
  return Array.from({ length: 2 * pulseCount - 1 }, (_, index) =>
    index % 2 ? PAUSE_MS : PULSE_MS,
  );
}

/** A pulse has a fixed length on iOS, whose pattern lists only the delay before each. */
export function createDelaysMs(pulseCount: PulseCount): number[] {
  return Array.from({ length: pulseCount }, (_, index) => (index ? PULSE_MS + PAUSE_MS : 0));
}
