import { HOUR_MS } from '../units/durations';

export const DANGER_NOTE_MAX_LENGTH = 300;
export const DANGER_REPORTS_PER_HOUR = 20;

/** An unconfirmed report expires this long after it was observed. */
export const DANGER_LIFETIME_MS = 72 * HOUR_MS;

/** The greatest distance from a report to its place, or to that place's track. */
export const DANGER_MAX_PLACE_DISTANCE_M = 2000;

/** A report concerns every trail that passes within this distance. */
export const DANGER_TRAIL_RADIUS_M = 100;

/** Navigation warns `leadM` before a danger that lies within `radiusM` of the course. */
export const DANGER_WARNING_THRESHOLDS = {
  walk: { radiusM: DANGER_TRAIL_RADIUS_M, leadM: 300 },
  car: { radiusM: 30, leadM: 1000 },
};

/** Within this distance, before or after it, the user is at the danger. */
export const DANGER_REACHED_M = 30;
