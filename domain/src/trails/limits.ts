/** A place within this distance of a track is along the way. */
export const TRAIL_PLACE_RADIUS_M = 150;
export const TRAIL_PLACE_MAX_COUNT = 30;

/** A longer imported line has an invalid point, such as one at 0°, 0°. */
export const TRACK_MAX_LENGTH_M = 4_000_000;

/** Limits of a GPX file attached to a submission. */
export const SUBMITTED_GPX_MAX_BYTES = 10_000_000;
export const SUBMITTED_TRACK_MIN_LENGTH_M = 100;
export const SUBMITTED_TRACK_MAX_LENGTH_M = 300_000;
export const SUBMITTED_TRACK_MAX_SEGMENT_COUNT = 1000;
/** A track with more points is downsampled to this many at most: one every 10 m for the longest. */
export const SUBMITTED_TRACK_MAX_POINT_COUNT = 30_000;
export const SUBMITTED_TRACK_MAX_PIN_DISTANCE_M = 500;

/** No path is steeper over 50 m. Such elevations come from a receiver fault or a nearby cliff. */
export const PATH_MAX_SLOPE_PCT = 100;
