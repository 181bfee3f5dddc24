/** Longest time (ms) from the end of a tap to the start of the second tap of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Longest distance (points) between the taps of a double tap. Adjacent controls are 44 apart. */
export const DOUBLE_TAP_RADIUS = 24;
