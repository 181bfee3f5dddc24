import type { TravelMode } from '../routing/route';

/** A fix whose accuracy (m) is worse changes neither the progress nor the off-route count. */
export const MAX_ACCURACY_M = 50;

/** Time (ms) without an accurate fix after which the GPS signal is reported as lost. */
export const GPS_TIMEOUT_MS = 20_000;

/** Minimum time (ms) between two announcements of a lost signal. */
export const GPS_ANNOUNCEMENT_INTERVAL_MS = 300_000;

/** Below this speed (m/s), the heading of a fix is ignored. */
export const MIN_HEADING_SPEED_MPS = 0.7;

/** A fix farther (m) from the line counts as off route. */
export const OFF_ROUTE_THRESHOLD_M = 50;

/** Number of consecutive fixes beyond the threshold that raises the off-route alert. */
export const OFF_ROUTE_FIX_COUNT = 3;

/** Distance (m) from the line that ends the alert. The margin keeps it from repeating at 50 m. */
export const REJOIN_THRESHOLD_M = 35;

/** Leaving a track within this distance (m) of a segment's end is crossing a gap, not straying. */
export const TRACK_GAP_MARGIN_M = 60;

/** A backward move up to this distance (m) is treated as noise, and does not lower the progress. */
export const BACKWARD_TOLERANCE_M = 30;

/** One fix changes the progress by at most this distance (m) more than the user moved. */
export const CORRECTION_STEP_M = 20;

/** A larger correction (m), as after a shortcut or an early return, applies at once. */
export const MAX_SMOOTHED_CORRECTION_M = 300;

/** Two fixes farther apart (m) surround a gap in the signal, after which nothing is smoothed. */
export const FIX_GAP_M = 75;

/** Lost progress (m) that raises the wrong-way alert. An out-and-back switches legs before it. */
export const WRONG_WAY_THRESHOLD_M = 150;

/** Regained progress (m) that ends the wrong-way alert. */
export const WRONG_WAY_RECOVERY_M = 20;

/** Remaining distance (m) at which the user has arrived. */
export const ARRIVAL_THRESHOLD_M: Record<TravelMode, number> = { walk: 20, car: 30 };

/** The same for a loop, whose end is known only as precisely as the fix that joined it. */
export const LOOP_ARRIVAL_THRESHOLD_M = 40;

/** Off a route's line, a user within this distance (m) of the place has arrived. */
export const DESTINATION_RADIUS_M = 40;

/** A user who moves faster (m/s) is passing the place. */
export const MAX_ARRIVAL_SPEED_MPS = 5;

/** A walker at the end of a trail has completed it once they have walked this share of it. */
export const COMPLETION_SHARE = 0.8;

/** Distance (m) from the point of joining a trail, or from an end, that shows the direction. */
export const DEPARTURE_DISTANCE_M = 60;

/** Until this distance (m) is walked, a walk has not begun, and may begin elsewhere on the trail. */
export const MIN_WALK_M = 200;

/** Distance (m) walked back along a trail after which guidance follows the new direction. */
export const TURN_BACK_M = 300;

/** A maneuver stays the next one until it is this far (m) behind. */
export const MANEUVER_PASSED_M = 10;

/** A cue is spoken this time (s) before its maneuver, or at this distance (m) if that is earlier. */
export const CUE_THRESHOLDS = {
  alert: { leadTimeS: 40, minDistanceM: { walk: 100, car: 300 } },
  instruction: { leadTimeS: 8, minDistanceM: { walk: 25, car: 60 } },
} as const;

/** A trail's next turn is shown from this distance (m). A farther one may follow unmapped ones. */
export const TURN_VISIBLE_M = 500;

/** It is spoken once, from this distance (m). */
export const TURN_WARNING_M = 60;

/** A second turn within this distance (m) of the first is spoken with it. */
export const TURN_SEQUENCE_M = 40;

/** A turn this close (m) to where a walk starts or ends is not part of it. */
export const TURN_END_MARGIN_M = 20;

/** Distance (m) from the point of departure that shows which way the first turn is approached. */
export const PROVISIONAL_DIRECTION_M = 30;

/** Water or a hut stays the next one until it is this far (m) behind. */
export const AMENITY_PASSED_M = 30;

/** Minimum time (ms) between two reroute requests. It doubles after each failure. */
export const REROUTE_INTERVAL_MS = 5000;

/** Upper bound (ms) of the doubled interval. */
export const REROUTE_MAX_INTERVAL_MS = 30_000;
