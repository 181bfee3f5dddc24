import type { PlaceCategory } from '../places/category';
import { TRAIL_PLACE_RADIUS_M } from './limits';

export const TRAIL_HIGHLIGHTS = ['lake', 'waterfall', 'summit', 'castle', 'sea'] as const;
export type TrailHighlight = (typeof TRAIL_HIGHLIGHTS)[number];

/** The position of a lake is its centre, and a path follows its shore. */
export const TRAIL_LAKE_RADIUS_M = 300;

/** Returns the distance from a track within which a place is along the way. */
export function getTrailPlaceRadiusM(kind: PlaceCategory | TrailHighlight): number {
  return kind === 'lake' ? TRAIL_LAKE_RADIUS_M : TRAIL_PLACE_RADIUS_M;
}
