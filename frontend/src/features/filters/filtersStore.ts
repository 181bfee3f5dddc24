import { PLACE_CATEGORIES, type PlaceCategory } from '@vadrouille/domain/places/category';
import type { TravelRegionId } from '@vadrouille/domain/places/travel-regions';
import { VISIT_FEATURES, type VisitFeature } from '@vadrouille/domain/places/visit-features';
import {
  TRAIL_DIFFICULTIES,
  TRAIL_SHAPES,
  type TrailDifficulty,
  type TrailShape,
} from '@vadrouille/domain/trails/trail-attributes';
import { TRAIL_HIGHLIGHTS, type TrailHighlight } from '@vadrouille/domain/trails/trail-highlights';
import { create } from 'zustand';

import {
  DEFAULT_FILTERS,
  DEFAULT_HIKE_FILTERS,
  type HikeFilterValues,
  type PlaceFilters,
  type SearchTown,
} from './placeFilters';

/** Shared by every screen that lists places. Not persisted: each launch starts unfiltered. */
export const useFiltersStore = create<PlaceFilters>(() => DEFAULT_FILTERS);

export function updateFilters(changes: Partial<PlaceFilters>): void {
  useFiltersStore.setState(changes);
}

export function clearFilters(): void {
  updateFilters(DEFAULT_FILTERS);
}

/** Keeps the order of `options`, so that one selection has one URL and cache key. */
function toggleOption<Option>(
  options: readonly Option[],
  selection: readonly Option[],
  toggledOption: Option,
): Option[] {
  return options.filter((option) => selection.includes(option) !== (option === toggledOption));
}

export function includesHikes(categories: readonly PlaceCategory[]): boolean {
  return categories.length === 0 || categories.includes('trail');
}

/** Categories that exclude hikes clear the hike filters, since nothing would match both. */
export function toggleCategory(category: PlaceCategory): void {
  const categories = toggleOption(
    PLACE_CATEGORIES,
    useFiltersStore.getState().categories,
    category,
  );
  updateFilters({ categories, ...(!includesHikes(categories) && DEFAULT_HIKE_FILTERS) });
}

/** A hike filter clears categories that exclude hikes. */
export function updateHikeFilters(changes: Partial<HikeFilterValues>): void {
  useFiltersStore.setState(({ categories }) => ({
    ...changes,
    categories: includesHikes(categories) ? categories : [],
  }));
}

export function toggleDifficulty(difficulty: TrailDifficulty): void {
  const { difficulties } = useFiltersStore.getState();
  updateHikeFilters({ difficulties: toggleOption(TRAIL_DIFFICULTIES, difficulties, difficulty) });
}

export function toggleShape(shape: TrailShape): void {
  updateHikeFilters({
    shapes: toggleOption(TRAIL_SHAPES, useFiltersStore.getState().shapes, shape),
  });
}

export function toggleHighlight(highlight: TrailHighlight): void {
  const { highlights } = useFiltersStore.getState();
  updateHikeFilters({ highlights: toggleOption(TRAIL_HIGHLIGHTS, highlights, highlight) });
}

/** A region replaces the town and radius: the two areas would rarely intersect. */
export function selectRegion(regionId: TravelRegionId): void {
  updateFilters({ regionId, town: null, radiusKm: null });
}

/** A town replaces the region, and takes `defaultRadiusKm` when no radius is set. */
export function selectTown({ name, lon, lat }: SearchTown, defaultRadiusKm: number): void {
  useFiltersStore.setState(({ radiusKm }) => ({
    town: { name, lon, lat },
    radiusKm: radiusKm ?? defaultRadiusKm,
    regionId: null,
  }));
}

/** Also clears the radius, which would otherwise move to the user's position. */
export function clearTown(): void {
  updateFilters({ town: null, radiusKm: null });
}

/** A radius replaces the region. */
export function selectRadius(radiusKm: number): void {
  updateFilters({ radiusKm, regionId: null });
}

export function toggleVisitFeature(feature: VisitFeature): void {
  useFiltersStore.setState(({ visitFeatures }) => ({
    visitFeatures: toggleOption(VISIT_FEATURES, visitFeatures, feature),
  }));
}

type PeriodFilters = Pick<PlaceFilters, 'day' | 'bestMonth' | 'favorableWeather'>;

/** A day, a month and the next three days replace one another. */
export function selectPeriod(period: Partial<PeriodFilters>): void {
  updateFilters({ day: null, bestMonth: null, favorableWeather: false, ...period });
}

export function clearSheetFilters(): void {
  updateFilters({
    ...DEFAULT_HIKE_FILTERS,
    day: null,
    bestMonth: null,
    lesserKnown: false,
    withChildren: false,
    visitFeatures: [],
    openDay: null,
    regionId: null,
    town: null,
    radiusKm: null,
  });
}
