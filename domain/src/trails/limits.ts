/** A place within this distance of a track is along the way. */
export const TRAIL_PLACE_RADIUS_M = 150;
export const TRAIL_PLACE_MAX_COUNT = 30;

/** Limits of a GPX file attached to a submission. */
export const GPX_MAX_BYTES = 10_000_000;
export const SUBMITTED_TRACK_MIN_LENGTH_M = 100;
export const SUBMITTED_TRACK_MAX_LENGTH_M = 300_000;
export const SUBMITTED_TRACK_MAX_PIN_DISTANCE_M = 500;
