import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceSort } from '@vadrouille/domain/places/place-query';
import { resolveDayOption } from '@vadrouille/domain/weather/day-options';

import type { UserLocation } from '@/features/location/useUserLocation';

import { HIKE_RANGE_NAMES } from './hikeRanges';
import type { PlaceFilters } from './placeFilters';

/** The filters as they apply: without an origin, there is no radius and no order by distance. */
export interface ResolvedSearch extends PlaceFilters {
  /** Without a text, `relevance` is the mix of categories around `origin`. */
  sort: PlaceSort;
  /** The dates of `day`. A `day` outside the next seven days is dropped. */
  dates: string[];
  /** The dates of `openDay`, likewise. */
  openDates: string[];
  /** The chosen town, or else the user's position. */
  origin: Coordinates | null;
  /** True while the filters need the user's position and it is still being read. */
  isAwaitingPosition: boolean;
  /** False when there is no origin and a permission prompt cannot provide one. */
  canUseDistance: boolean;
}

export function resolveSearch(
  filters: PlaceFilters,
  { status, coordinates }: Pick<UserLocation, 'status' | 'coordinates'>,
  today: string,
): ResolvedSearch {
  const text = filters.text.trim();
  const origin = filters.town ?? coordinates;
  const dates = filters.day === null ? [] : resolveDayOption(filters.day, today);
  const openDates = filters.openDay === null ? [] : resolveDayOption(filters.openDay, today);
  const needsOrigin =
    filters.sort === 'distance' ||
    (filters.sort === 'relevance' && !text) ||
    filters.radiusKm !== null;

  let sort: PlaceSort = text || origin ? 'relevance' : 'popularity';
  if (filters.sort === 'popularity' || filters.sort === 'weather') sort = filters.sort;
  if (filters.sort === 'distance' && origin) sort = filters.sort;

  return {
    ...filters,
    text,
    sort,
    origin,
    dates,
    day: dates.length > 0 ? filters.day : null,
    openDates,
    openDay: openDates.length > 0 ? filters.openDay : null,
    radiusKm: origin ? filters.radiusKm : null,
    isAwaitingPosition: needsOrigin && !origin && (status === 'checking' || status === 'locating'),
    canUseDistance: origin !== null || (status !== 'denied' && status !== 'unavailable'),
  };
}

/** Counts the filters that are chosen in the filter sheet. A town and its radius are one. */
export function countSheetFilters(search: ResolvedSearch): number {
  const { regionId, town, radiusKm, withChildren, difficulties, durationId } = search;
  const values = [regionId, town ?? radiusKm, withChildren, ...difficulties, durationId];
  return [
    ...values,
    ...search.shapes,
    ...search.highlights,
    ...HIKE_RANGE_NAMES.map((name) => search[name]),
    search.day,
    search.bestMonth,
    search.lesserKnown,
    search.openDay,
    ...search.visitFeatures,
  ].filter(Boolean).length;
}

export function hasActiveFilters(search: ResolvedSearch): boolean {
  return (
    search.text !== '' ||
    search.categories.length > 0 ||
    search.favorableWeather ||
    countSheetFilters(search) > 0
  );
}
