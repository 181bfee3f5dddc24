import type { BoundingBox } from '../geo/coordinates';
import type { TravelMode } from './route';

/** France with a wide margin. A point outside it is out of coverage. */
export const ROUTING_BBOX: BoundingBox = [-10, 38, 15, 55];

/** The longest straight distance between the two ends of a route. */
export const MAX_ROUTE_SPAN_M: Record<TravelMode, number> = { walk: 100_000, car: 1_500_000 };

/** A start farther than this from a usable way is out of coverage. */
export const MAX_ORIGIN_GAP_M = 2000;

/** A destination farther than this from a usable way is out of coverage. */
export const MAX_DESTINATION_GAP_M: Record<TravelMode, number> = { walk: 2000, car: 5000 };

/** A shorter distance between a route and its requested start or end is not mentioned. */
export const MIN_REPORTED_GAP_M = 50;
