/** Trips on one device. Bounds their storage entry, which Android limits to about 2 MB. */
export const TRIP_MAX_COUNT = 50;

/** Stops in one trip. */
export const TRIP_STOP_MAX_COUNT = 25;

/** The first stop is fixed, so fewer stops have only one order. */
export const ORDERED_STOP_MIN_COUNT = 3;

/** Characters. */
export const TRIP_NAME_MAX_LENGTH = 80;
