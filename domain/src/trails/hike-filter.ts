import type { PlaceFilter } from '../places/place-query';
import type { TrailShape } from './trail-attributes';
import type { TrailSummary } from './trail-summary';

/** The parameters of `PlaceFilter` that bound each statistic. Both limits are inclusive. */
export const HIKE_RANGE_PARAMS = [
  { statistic: 'durationMin', minName: 'minDurationMin', maxName: 'maxDurationMin' },
  { statistic: 'distanceKm', minName: 'minDistanceKm', maxName: 'maxDistanceKm' },
  { statistic: 'gainM', minName: 'minGainM', maxName: 'maxGainM' },
  { statistic: 'maxElevationM', minName: 'minHighestPointM', maxName: 'maxHighestPointM' },
] as const;

/** A summary that an older release saved has no `shape`. */
export function getTrailShape({
  shape,
  isLoop,
}: Pick<TrailSummary, 'shape' | 'isLoop'>): TrailShape {
  return shape ?? (isLoop ? 'loop' : 'one_way');
}

/** An unknown statistic meets no limit, and neither does a minimum length meet a maximum. */
export function matchesHikeFilter(trail: TrailSummary | undefined, filter: PlaceFilter): boolean {
  const { difficulty, shape, highlight = [], loop, maxDistanceKm } = filter;
  return (
    HIKE_RANGE_PARAMS.every(({ statistic, minName, maxName }) => {
      const [min, max] = [filter[minName], filter[maxName]];
      const value = trail?.[statistic] ?? NaN;
      return (min === undefined || value >= min) && (max === undefined || value <= max);
    }) &&
    (maxDistanceKm === undefined || !trail?.isDistanceMinimum) &&
    (!difficulty?.length || difficulty.some((grade) => grade === trail?.difficulty)) &&
    (!shape?.length || (trail !== undefined && shape.includes(getTrailShape(trail)))) &&
    highlight.every((name) => trail?.highlights?.includes(name)) &&
    (!loop || trail?.isLoop === true)
  );
}

/** Returns the categories that `filter` allows, if it limits them. A hike criterion implies hikes. */
export function getFilterCategories(filter: PlaceFilter): PlaceFilter['category'] {
  return matchesHikeFilter(undefined, filter) ? filter.category : ['trail'];
}
