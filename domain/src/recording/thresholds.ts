/** Distance (m) between two points of a recorded track. Closer ones would measure the noise. */
export const POINT_SPACING_M = 8;

/** Positions are averaged over about this time (ms). */
export const SMOOTHING_TIME_MS = 4000;

/** A fix that is this many times its accuracy away from the average replaces the average. */
export const SMOOTHING_ACCURACY_RATIO = 8;

/** Movement is confirmed beyond this distance (m), or this many times the accuracy if farther. */
export const MOVEMENT_RADIUS_M = 16;
export const MOVEMENT_ACCURACY_RATIO = 2.5;

/** Time (ms) without confirmed movement after which the walker is at rest. */
export const REST_TIME_MS = 90_000;

/** A receiver at rest drifts, so the radius that ends a rest is this many times larger. */
export const REST_RADIUS_RATIO = 2;

/** From this change of altitude (m) during a rest, the track goes on in a new segment. */
export const REST_ALTITUDE_DRIFT_M = 5;

/** Two fixes surround a gap when they are both this long (ms) and this far (m) apart. */
export const GAP_TIME_MS = 60_000;
export const GAP_DISTANCE_M = 200;

/** A fix is a jump when it is this far (m) beyond what `JUMP_SPEED_MPS` allows. */
export const JUMP_DISTANCE_M = 40;
export const JUMP_SPEED_MPS = 8;

/** A slower edge (m/s) contains a rest, and counts as walked at `NOMINAL_SPEED_MPS`. */
export const MIN_MOVING_SPEED_MPS = 0.15;
export const NOMINAL_SPEED_MPS = 1;

/** A shorter recording (m) is not saved. */
export const RECORDING_MIN_LENGTH_M = 30;
