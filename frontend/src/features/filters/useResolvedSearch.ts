import { useMemo } from 'react';

import { useUserLocation } from '@/features/location/useUserLocation';

import { useFiltersStore } from './filtersStore';
import { type ResolvedSearch, resolveSearch } from './resolveSearch';

export function useResolvedSearch(): ResolvedSearch {
  const filters = useFiltersStore();
  const { status, coordinates } = useUserLocation();
  return useMemo(
    () => resolveSearch(filters, { status, coordinates }),
    [filters, status, coordinates],
  );
}
