/** A shorter distance (m) between a route and its requested start or end is not mentioned. */
export const MIN_REPORTED_GAP_M = 50;
