import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { type FilterParams, formatFilterParams, parseFilterParams } from './filterParams';
import { updateFilters, useFiltersStore } from './filtersStore';
import { DEFAULT_FILTERS, type PlaceFilters } from './placeFilters';

function serializeFilters(filters: PlaceFilters): string {
  return JSON.stringify(formatFilterParams(filters));
}

const DEFAULT_FILTERS_KEY = serializeFilters(DEFAULT_FILTERS);

/**
 * Keeps the filters and the calling screen's route parameters equal, so that a reload or a link
 * restores the search. A link without filters keeps the current ones.
 */
export function useFilterRouteParams(): void {
  const navigation = useNavigation<{ setParams: (params: FilterParams) => void }>();
  const routeFilters = parseFilterParams(useLocalSearchParams());
  const filters = useFiltersStore();
  const previousRouteKey = useRef(DEFAULT_FILTERS_KEY);
  const previousStoreKey = useRef(serializeFilters(filters));

  useEffect(() => {
    const routeKey = serializeFilters(routeFilters);
    const storeKey = serializeFilters(filters);
    const isNewLink =
      routeKey !== previousRouteKey.current && storeKey === previousStoreKey.current;
    previousRouteKey.current = routeKey;
    previousStoreKey.current = storeKey;

    if (routeKey === storeKey) return;
    if (isNewLink && routeKey !== DEFAULT_FILTERS_KEY) updateFilters(routeFilters);
    else navigation.setParams(formatFilterParams(filters));
  }, [filters, navigation, routeFilters]);
}
