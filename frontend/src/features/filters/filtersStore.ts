import { PLACE_CATEGORIES, type PlaceCategory } from '@vadrouille/domain/places/category';
import type { TravelRegionId } from '@vadrouille/domain/places/travel-regions';
import { create } from 'zustand';

import { DEFAULT_FILTERS, type PlaceFilters, type SearchTown } from './placeFilters';

/** Shared by every screen that lists places. Not persisted: each launch starts unfiltered. */
export const useFiltersStore = create<PlaceFilters>(() => DEFAULT_FILTERS);

export function updateFilters(changes: Partial<PlaceFilters>): void {
  useFiltersStore.setState(changes);
}

export function clearFilters(): void {
  updateFilters(DEFAULT_FILTERS);
}

/** Keeps the categories in catalogue order, so that one selection has one URL and cache key. */
export function toggleCategory(toggledCategory: PlaceCategory): void {
  useFiltersStore.setState(({ categories }) => ({
    categories: PLACE_CATEGORIES.filter((category) =>
      category === toggledCategory ? !categories.includes(category) : categories.includes(category),
    ),
  }));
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

export function clearAreaFilters(): void {
  updateFilters({ regionId: null, town: null, radiusKm: null });
}
