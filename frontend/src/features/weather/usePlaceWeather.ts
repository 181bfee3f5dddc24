import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { type SavedPlace, createSavedPlace } from '@vadrouille/domain/checklists/saved-place';

import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';

import { computeStaleTimeMs, fetchWeather } from './fetchWeather';
import { useMidnightInvalidation } from './useMidnightInvalidation';
import {
  saveWeatherEntry,
  useWeatherEntry,
  type WeatherEntry,
  type WeatherUsage,
} from './weatherCache';

/** The cached entry is the query's initial data, so `weatherCache` must be hydrated. */
export function usePlaceWeather(
  place: SavedPlace,
  usage: WeatherUsage = 'plan',
): UseQueryResult<WeatherEntry> {
  const api = useApi();
  const cachedEntry = useWeatherEntry(place.id);
  useMidnightInvalidation();
  return useQuery({
    queryKey: getQueryKey(PLACE_ENDPOINTS.getPlaceWeather, { params: { id: place.id } }),
    queryFn: async ({ signal }): Promise<WeatherEntry> => {
      const weather = await fetchWeather(api, PLACE_ENDPOINTS.getPlaceWeather, place.id, signal);
      // The report of an offline region may be older than the cached one.
      const cachedAt = cachedEntry?.fetchedAt ?? 0;
      if (cachedEntry && cachedAt > weather.fetchedAt && cachedAt <= Date.now()) return cachedEntry;
      const entry = { place: createSavedPlace(place), ...weather };
      saveWeatherEntry(entry, usage);
      return entry;
    },
    staleTime: computeStaleTimeMs,
    initialData: cachedEntry,
    // A `fetchedAt` in the future means that the device's clock was set back: the entry is stale.
    initialDataUpdatedAt: () =>
      cachedEntry && cachedEntry.fetchedAt <= Date.now() ? cachedEntry.fetchedAt : 0,
  });
}
