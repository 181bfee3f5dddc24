import type { PlaceCategory } from './category';

/** The values of the "With children" rule, which docs/user/exploring.md describes. */
export const CHILD_HIKE_MAX_DISTANCE_KM = 6;
export const CHILD_HIKE_MAX_GAIN_M = 250;

/** Suitable at any altitude. */
export const CHILD_CATEGORIES: readonly PlaceCategory[] = ['beach', 'museum', 'village', 'market'];

/** Suitable below `CHILD_LOWLAND_MAX_ELEVATION_M`. Higher up, many take a mountain walk to reach. */
export const CHILD_LOWLAND_CATEGORIES: readonly PlaceCategory[] = ['lake', 'castle'];
export const CHILD_LOWLAND_MAX_ELEVATION_M = 1200;
