import type { TravelMode } from './route';

/** The longest straight distance between the two ends of a route. */
export const MAX_ROUTE_SPAN_M: Record<TravelMode, number> = { walk: 100_000, car: 1_500_000 };

/** A start farther than this from a usable way is out of coverage. */
export const MAX_ORIGIN_GAP_M = 2000;

/** A destination farther than this from a usable way is out of coverage. */
export const MAX_DESTINATION_GAP_M: Record<TravelMode, number> = { walk: 2000, car: 5000 };
