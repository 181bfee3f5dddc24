import type { PlaceCategory } from './category';

/** The values of the `visit` filter, which docs/user/exploring.md describes. */
export const VISIT_FEATURES = ['free', 'wheelchair', 'dogs', 'train'] as const;
export type VisitFeature = (typeof VISIT_FEATURES)[number];

/** A place is reachable by train within this straight-line distance of a station. */
export const TRAIN_MAX_DISTANCE_M = 2000;

/** A place of these categories is open-air whatever its name. */
export const UNENCLOSED_CATEGORIES: readonly PlaceCategory[] = ['trail', 'village', 'beach'];
