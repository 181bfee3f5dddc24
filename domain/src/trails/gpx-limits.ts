/** Limits of one GPX file. A whole day recorded every second has under 90,000 points. */
export const GPX_MAX_BYTES = 50_000_000;
export const GPX_MAX_POINT_COUNT = 250_000;
export const GPX_MAX_DISTANCE_KM = 10_000;
