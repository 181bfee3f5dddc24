import type { PlaceCategory } from '../places/category';
import type { PlaceFilter } from '../places/place-query';
import { TRAIL_DIFFICULTIES } from '../trails/trail-attributes';
import type { PlanBOrigin } from './plan-b';

export const PLAN_B_LIMITS = {
  /** Places in each of the two lists. */
  placeCount: 3,
  similarRadiusKm: 60,
  indoorRadiusKm: 40,
  maxDriveMin: 100,
} as const;

const SIMILAR_CATEGORIES: Partial<Record<PlaceCategory, PlaceCategory[]>> = {
  beach: ['beach', 'lake'],
  lake: ['lake', 'beach'],
  waterfall: ['waterfall', 'lake'],
  cave: ['natural_site'],
  panorama: ['panorama', 'viewpoint'],
  viewpoint: ['viewpoint', 'panorama'],
};

const MAX_DURATION_RATIO = 1.5;
/** A hike of up to this duration may replace any other. */
const SHORT_HIKE_DURATION_MIN = 180;

/** A hike is replaced only by one that is no harder and not much longer. */
export function createSimilarityFilter({
  category,
  trail,
}: Pick<PlanBOrigin, 'category' | 'trail'>): Pick<
  PlaceFilter,
  'category' | 'difficulty' | 'maxDurationMin'
> {
  if (category !== 'trail') return { category: SIMILAR_CATEGORIES[category] ?? [category] };
  const difficultyIndex = TRAIL_DIFFICULTIES.indexOf(trail?.difficulty ?? 'moderate');
  return {
    difficulty: TRAIL_DIFFICULTIES.slice(0, difficultyIndex + 1),
    maxDurationMin: Math.max(
      SHORT_HIKE_DURATION_MIN,
      Math.round((trail?.durationMin ?? 0) * MAX_DURATION_RATIO),
    ),
  };
}
