export const DANGER_NOTE_MAX_LENGTH = 300;
export const DANGER_REPORTS_PER_HOUR = 20;

/** An unconfirmed report expires this long after it was observed. */
export const DANGER_LIFETIME_MS = 72 * 3_600_000;

/** The greatest distance from a report to its place, or to that place's track. */
export const DANGER_MAX_PLACE_DISTANCE_M = 2000;

/** A report concerns every trail and route that passes within this distance. */
export const DANGER_TRAIL_RADIUS_M = 100;

/** Navigation warns when a danger is at most this far ahead. */
export const DANGER_WARNING_DISTANCES_M = { walk: 300, car: 1000 };
