import { useMemo } from 'react';

import { useUserLocation } from '@/features/location/useUserLocation';
import { useParisDate } from '@/features/weather/useParisDate';

import { useFiltersStore } from './filtersStore';
import { type ResolvedSearch, resolveSearch } from './resolveSearch';

export function useResolvedSearch(): ResolvedSearch {
  const filters = useFiltersStore();
  const { status, coordinates } = useUserLocation();
  const today = useParisDate();
  return useMemo(
    () => resolveSearch(filters, { status, coordinates }, today),
    [filters, status, coordinates, today],
  );
}
