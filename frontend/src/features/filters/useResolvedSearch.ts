import { useMemo } from 'react';

import { useUserLocation } from '@/features/location/useUserLocation';
import { useParisDate } from '@/features/weather/useParisDate';
import { usePreferences } from '@/services/preferences';

import { useFiltersStore } from './filtersStore';
import { convertRadiusOption } from './radiusOptions';
import { type ResolvedSearch, resolveSearch } from './resolveSearch';

export function useResolvedSearch(): ResolvedSearch {
  const filters = useFiltersStore();
  const { status, coordinates } = useUserLocation();
  const today = useParisDate();
  const { units } = usePreferences();
  const radiusKm = filters.radiusKm && convertRadiusOption(filters.radiusKm, units);
  return useMemo(
    () => resolveSearch({ ...filters, radiusKm }, { status, coordinates }, today),
    [filters, radiusKm, status, coordinates, today],
  );
}
